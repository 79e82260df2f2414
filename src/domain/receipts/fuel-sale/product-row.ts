import { isTotalRow, type ParsedRow } from '../text/parsed-rows';
import { FUEL_LABEL, PUMP_NUMBER } from '../vocabulary/fuel-products';

/** Where a product's name stands relative to its volume, in rows, most likely first. */
const PRODUCT_ROW_OFFSETS = [-1, -2, 1, -3, 2, -4, 3];

/** "1 FUEL $20.00", but not "GAS CAP 13.99" or "LIGHTER FUEL 3.49" */
const BARE_FUEL_ITEM = new RegExp(`^[^A-Z]*${FUEL_LABEL.source}(?! ?[A-Z]{3})`);

/** Returns the row that names the product whose volume or price is in row `quantityRowIndex`. */
export function findProductRow(
  rows: readonly ParsedRow[],
  quantityRowIndex: number,
  amount = rows[quantityRowIndex]?.amount,
): ParsedRow | undefined {
  const ownRow = [quantityRowIndex, amount?.rowIndex ?? -1]
    .map((index) => rows[index])
    .find((row) => row?.product);
  if (ownRow) return ownRow;

  const isOtherItem = (row: ParsedRow) =>
    row.product !== 'fuel' && amount && row.amount?.role === null && row.amount.value !== amount.value;
  const isPastSale = (row: ParsedRow) =>
    row.index > quantityRowIndex &&
    (row.product === 'non-fuel' || rows.slice(quantityRowIndex, row.index).some(isTotalRow));
  return PRODUCT_ROW_OFFSETS.flatMap((offset) => rows[quantityRowIndex + offset] ?? []).find(
    (row) => row.product && !isOtherItem(row) && !isPastSale(row),
  );
}

/** Returns the row that charges for the fuel: "FUEL TOTAL 40.00", "DIESEL 40.00" or "PREPAY PUMP 3 40.00". */
export function findFuelChargeRow(rows: readonly ParsedRow[]): ParsedRow | undefined {
  const chargeRows = rows.filter(
    ({ amount }) => amount && amount.value > 0 && !amount.isNegative && !amount.role,
  );
  return chargeRows.find(({ kind }) => kind === 'fuel-total') ?? chargeRows.find(isFuelItem);
}

function isFuelItem({ kind, product, text }: ParsedRow): boolean {
  if ((kind !== 'unlabelled' && kind !== 'prepayment') || product === 'non-fuel') return false;
  if (product === 'fuel' || PUMP_NUMBER.test(text)) return true;
  return kind === 'prepayment' || product === 'grade' ? FUEL_LABEL.test(text) : BARE_FUEL_ITEM.test(text);
}
