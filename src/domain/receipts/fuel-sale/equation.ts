import type { ParsedRow } from '../text/parsed-rows';
import type { PrintedNumber } from '../text/printed-numbers';
import type { RowKind } from '../vocabulary/row-labels';
import type { Reading } from './readings';

/** Three numbers that may satisfy volume × price = amount. */
export interface SaleEquation {
  volume: Reading;
  price: Reading;
  amount: PrintedNumber;
}

/** A pump rounds or truncates the amount to one cent. The excess absorbs floating-point error. */
const AMOUNT_TOLERANCE = 0.0101;
const SALE_AMOUNT_KINDS: readonly RowKind[] = ['unlabelled', 'fuel-total', 'total', 'amount-due', 'payment'];

export function isBalanced({ volume, price, amount }: SaleEquation): boolean {
  // With a preset amount it is the volume that is rounded, to its last decimal.
  const volumeStep = 10 ** -Math.max(volume.decimalCount, 2);
  const tolerance = Math.max(AMOUNT_TOLERANCE, price.value * volumeStep);
  return Math.abs(volume.value * price.value - amount.value) <= tolerance;
}

export function scorePair({ volume, price }: Omit<SaleEquation, 'amount'>): number {
  return volume.score + price.score;
}

export function isSaleAmount({ rowIndex }: PrintedNumber, rows: readonly ParsedRow[]): boolean {
  return SALE_AMOUNT_KINDS.some((kind) => kind === rows[rowIndex]?.kind);
}
