import { z } from 'zod';
import { addCalendarDays, addCalendarMonths, getMonthStart, type CalendarDate } from '../calendar-date';
import { createMonthRange, type DateRange } from '../date-range';
import { getTaxYear, type MonthDay } from '../mileage-rates/tax-year';
import type { Purpose } from '../trips/trip';

export interface ReportFilter extends DateRange {
  /** Null selects every vehicle, archived ones included. */
  vehicleIds: readonly string[] | null;
  /** Null selects both purposes. */
  purpose: Purpose | null;
}

export const PERIOD_PRESETS = ['this-month', 'last-month', 'this-tax-year', 'last-tax-year'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function getPresetRanges(
  today: CalendarDate,
  taxYearStart: MonthDay,
): Record<PeriodPreset, DateRange> {
  const monthStart = getMonthStart(today);
  const taxYear = getTaxYear(today, taxYearStart);
  return {
    'this-month': createMonthRange(monthStart, 1),
    'last-month': createMonthRange(addCalendarMonths(monthStart, -1), 1),
    'this-tax-year': taxYear,
    'last-tax-year': getTaxYear(addCalendarDays(taxYear.startDate, -1), taxYearStart),
  };
}

export const dateRangeSchema = z
  .object({ startDate: z.iso.date('Choose a date'), endDate: z.iso.date('Choose a date') })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first',
  });

export function includesVehicle({ vehicleIds }: ReportFilter, vehicleId: string): boolean {
  return vehicleIds === null || vehicleIds.includes(vehicleId);
}

export function includesPurpose(filter: ReportFilter, purpose: Purpose): boolean {
  return filter.purpose === null || filter.purpose === purpose;
}

/** Tests the vehicle and the purpose. The query that loads the rows applies the dates. */
export function includesRow(filter: ReportFilter, row: { vehicleId: string; purpose: Purpose }): boolean {
  return includesPurpose(filter, row.purpose) && includesVehicle(filter, row.vehicleId);
}
