import Big from 'big.js';

export const MONEY_DECIMAL_PLACES = 2;
export const UNIT_PRICE_DECIMAL_PLACES = 3;

export interface Money {
  amount: Big;
  /** ISO 4217 code. */
  currency: string;
}

export function sumDecimals(values: readonly Big[]): Big {
  return values.reduce((total, value) => total.plus(value), new Big(0));
}

/** Returns one total per currency, in order of first occurrence. Currencies are never added together. */
export function sumByCurrency(values: readonly Money[]): Money[] {
  const totals = new Map<string, Big>();
  for (const { amount, currency } of values) {
    totals.set(currency, totals.get(currency)?.plus(amount) ?? amount);
  }
  return [...totals].map(([currency, amount]) => ({ amount, currency }));
}
