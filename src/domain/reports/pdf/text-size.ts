/** Character widths in em: upper bounds of each class's average in Helvetica, Arial and Roboto. */
const NARROW_WIDTH_EM = 0.34;
const REGULAR_WIDTH_EM = 0.57;
const CAPITAL_WIDTH_EM = 0.74;
const FULL_WIDTH_EM = 1;

const NARROW_CHARACTERS = /[ fijlrtI.,:;()/'-]/g;
const REGULAR_CHARACTERS = /[0-9a-eghknopqsuvx-zà-åç-ÿ]/g;
/** Latin capitals other than M and W, and the Extended Latin, Greek and Cyrillic blocks. */
const CAPITAL_CHARACTERS = /[A-HJ-LN-VX-ZĀ-ӿ]/g;

export function estimateWidthEm(text: string): number {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const narrowCount = countMatches(NARROW_CHARACTERS);
  const regularCount = countMatches(REGULAR_CHARACTERS);
  const capitalCount = countMatches(CAPITAL_CHARACTERS);
  const otherCount = text.length - narrowCount - regularCount - capitalCount;
  return (
    narrowCount * NARROW_WIDTH_EM +
    regularCount * REGULAR_WIDTH_EM +
    capitalCount * CAPITAL_WIDTH_EM +
    otherCount * FULL_WIDTH_EM
  );
}

/** Estimates the lines that `text` wraps to. A word that is wider than a line breaks anywhere. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    let freeWidthEm = -1;
    for (const word of paragraph.split(' ')) {
      const wordWidthEm = estimateWidthEm(word);
      if (wordWidthEm > freeWidthEm) {
        // Each break inside a word can leave up to one character unused.
        lineCount += wordWidthEm <= lineWidthEm ? 1 : Math.ceil(wordWidthEm / (lineWidthEm - FULL_WIDTH_EM));
        freeWidthEm = lineWidthEm;
      }
      freeWidthEm -= wordWidthEm + NARROW_WIDTH_EM;
    }
  }
  return lineCount;
}
