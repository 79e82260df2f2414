import Big from 'big.js';
import { isAmountRepeated, listAmounts, type ParsedRow } from '../text/parsed-rows';
import type { SaleEvidence } from './balanced-sale';
import { completeSale } from './completed-sale';
import { findFuelChargeRow, findProductRow } from './product-row';
import { endsInNineTenths, isTypicalPrice, type Reading } from './readings';
import { listCorrections } from './repair';

export interface SaleNumbers {
  volume: Reading | null;
  price: Reading | null;
  /** Before any separately printed discount. */
  grossAmount: Big | null;
}

/** A rate further from the volume than this is a reward or an advertisement. */
const MAX_PRICE_ROW_DISTANCE = 3;

/** Reads a sale whose numbers do not multiply out, from their labels. Contradicted numbers are left out. */
export function readLabelledSale(evidence: SaleEvidence): SaleNumbers {
  const { rows, conventions } = evidence;
  const volume = findLabelledVolume(evidence);
  const price = findLabelledPrice(evidence, volume);
  const completed = completeSale(volume, price, evidence);
  if (completed) return { ...completed, grossAmount: new Big(completed.amount.digits) };

  const grossAmount = findPrintedAmount(evidence);
  if (!volume) return { volume, price, grossAmount };
  if (!price) {
    const isVolumeTooLarge = grossAmount?.lt(volume.value * conventions.typicalPrice.min);
    return { volume: isVolumeTooLarge ? null : volume, price, grossAmount };
  }

  const calculatedAmount = new Big(volume.digits).times(price.digits).round(2);
  if (!grossAmount || explainsTotal(calculatedAmount, evidence)) {
    return { volume, price, grossAmount: calculatedAmount.gt(0) ? calculatedAmount : null };
  }

  // One of the three is wrong. An amount that is printed twice is trusted, and then a price ending in 9.
  if (!isAmountRepeated(rows, grossAmount.toNumber())) return { volume, price, grossAmount: null };
  return endsInNineTenths(price)
    ? { volume: null, price, grossAmount }
    : { volume, price: null, grossAmount };
}

/** Whether `fuelAmount` differs from the total by exactly one printed discount or shop item. */
function explainsTotal(fuelAmount: Big, { rows, total }: SaleEvidence): boolean {
  if (!total) return false;
  const adjustments = listAmounts(rows, total.lt(fuelAmount) ? 'discount' : 'unlabelled');
  return adjustments.some(({ digits }) => total.minus(fuelAmount).abs().eq(digits));
}

function findLabelledVolume({ rows, volumes }: SaleEvidence): Reading | null {
  const isMeasured = ({ role, decimalCount, value }: Reading) =>
    role === 'volume' && decimalCount > 0 && value !== 1;
  return volumes.find((volume) => isMeasured(volume) && describesFuel(volume, rows)) ?? null;
}

function findLabelledPrice(
  { rows, prices, conventions }: SaleEvidence,
  volume: Reading | null,
): Reading | null {
  const price = prices
    .filter((reading) => reading.role === 'price' || (reading.role === null && endsInNineTenths(reading)))
    .filter(({ rowIndex }) => !volume || Math.abs(rowIndex - volume.rowIndex) <= MAX_PRICE_ROW_DISTANCE)
    .find((reading) => isTypicalPrice(reading.value, conventions) && describesFuel(reading, rows));
  return price ?? null;
}

function describesFuel({ rowIndex }: Reading, rows: readonly ParsedRow[]): boolean {
  const kind = rows[rowIndex]?.kind;
  return (
    kind !== 'discount' && kind !== 'information' && findProductRow(rows, rowIndex)?.product !== 'non-fuel'
  );
}

/** Returns the amount of the fuel line, or else the total. */
function findPrintedAmount({ rows, total }: SaleEvidence): Big | null {
  const charge = findFuelChargeRow(rows)?.amount;
  if (!charge) return total;

  // With nothing else sold, a fuel line and a total that differ by one character are the same number.
  const isOnlyItem = [...listAmounts(rows, 'unlabelled'), ...listAmounts(rows, 'discount')].every(
    ({ value }) => value === charge.value,
  );
  if (total && isOnlyItem && listCorrections(charge).some(({ digits }) => total.eq(digits))) {
    if (isAmountRepeated(rows, total.toNumber())) return total;
    if (!isAmountRepeated(rows, charge.value)) return null;
  }
  return new Big(charge.digits);
}
