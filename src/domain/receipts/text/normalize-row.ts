import { AMOUNT_LABEL, PRICE_LABEL, VOLUME_LABEL } from '../vocabulary/quantities';
import { foldText } from './keywords';

const DIGIT_BY_LETTER: Record<string, string> = { O: '0', I: '1', L: '1', S: '5', B: '8' };

/** "5O.0O" or "O5/I2/2O24". A letter at either end may be a unit or a tax code, so few qualify there. */
const NUMBER_WITH_LETTERS =
  /(?<!\d)(?:\d|(?<![A-Z])[OI])[\dOILSB]{0,3}(?:[.,/-][\dOILSB]{0,3}(?:\d|O(?![A-Z]))){1,2}/g;

/** German tills mark fuel with an asterisk: "xDiesel". */
const MISREAD_ASTERISK = /^x(?=[A-Z])/;

const QUANTITY_LABEL = `(?:${AMOUNT_LABEL.source}|${VOLUME_LABEL.source}|${PRICE_LABEL.source})`;

/** Applied in order. */
const REPAIRS = [
  // Typographic dashes: "−5.00"
  { pattern: /[\u2010-\u2015\u2212~]/g, replacement: '-' },
  // Leaders: "TOTAL......5.00"
  { pattern: /[._*=]{3,}|-{3,}/g, replacement: ' ' },
  // Column padding: "TOTAL     5.00"
  { pattern: /\s+/g, replacement: ' ' },
  // Letter spacing, which would leave the unit L: "T O T A L"
  { pattern: /\bT ?O ?T ?A L\b/g, replacement: 'TOTAL' },
  // A split or doubled decimal mark: "51. 48", "50 ,01", "50..00"
  {
    pattern: /(?<!\d[./:-]?)(\d{1,4}) ?([.,])[.,]? ?(?=\d{2,4}(?!\d|[.,:/]\d))/g,
    replacement: '$1$2',
  },
  // A lost decimal mark after a currency sign: "$3 349"
  { pattern: /([$£] ?\d{1,3})[ :;-](?=\d{2,3}(?![\d.,:-]))/g, replacement: '$1.' },
  // A lost decimal mark after a label: "TOTAL 20-00", "GALLONS 14 934"
  { pattern: new RegExp(`(${QUANTITY_LABEL}[ :=€]{0,4}\\d{1,3})[ ;-](?=\\d{2,3} ?$)`), replacement: '$1.' },
  // A price that lost its decimal mark, or whose raised 9 stands apart: "PRICE/GAL $3499", "PPG 3.49 9"
  {
    pattern: new RegExp(`(${PRICE_LABEL.source}[A-Z /:=$£€]{0,10}\\d)[.,]?(\\d\\d) ?(9)(?![\\d.,])`),
    replacement: '$1.$2$3',
  },
  // A space between thousands, which elsewhere separates columns: "TOTAL 1 204,50"
  {
    pattern: new RegExp(`(${AMOUNT_LABEL.source}\\D{0,10}\\d{1,2}) (?=\\d{3},\\d\\d(?!\\d))`),
    replacement: '$1',
  },
  // No leading zero: "$.50"
  { pattern: /(?<=[ $-])\.(?=\d{2,3}(?![\d.,]))/g, replacement: '0.' },
];

/** Folds a printed row and repairs the damage that text recognition does to its numbers. */
export function normalizeRow(printedText: string): string {
  const foldedText = foldText(printedText.replace(MISREAD_ASTERISK, '*'));
  let text = foldedText.replace(NUMBER_WITH_LETTERS, restoreDigits);
  for (const { pattern, replacement } of REPAIRS) text = text.replace(pattern, replacement);
  return text.trim();
}

function restoreDigits(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}
