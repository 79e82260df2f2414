import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import type { FuelGrade } from './grades';

export const FUEL_PRICE_SOURCES = ['manual', 'station', 'expense'] as const;

/** One entry of the price history of a grade. */
export interface FuelPrice {
  /** Increases with each insert, which orders prices with the same `effectiveAt`. */
  id: number;
  grade: FuelGrade;
  pricePerLitre: Big;
  currency: string;
  /** Epoch ms. The price covers the trips that start from here until the next price of its grade. */
  effectiveAt: number;
  date: CalendarDate;
  source: (typeof FUEL_PRICE_SOURCES)[number];
  /** The fuel expense that set the price. */
  expenseId: string | null;
}
