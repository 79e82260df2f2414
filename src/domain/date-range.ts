import { addCalendarDays, addCalendarMonths, type CalendarDate } from './calendar-date';
import type { Formatter } from './formatter';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function createMonthRange(startDate: CalendarDate, monthCount: number): DateRange {
  return { startDate, endDate: addCalendarDays(addCalendarMonths(startDate, monthCount), -1) };
}

export function containsDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

/** `1 Mar – 31 Mar 2026` */
export function describeDateRange(
  { formatDate, formatShortDate }: Formatter,
  { startDate, endDate }: DateRange,
): string {
  if (startDate === endDate) return formatDate(startDate);
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isOneYear ? formatShortDate(startDate) : formatDate(startDate)} – ${formatDate(endDate)}`;
}
