import { MS_PER_MINUTE, toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import type { Clock } from '../ports/clock';

export function getLocalDate(clock: Clock, epochMs: number): CalendarDate {
  return toCalendarDate(epochMs, clock.getUtcOffsetMinutes(epochMs));
}

export function getToday(clock: Clock): CalendarDate {
  return getLocalDate(clock, clock.getNow());
}

/** Epoch ms of local midnight at the start of `date`. */
export function getDayStart(clock: Clock, date: CalendarDate): number {
  const utcMidnight = Date.parse(`${date}T00:00:00Z`);
  // The offset at local midnight differs from the one at UTC midnight if the clocks change between them.
  const estimate = utcMidnight - clock.getUtcOffsetMinutes(utcMidnight) * MS_PER_MINUTE;
  const midnight = utcMidnight - clock.getUtcOffsetMinutes(estimate) * MS_PER_MINUTE;
  // Where the clocks skip midnight, the day starts at the change.
  return getLocalDate(clock, midnight) === date ? midnight : estimate;
}
