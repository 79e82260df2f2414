import type { CalendarDate } from '../../domain/calendar-date';
import type { Formatter } from '../../domain/formatter';
import { PURPOSE_LABELS, type Trip } from '../../domain/trips/trip';

/** A date in the year of `today` has its weekday in place of the year. A manual trip has no time. */
export function describeTripStart(trip: Trip, today: CalendarDate, formatter: Formatter): string {
  const isThisYear = trip.date.slice(0, 4) === today.slice(0, 4);
  const date = isThisYear ? formatter.formatWeekdayDate(trip.date) : formatter.formatDate(trip.date);
  return trip.source === 'manual' ? date : `${date}, ${formatter.formatTime(trip.startAt)}`;
}

export function describeTripStatus({ reviewState, purpose }: Trip): string {
  return reviewState === 'unconfirmed' ? 'Not counted yet' : PURPOSE_LABELS[purpose];
}

/** What a business trip lacks for a tax log, or null. */
export function describeMissingFields({ purpose, reviewState, endLabel, reason }: Trip): string | null {
  if (purpose !== 'business' || reviewState === 'unconfirmed') return null;
  const missingFields = [endLabel === null && 'a destination', reason === null && 'a reason'].filter(Boolean);
  return missingFields.length > 0 ? `Needs ${missingFields.join(' and ')}` : null;
}
