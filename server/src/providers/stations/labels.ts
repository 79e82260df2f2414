const UPPER_CASE_WORD_PATTERN = /^([b-df-hj-np-tv-xz]{1,3}|.*\d.*)$/i;

/** Collapses whitespace and control characters, and converts text that is all in one case to title case. */
export function normalizeLabel(text: string | null | undefined): string {
  const label = (text ?? '')
    .normalize('NFC')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
  const isMixedCase = label !== label.toUpperCase() && label !== label.toLowerCase();
  return isMixedCase ? label : convertToTitleCase(label);
}

/** Initialisms (`BP`, `MFG`) and words with digits (`A11`) are written in upper case. */
export function convertToTitleCase(text: string): string {
  return text.replace(/[\p{L}\d]+(?:['’]s\b)?/giu, (word) =>
    UPPER_CASE_WORD_PATTERN.test(word)
      ? word.toUpperCase()
      : word.charAt(0).toUpperCase() + word.slice(1).toLowerCase(),
  );
}

/** Returns a key that ignores case, accents, spaces and punctuation. */
export function createLabelKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .toLowerCase();
}
