import type Big from 'big.js';
import { addCalendarDays, type CalendarDate } from '../calendar-date';
import { containsDate, type DateRange } from '../date-range';
import { MONEY_DECIMAL_PLACES } from '../money';
import type { DistanceUnit } from '../units';
import { getCountryTaxYearStart, getTaxYear, type MonthDay } from './tax-year';

export const RATE_DECIMAL_PLACES = 4;

export const TIER_SCOPES = ['all-vehicles', 'per-vehicle'] as const;

/** A second rate, for the business distance of a tax year beyond `threshold`. */
export interface RateTier {
  /** A whole number of the rate's unit. */
  threshold: number;
  amountPerUnit: Big;
  scope: (typeof TIER_SCOPES)[number];
}

export interface MileageRate {
  /** Identifies the rate: no two start on the same date. */
  startDate: CalendarDate;
  taxYearStart: MonthDay;
  amountPerUnit: Big;
  unit: DistanceUnit;
  currency: string;
  tier: RateTier | null;
}

export interface RatePeriod extends DateRange {
  rate: MileageRate;
  taxYear: DateRange;
}

/** A rate ends with its tax year, or on the day before the next rate. `rates` must be oldest first. */
export function getRatePeriods(rates: readonly MileageRate[]): RatePeriod[] {
  return rates.map((rate, index) => {
    const taxYear = getTaxYear(rate.startDate, rate.taxYearStart);
    const nextRate = rates[index + 1];
    const isSuperseded = nextRate !== undefined && containsDate(taxYear, nextRate.startDate);
    const endDate = isSuperseded ? addCalendarDays(nextRate.startDate, -1) : taxYear.endDate;
    return { rate, taxYear, startDate: rate.startDate, endDate };
  });
}

/** The start that the user confirmed with their latest rate, or else the home country's. */
export function getTaxYearStart(rates: readonly MileageRate[], country: string): MonthDay {
  return rates.at(-1)?.taxYearStart ?? getCountryTaxYearStart(country);
}

/** Proposes the start of a new rate for `date`: as early in its tax year as no existing rate applies. */
export function suggestStartDate(
  rates: readonly MileageRate[],
  date: CalendarDate,
  taxYearStart: MonthDay,
): CalendarDate {
  const { startDate } = getTaxYear(date, taxYearStart);
  const previousPeriod = getRatePeriods(rates)
    .filter((period) => period.startDate <= date)
    .at(-1);
  if (!previousPeriod || previousPeriod.endDate < startDate) return startDate;
  return containsDate(previousPeriod, date) ? date : addCalendarDays(previousPeriod.endDate, 1);
}

/** The decimal places that show `amountPerUnit` in full: 2 for 0.70, 3 for 0.725. */
export function countRateDecimals(amountPerUnit: Big): number {
  const [, fractionDigits = ''] = amountPerUnit.toFixed().split('.');
  return Math.max(MONEY_DECIMAL_PLACES, fractionDigits.length);
}

/** With a decimal point and no currency, for forms and exports. */
export function formatRateAmount(amountPerUnit: Big): string {
  return amountPerUnit.toFixed(countRateDecimals(amountPerUnit));
}
