import { PRODUCT_NAMES, type ProductKind } from '../vocabulary/fuel-products';
import { findRowKind, type RowKind } from '../vocabulary/row-labels';
import { applyColumnHeadings } from './column-headings';
import { hasWords, pairLabelsWithValues, type TextRow } from './label-value-pairs';
import { normalizeRow } from './normalize-row';
import { findPrintedNumbers, type PrintedNumber } from './printed-numbers';

export interface ParsedRow extends TextRow {
  index: number;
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

/** Splits `text` into rows with their numbers and kinds. Blank rows and rules are dropped. */
export function parseRows(text: string): ParsedRow[] {
  const textRows = text
    .split(LINE_BREAK)
    .filter((line) => LETTER_OR_DIGIT.test(line))
    .map((printedText) => ({ printedText, text: normalizeRow(printedText) }));
  const rows: ParsedRow[] = [];
  for (const row of pairLabelsWithValues(textRows))
    rows.push(parseRow(row, rows.length, rows[rows.length - 1]));
  return rows;
}

export function hasAmountFormat({ decimalCount, hasCurrency }: PrintedNumber): boolean {
  return decimalCount === 2 || (decimalCount === 0 && hasCurrency);
}

export function listAmounts(rows: readonly ParsedRow[], kind: RowKind): PrintedNumber[] {
  return rows.flatMap((row) => (row.kind === kind && row.amount ? [row.amount] : []));
}

/** The footer, below the last total or else the last payment, advertises things that were not bought. */
export function listRowsAboveFooter(rows: readonly ParsedRow[]): ParsedRow[] {
  const lastRow = rows.filter(isTotalRow).pop() ?? rows.filter(isPaymentRow).pop();
  return rows.slice(0, (lastRow?.index ?? rows.length) + 1);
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

function isPaymentRow({ kind, amount }: ParsedRow): boolean {
  return amount !== null && (kind === 'payment' || kind === 'cash');
}

function parseRow(
  { printedText, text }: TextRow,
  index: number,
  previousRow: ParsedRow | undefined,
): ParsedRow {
  let numbers = findPrintedNumbers(text, index);
  let kind = findRowKind(text);

  const isBelowHeading = numbers.length > 0 && previousRow?.numbers.length === 0;
  if (isBelowHeading && kind === 'unlabelled') {
    const isBareValue = !hasWords(text);
    if (isBareValue) kind = previousRow.kind;
    if (isBareValue || numbers.length > 1) numbers = applyColumnHeadings(numbers, previousRow.text);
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
