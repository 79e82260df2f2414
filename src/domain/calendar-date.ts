import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** `utcOffsetMinutes` is positive east of Greenwich. */
export function toCalendarDate(epochMs: number, utcOffsetMinutes: number): CalendarDate {
  return new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);
}

/** Returns midnight of `date` in the runtime's time zone, the form that date-fns and date pickers take. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function fromLocalDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return fromLocalDate(addMonths(toLocalDate(date), monthCount));
}

/** Weeks start on Monday. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return fromLocalDate(startOfISOWeek(toLocalDate(date)));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return fromLocalDate(startOfMonth(toLocalDate(date)));
}
