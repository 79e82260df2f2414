import Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import { containsDate, type DateRange } from '../date-range';
import type { DistanceUnit } from '../units';
import { getRatePeriods, type MileageRate, type RatePeriod, type RateTier } from './mileage-rate';
import { getCountryTaxYearStart, getTaxYear } from './tax-year';

interface RateSchedule {
  authority: string;
  currency: string;
  unit: DistanceUnit;
  tier?: Omit<RateTier, 'amountPerUnit'>;
  /** Who may use the rates, in the user's words. */
  condition: string;
  rates: [startDate: CalendarDate, amountPerUnit: string, tierAmountPerUnit?: string][];
}

/** From secondary sources that cite the authorities, so a rate applies only once the user confirms it. */
const SCHEDULES_BY_COUNTRY: Record<string, RateSchedule> = {
  AU: {
    authority: 'ATO',
    currency: 'AUD',
    unit: 'km',
    tier: { threshold: 5000, scope: 'per-vehicle' },
    condition: 'For the cents per kilometre method.',
    rates: [
      ['2023-07-01', '0.85', '0'],
      ['2024-07-01', '0.88', '0'],
      ['2025-07-01', '0.88', '0'],
      ['2026-07-01', '0.91', '0'],
    ],
  },
  CA: {
    authority: 'CRA',
    currency: 'CAD',
    unit: 'km',
    tier: { threshold: 5000, scope: 'all-vehicles' },
    condition: 'This is the allowance that an employer can pay.',
    rates: [
      ['2023-01-01', '0.68', '0.62'],
      ['2024-01-01', '0.70', '0.64'],
      ['2025-01-01', '0.72', '0.66'],
      ['2026-01-01', '0.73', '0.67'],
    ],
  },
  GB: {
    authority: 'HMRC',
    currency: 'GBP',
    unit: 'mi',
    tier: { threshold: 10_000, scope: 'all-vehicles' },
    condition: 'For your own car or van.',
    rates: [
      ['2023-04-06', '0.45', '0.25'],
      ['2024-04-06', '0.45', '0.25'],
      ['2025-04-06', '0.45', '0.25'],
      ['2026-04-06', '0.55', '0.25'],
      ['2027-04-06', '0.55', '0.25'],
    ],
  },
  US: {
    authority: 'IRS',
    currency: 'USD',
    unit: 'mi',
    condition: 'Not for five or more cars in use at once.',
    rates: [
      ['2023-01-01', '0.655'],
      ['2024-01-01', '0.67'],
      ['2025-01-01', '0.70'],
      ['2026-01-01', '0.725'],
      ['2026-07-01', '0.76'],
    ],
  },
};

export interface RateSuggestion extends Pick<RateSchedule, 'authority' | 'condition'> {
  taxYear: DateRange;
  /** They are confirmed together, so that a rate never runs past a mid-year change. */
  periods: RatePeriod[];
}

/** Returns the published rates of the tax year that contains `date`, except where a saved rate applies. */
export function suggestRates(
  country: string,
  date: CalendarDate,
  savedRates: readonly MileageRate[],
): RateSuggestion | null {
  const schedule = SCHEDULES_BY_COUNTRY[country];
  if (!schedule) return null;
  const { authority, condition, currency, unit, tier } = schedule;
  const taxYearStart = getCountryTaxYearStart(country);
  const taxYear = getTaxYear(date, taxYearStart);
  const savedPeriods = getRatePeriods(savedRates);

  const rates: MileageRate[] = schedule.rates
    .filter(([startDate]) => containsDate(taxYear, startDate))
    .filter(([startDate]) => !savedPeriods.some((period) => containsDate(period, startDate)))
    .map(([startDate, amount, tierAmount]) => ({
      startDate,
      taxYearStart,
      amountPerUnit: new Big(amount),
      unit,
      currency,
      tier: tier && tierAmount !== undefined ? { ...tier, amountPerUnit: new Big(tierAmount) } : null,
    }));
  if (rates.length === 0) return null;

  const allRates = [...savedRates, ...rates].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
  const periods = getRatePeriods(allRates).filter((period) => rates.includes(period.rate));
  return { authority, condition, taxYear, periods };
}
