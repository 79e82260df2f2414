/** What text recognition reads in place of a letter in thermal and dot-matrix print. */
const MISREADINGS_BY_LETTER: Record<string, string> = {
  A: '4',
  B: '8',
  D: 'O0',
  E: 'F',
  G: '6',
  I: '1LT|!',
  L: '1I|!\\]',
  M: 'NH',
  N: 'MH',
  O: '0Q',
  S: '5$',
  T: 'IJ7',
  U: 'V',
  V: 'U',
  W: 'U',
  Z: '2',
};

/** A shorter keyword must match exactly, because its misreadings are other words and codes. */
const MIN_TOLERANT_KEYWORD_LENGTH = 5;
/** A word this long may run into the next one: "UNLEADEDSELF", "PARKHAUSQUITTUNG". */
const MIN_PREFIX_WORD_LENGTH = 8;
const WORD_SEPARATOR = '[^A-Z0-9\\n]{0,3}';
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Converts to upper case without accents: "Péage" gives "PEAGE". */
export function foldText(text: string): string {
  return text.toUpperCase().normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** Splits a comma-separated list, the form in which the vocabulary is written. */
export function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

/**
 * Compiles a comma-separated list to a pattern that finds any entry as whole words in folded text.
 * "Sub total" also matches "SUBTOTAL", "SUB-TOTA1" and "SUB TO TAL". Every quantifier is bounded,
 * so matching is linear in the length of the text.
 */
export function compileKeywords(list: string): RegExp {
  const alternatives = splitList(foldText(list))
    .sort((a, b) => b.length - a.length)
    .map(buildKeywordSource);
  return new RegExp(`(?<![A-Z])(?:${alternatives.join('|')})`);
}

function buildKeywordSource(keyword: string): string {
  const words = keyword.split(/[^A-Z0-9]+/);
  const isTolerant = words.join('').length >= MIN_TOLERANT_KEYWORD_LENGTH;
  const source = (isTolerant ? words.map(buildTolerantSource) : words).join(WORD_SEPARATOR);
  // "E5" must not match in "E55" or "E5.20", nor "76" in "1760".
  const digitGuardBefore = /^\d/.test(keyword) ? '(?<![\\d.,#-])' : '';
  const digitGuardAfter = /\d$/.test(keyword) ? '(?![.,]?\\d)' : '';
  const letterGuardAfter = (words.pop() ?? '').length >= MIN_PREFIX_WORD_LENGTH ? '' : '(?![A-Z])';
  return digitGuardBefore + source + digitGuardAfter + letterGuardAfter;
}

function buildTolerantSource(word: string): string {
  return word
    .split('')
    .map((letter) => `[${letter}${MISREADINGS_BY_LETTER[letter] ?? ''}]`)
    .join(' ?');
}
