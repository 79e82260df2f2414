import { FUEL_NAME, PUMP_LABEL } from '../vocabulary/fuel-products';
import { AMOUNT_LABEL, CURRENCY, PRICE_LABEL, VOLUME_LABEL } from '../vocabulary/quantities';
import { TOTAL_LABEL } from '../vocabulary/row-labels';
import { foldText } from './keywords';
import { restoreMisreadDigits } from './misread-digits';

/** German tills mark fuel with an asterisk: "xDiesel". */
const MISREAD_ASTERISK = /^x(?=[A-Z])/;

const QUANTITY_LABEL = `(?:${AMOUNT_LABEL.source}|${VOLUME_LABEL.source}|${PRICE_LABEL.source})`;

/** Names that a number of their own may follow: "POMPA 7", "SP 95". */
const NUMBERED_NAME = `(?:${PUMP_LABEL.source}|${FUEL_NAME.source})`;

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
  // A misread decimal mark: "51·48", "51;48"
  { pattern: /(\d)[·•‚’`»;_](?=\d{2,3}(?![.,]?\d))/g, replacement: '$1.' },
  // A split or doubled decimal mark: "51. 48", "50 ,01", "50..00"
  {
    pattern: /(?<!\d[./:-]?)(\d{1,4}) ?([.,])[.,]? ?(?=\d{2,4}(?![.,:]?\d|\/\d\d))/g,
    replacement: '$1$2',
  },
  // A lost decimal mark after a currency sign: "$3 349"
  { pattern: /([$£] ?\d{1,3})[ :;-](?=\d{2,3}(?![\d.,:-]))/g, replacement: '$1.' },
  // A lost decimal mark before a currency sign: "7 35 €", but not "POMPA 7 35 €"
  {
    pattern: new RegExp(` (?=\\d\\d ?${CURRENCY.source}$)(?<=(?:^| )\\d{1,3} )(?<!${NUMBERED_NAME}.{0,9})`),
    replacement: ',',
  },
  // A lost decimal mark after a label: "TOTAL 20-00", "GALLONS 14 934"
  { pattern: new RegExp(`(${QUANTITY_LABEL}[ :=€]{0,4}\\d{1,3})[ ;-](?=\\d{2,3} ?$)`), replacement: '$1.' },
  // A price that lost its decimal mark, or whose raised 9 stands apart: "PRICE/GAL $3499", "PPG 3.49 9"
  {
    pattern: new RegExp(`(${PRICE_LABEL.source}[A-Z /:=$£€]{0,10}\\d)[.,]?(\\d\\d) ?(9)(?![\\d.,])`),
    replacement: '$1.$2$3',
  },
  // A raised 9 before the unit: "1,65 9 EUR/L"
  { pattern: /(\d[.,]\d\d) (9)(?=[A-Z $£€]{0,5}\/)/, replacement: '$1$2' },
  // A space between thousands, which elsewhere separates columns: "TOTAL 1 204,50"
  {
    pattern: new RegExp(`(${TOTAL_LABEL.source}\\D{0,10}\\d{1,2}) (?=\\d{3},\\d\\d(?!\\d))`),
    replacement: '$1',
  },
  // No leading zero: "$.50"
  { pattern: /(?<=[ $-])\.(?=\d{2,3}(?![.,/-]?\d))/g, replacement: '0.' },
];

/** Folds a printed row and repairs the damage that text recognition does to its numbers. */
export function normalizeRow(printedText: string): string {
  const foldedText = foldText(printedText.replace(MISREAD_ASTERISK, '*'));
  let text = restoreMisreadDigits(foldedText);
  for (const { pattern, replacement } of REPAIRS) text = text.replace(pattern, replacement);
  return text.trim();
}
