import type Big from 'big.js';
import { addCalendarDays, getMonthStart, getWeekStart, type CalendarDate } from '../calendar-date';
import { sumDecimals, type Money } from '../money';
import type { Trip } from './trip';

/** The sums over confirmed trips that share a currency. Trips with no price yet have a null currency. */
export interface TripSums {
  currency: string | null;
  tripCount: number;
  /** The trips whose fuel came from engine data. Only these can differ from the baseline. */
  adapterTripCount: number;
  distanceKm: Big;
  fuelL: Big;
  co2Kg: Big;
  cost: Big;
  baselineCost: Big;
}

export interface DailyTripSums extends TripSums {
  date: CalendarDate;
}

interface Savings extends Money {
  /** Of the baseline cost. Null if that is 0. */
  percent: Big | null;
}

export interface TripTotals extends Omit<TripSums, 'currency' | 'cost' | 'baselineCost'> {
  /** Null with no distance. */
  averageLPer100: Big | null;
  /** These two have one entry per currency. */
  costs: Money[];
  savings: Savings[];
}

export interface WeekTotals extends TripTotals {
  weekStart: CalendarDate;
}

export interface VehicleOverview {
  thisWeek: TripTotals;
  thisMonth: TripTotals;
  allTime: TripTotals;
  /** Oldest first, ending with this week. */
  weeks: WeekTotals[];
}

const DAYS_PER_WEEK = 7;
const CHART_WEEK_COUNT = 8;

function calculateSavings(cost: Big, baselineCost: Big, currency: string): Savings {
  const amount = baselineCost.minus(cost);
  return { amount, currency, percent: baselineCost.eq(0) ? null : amount.times(100).div(baselineCost) };
}

/** Returns null until `trip` has a price. */
export function calculateTripSavings({ cost, baselineCost, currency }: Trip): Savings | null {
  return cost && baselineCost && currency !== null ? calculateSavings(cost, baselineCost, currency) : null;
}

export function calculateTripTotals(rows: readonly TripSums[]): TripTotals {
  const currencies = [...new Set(rows.flatMap((row) => row.currency ?? []))];
  const currencyTotals = currencies.map((currency) => {
    const currencyRows = rows.filter((row) => row.currency === currency);
    return {
      currency,
      cost: sumDecimals(currencyRows.map((row) => row.cost)),
      baselineCost: sumDecimals(currencyRows.map((row) => row.baselineCost)),
    };
  });
  const distanceKm = sumDecimals(rows.map((row) => row.distanceKm));
  const fuelL = sumDecimals(rows.map((row) => row.fuelL));

  return {
    tripCount: rows.reduce((count, row) => count + row.tripCount, 0),
    adapterTripCount: rows.reduce((count, row) => count + row.adapterTripCount, 0),
    distanceKm,
    fuelL,
    co2Kg: sumDecimals(rows.map((row) => row.co2Kg)),
    averageLPer100: distanceKm.eq(0) ? null : fuelL.times(100).div(distanceKm),
    costs: currencyTotals.map(({ cost, currency }) => ({ amount: cost, currency })),
    savings: currencyTotals.map(({ cost, baselineCost, currency }) =>
      calculateSavings(cost, baselineCost, currency),
    ),
  };
}

/** The first date of the weekly chart, which is always before the start of this month. */
export function getChartStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(getWeekStart(today), (1 - CHART_WEEK_COUNT) * DAYS_PER_WEEK);
}

/** `dailySums` start at `getChartStart(today)`. */
export function buildVehicleOverview(
  allTimeSums: readonly TripSums[],
  dailySums: readonly DailyTripSums[],
  today: CalendarDate,
): VehicleOverview {
  const calculateTotalsFrom = (startDate: CalendarDate) =>
    calculateTripTotals(dailySums.filter(({ date }) => date >= startDate));
  const chartStart = getChartStart(today);
  const weeks = Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addCalendarDays(chartStart, index * DAYS_PER_WEEK);
    const nextWeekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
    return {
      weekStart,
      ...calculateTripTotals(dailySums.filter(({ date }) => date >= weekStart && date < nextWeekStart)),
    };
  });

  return {
    thisWeek: calculateTotalsFrom(getWeekStart(today)),
    thisMonth: calculateTotalsFrom(getMonthStart(today)),
    allTime: calculateTripTotals(allTimeSums),
    weeks,
  };
}
