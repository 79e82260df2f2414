import Big from 'big.js';
import { listAmounts } from '../text/parsed-rows';
import { isAmountRepeated, type SaleEvidence } from './balanced-sale';
import { findFuelChargeRow, findProductRow } from './product-row';
import { endsInNineTenths, isTypicalPrice, type Reading } from './readings';

interface LabelledSale {
  volume: Reading | null;
  price: Reading | null;
  grossAmount: Big | null;
}

/** Reads a sale that arithmetic cannot confirm, from labels alone. Contradicted numbers are left out. */
export function readLabelledSale({ rows, conventions, total, volumes, prices }: SaleEvidence): LabelledSale {
  const describesFuel = ({ rowIndex }: Reading) =>
    rows[rowIndex]?.kind !== 'discount' &&
    rows[rowIndex]?.kind !== 'information' &&
    findProductRow(rows, rowIndex)?.product !== 'non-fuel';
  const isPumpVolume = (reading: Reading) =>
    reading.role === 'volume' && reading.decimalCount > 0 && reading.value !== 1;
  const isPumpPrice = (reading: Reading) =>
    (reading.role === 'price' || endsInNineTenths(reading)) &&
    isTypicalPrice(reading.value, conventions) &&
    reading.role !== 'volume';

  const volume = volumes.filter(describesFuel).find(isPumpVolume) ?? null;
  const price = prices.filter(describesFuel).find(isPumpPrice) ?? null;
  const charge = findFuelChargeRow(rows)?.amount;
  const printedAmount = charge ? new Big(charge.digits) : total;
  if (!volume || !price) return { volume, price, grossAmount: printedAmount };

  // The gross amount is not printed if there is no amount, or only the total after a discount.
  const computedAmount = new Big(volume.digits).times(price.digits).round(2);
  const isDiscounted = listAmounts(rows, 'discount').some(({ digits }) =>
    total?.plus(digits).eq(computedAmount),
  );
  if (!printedAmount || isDiscounted) return { volume, price, grossAmount: computedAmount };

  // One of the three is wrong. An amount that is printed twice is right, and so is a price ending in 9.
  if (!isAmountRepeated(rows, printedAmount.toNumber())) return { volume, price, grossAmount: null };
  return endsInNineTenths(price)
    ? { volume: null, price, grossAmount: printedAmount }
    : { volume, price: null, grossAmount: printedAmount };
}
