/** A run of letters of any alphabet, a decimal number, or one character of a script without spaces (CJK). */
const TOKEN_PATTERN = /[a-z\u00c0-\u1fff]+|\d+(\.\d+)?|[\u3040-\uffff]/g;

/** Splits `text` into lower-case, unaccented tokens. "+" is a word, as in Ka+. */
function splitTokens(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\+/g, ' plus ')
    .toLowerCase();
  return plainText.match(TOKEN_PATTERN) ?? [];
}

/** Equal for names that differ only in case, accents, spacing or punctuation. */
export function normalizeForSearch(text: string): string {
  return splitTokens(text).join('');
}

/** Whether each word of `query`, in any order, starts at a token of `name`: "crv" and "cr v" match "CR-V". */
export function matchesSearch(name: string, query: string): boolean {
  const tokens = splitTokens(name);
  const suffixes = tokens.map((_, index) => tokens.slice(index).join(''));
  return query
    .split(' ')
    .map(normalizeForSearch)
    .every((word) => word === '' || suffixes.some((suffix) => suffix.startsWith(word)));
}
