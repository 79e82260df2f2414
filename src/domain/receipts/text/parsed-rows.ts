import { PRODUCT_NAMES, type ProductKind } from '../vocabulary/fuel-products';
import { CURRENCY } from '../vocabulary/quantities';
import { ROW_LABELS, type RowKind } from '../vocabulary/row-labels';
import { applyColumnHeadings } from './column-headings';
import { normalizeRow } from './normalize-row';
import { findPrintedNumbers, type PrintedNumber } from './printed-numbers';

export interface ParsedRow {
  index: number;
  printedText: string;
  /** Upper case, without accents, with numbers repaired. The vocabulary matches this form. */
  text: string;
  kind: RowKind;
  product: ProductKind;
  numbers: PrintedNumber[];
  /** The sum of money that the row states, if any. */
  amount: PrintedNumber | null;
}

/** A receipt with this many different item amounts is from a shop, whatever else it mentions. */
const MIN_SHOP_ITEM_COUNT = 3;
const LINE_BREAK = /[\r\n\u2028\u2029]/;
const LETTER_OR_DIGIT = /[A-Za-z\d]/;
const WORD = /[A-Z]{3}/;

/** Splits `text` into rows with their numbers and kinds. Blank rows and rules are dropped. */
export function parseRows(text: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  for (const printedText of text.split(LINE_BREAK).filter((line) => LETTER_OR_DIGIT.test(line))) {
    rows.push(parseRow(printedText, rows.length, rows[rows.length - 1]));
  }
  return rows;
}

export function hasAmountFormat({ decimalCount, hasCurrency }: PrintedNumber): boolean {
  return decimalCount === 2 || (decimalCount === 0 && hasCurrency);
}

export function listAmounts(rows: readonly ParsedRow[], kind: RowKind): PrintedNumber[] {
  return rows.flatMap((row) => (row.kind === kind && row.amount ? [row.amount] : []));
}

/** The footer, below the last total, advertises things that were not bought. */
export function listRowsAboveFooter(rows: readonly ParsedRow[]): ParsedRow[] {
  return rows.slice(0, (rows.filter(isTotalRow).pop()?.index ?? rows.length) + 1);
}

export function isShopReceipt(rows: readonly ParsedRow[]): boolean {
  const itemValues = listAmounts(rows, 'unlabelled').map(({ value }) => value);
  return new Set(itemValues.filter((value) => value > 0)).size >= MIN_SHOP_ITEM_COUNT;
}

export function isTotalRow({ kind, amount }: ParsedRow): boolean {
  return amount !== null && (kind === 'total' || kind === 'amount-due');
}

export function isAmountRepeated(rows: readonly ParsedRow[], value: number): boolean {
  return rows.filter(({ amount }) => amount?.value === value).length > 1;
}

function parseRow(printedText: string, index: number, previousRow: ParsedRow | undefined): ParsedRow {
  const text = normalizeRow(printedText);
  let numbers = findPrintedNumbers(text, index);
  let kind: RowKind = ROW_LABELS.find(({ pattern }) => pattern.test(text))?.kind ?? 'unlabelled';

  const isBelowHeading = numbers.length > 0 && previousRow?.numbers.length === 0;
  if (isBelowHeading && kind === 'unlabelled') {
    const hasWords = WORD.test(text.replace(CURRENCY, ''));
    if (!hasWords) kind = previousRow.kind;
    if (!hasWords || numbers.length > 1) numbers = applyColumnHeadings(numbers, previousRow.text);
  }
  const product = PRODUCT_NAMES.find(({ pattern }) => pattern.test(text))?.kind ?? null;
  return { index, printedText, text, kind, product, numbers, amount: selectRowAmount(numbers, kind) };
}

/** The amount is in the last column, except that a total's row may list net, tax and gross in any order. */
function selectRowAmount(numbers: readonly PrintedNumber[], kind: RowKind): PrintedNumber | null {
  const amounts = numbers.filter(
    (number) => hasAmountFormat(number) && number.role !== 'volume' && !number.unit,
  );
  if (kind === 'total') amounts.sort((a, b) => a.value - b.value);
  return amounts[amounts.length - 1] ?? null;
}
