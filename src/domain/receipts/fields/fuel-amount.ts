import type Big from 'big.js';
import type { FuelSale } from '../fuel-sale/fuel-sale';
import { isTotalRow, listAmounts, type ParsedRow } from '../text/parsed-rows';
import { type PrintedNumber, sumNumbers } from '../text/printed-numbers';
import { FUEL_LABEL } from '../vocabulary/fuel-products';

/** A total further below the fuel line than this is a misreading or a part payment. */
const MIN_DISCOUNTED_FRACTION = 0.7;

/** "0.10", "5%" or "4C", as opposed to the number of a loyalty card. */
const DISCOUNT_FIGURE = /\d[.,]\d\d|\b\d\d? ?[%¢CP]/;

/** Returns what was paid for the fuel: after discounts, with tax, without shop items. */
export function findFuelAmount(rows: readonly ParsedRow[], sale: FuelSale, total: Big | null): Big | null {
  const { grossAmount } = sale;
  if (!grossAmount) return null;
  if (total && isTaxAdded(rows, grossAmount, total)) return total;
  if (total && addsUpWithoutDiscounts(rows, grossAmount, total)) return grossAmount;

  const discount = sumNumbers(listFuelDiscounts(rows, sale));
  const netAmount = discount.lt(grossAmount) ? grossAmount.minus(discount) : grossAmount;
  return total?.lt(netAmount) && isDiscountedTotal(rows, grossAmount, total) ? total : netAmount;
}

/** If so, any printed discount is already in the price. */
function addsUpWithoutDiscounts(rows: readonly ParsedRow[], grossAmount: Big, total: Big): boolean {
  const shopItems = listAmounts(rows, 'unlabelled').filter(
    ({ digits, isNegative }) => !isNegative && !grossAmount.eq(digits),
  );
  const subtotal = grossAmount.plus(sumNumbers(shopItems));
  return [grossAmount, subtotal, subtotal.plus(sumNumbers(listAmounts(rows, 'tax')))].some((sum) =>
    sum.eq(total),
  );
}

/** Lists the discounts above the total that follow the fuel line directly, or that mention fuel. */
function listFuelDiscounts(rows: readonly ParsedRow[], sale: FuelSale): PrintedNumber[] {
  // Keyed by value, because a summary row repeats the discount.
  const discounts = new Map<number, PrintedNumber>();
  let followsFuelLine = true;
  for (const row of rows.slice(sale.lastRowIndex + 1)) {
    const { amount, kind } = row;
    if (!amount || sale.grossAmount?.eq(amount.digits)) continue;
    if (isTotalRow(row)) break;
    if (isDiscountRow(row) && (followsFuelLine || mentionsFuel(row))) discounts.set(amount.value, amount);
    else if (kind === 'unlabelled') followsFuelLine = false;
  }
  return [...discounts.values()];
}

function isDiscountRow({ kind, amount }: ParsedRow): boolean {
  return kind === 'discount' || (kind === 'unlabelled' && amount?.isNegative === true);
}

function mentionsFuel({ product, text, numbers }: ParsedRow): boolean {
  return product === 'fuel' || FUEL_LABEL.test(text) || numbers.some(({ unit }) => unit !== null);
}

/** Whether a discount explains why `total` is below the fuel line. A prepayment's balance does not. */
function isDiscountedTotal(rows: readonly ParsedRow[], grossAmount: Big, total: Big): boolean {
  const difference = grossAmount.minus(total).toNumber();
  const isDifferenceDeducted = rows.some(
    ({ kind, amount }) =>
      amount?.value === difference && (kind === 'discount' || (amount.isNegative && kind !== 'prepayment')),
  );
  const isDiscountPlausible = total.gte(grossAmount.times(MIN_DISCOUNTED_FRACTION));
  return (
    isDifferenceDeducted ||
    (isDiscountPlausible && rows.some((row) => isDiscountRow(row) && DISCOUNT_FIGURE.test(row.text)))
  );
}

/** Whether the fuel line is net of tax, as on an invoice. */
function isTaxAdded(rows: readonly ParsedRow[], grossAmount: Big, total: Big): boolean {
  const isSubtotal = listAmounts(rows, 'subtotal').some(({ digits }) => grossAmount.eq(digits));
  return isSubtotal && listAmounts(rows, 'tax').some(({ digits }) => grossAmount.plus(digits).eq(total));
}
