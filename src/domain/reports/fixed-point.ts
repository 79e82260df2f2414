/**
 * A report's rows hold each figure as it is printed: an integer count of tenths or hundredths. Their sums
 * are exact and equal the printed totals, and thousands of rows need no big.js arithmetic.
 */
import Big from 'big.js';
import { groupRows } from '../group-rows';
import type { Money } from '../money';

export interface RowMoney {
  hundredths: number;
  currency: string;
}

export function fromTenths(tenths: number): Big {
  return new Big(`${tenths}e-1`);
}

export function fromHundredths(hundredths: number): Big {
  return new Big(`${hundredths}e-2`);
}

function sumIntegers(values: readonly (number | null)[]): number {
  return values.reduce<number>((total, value) => total + (value ?? 0), 0);
}

export function sumTenths(values: readonly number[]): Big {
  return fromTenths(sumIntegers(values));
}

/** Skips null, which is a figure that is not known. */
export function sumHundredths(values: readonly (number | null)[]): Big {
  return fromHundredths(sumIntegers(values));
}

/** Returns one total per currency, in order of first occurrence. Skips null. */
export function sumRowMoney(values: readonly (RowMoney | null)[]): Money[] {
  const knownValues = values.filter((value) => value !== null);
  return [...groupRows(knownValues, (value) => value.currency)].map(([currency, group]) => ({
    amount: sumHundredths(group.map((value) => value.hundredths)),
    currency,
  }));
}

/** `formatFixedPoint(1205, 2)` is `12.05`. A figure that is not known is empty. */
export function formatFixedPoint(value: number | null | undefined, decimalPlaces: number): string {
  return value === null || value === undefined ? '' : (value / 10 ** decimalPlaces).toFixed(decimalPlaces);
}
