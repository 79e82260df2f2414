import type { ParsedRow } from '../text/parsed-rows';
import { FUEL_LABEL, PUMP_LABEL } from '../vocabulary/fuel-products';

/** Where a product's name stands relative to its volume, in rows, most likely first. */
const PRODUCT_ROW_OFFSETS = [-1, -2, 1, -3, 2, -4, 3];

/** Returns the row that names the product whose volume or price is in row `quantityRowIndex`. */
export function findProductRow(
  rows: readonly ParsedRow[],
  quantityRowIndex: number,
  amountRowIndex = quantityRowIndex,
): ParsedRow | undefined {
  const ownRow = [rows[quantityRowIndex], rows[amountRowIndex]].find((row) => row?.product);
  const nearbyRows = PRODUCT_ROW_OFFSETS.flatMap((offset) => rows[quantityRowIndex + offset] ?? []);
  // A non-fuel product further down is the next item.
  return (
    ownRow ??
    nearbyRows.find((row) => row.product && (row.product !== 'non-fuel' || row.index < quantityRowIndex))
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
  return product === 'fuel' || PUMP_LABEL.test(text) || FUEL_LABEL.test(text);
}
