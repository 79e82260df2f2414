import { addCalendarMonths, type CalendarDate } from '../calendar-date';
import { createMonthRange, type DateRange } from '../date-range';

/** A day of any year, as `MM-DD`. */
export type MonthDay = string;

/** The starts that the user can choose from. */
export const TAX_YEAR_STARTS: MonthDay[] = ['01-01', '03-01', '04-01', '04-06', '07-01', '10-01'];

/** Every other country gets the calendar year, until the user saves a rate with another start. */
const STARTS_BY_COUNTRY: Record<string, MonthDay> = {
  AU: '07-01',
  GB: '04-06',
  IN: '04-01',
  NZ: '04-01',
  ZA: '03-01',
};

export function getCountryTaxYearStart(country: string): MonthDay {
  return STARTS_BY_COUNTRY[country] ?? '01-01';
}

/** Returns the tax year that contains `date`. */
export function getTaxYear(date: CalendarDate, taxYearStart: MonthDay): DateRange {
  const startInSameYear = `${date.slice(0, 4)}-${taxYearStart}`;
  const startDate = startInSameYear <= date ? startInSameYear : addCalendarMonths(startInSameYear, -12);
  return createMonthRange(startDate, 12);
}
