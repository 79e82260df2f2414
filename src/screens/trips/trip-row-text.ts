import type { Tone } from '../../components/text';
import { addCalendarDays, type CalendarDate } from '../../domain/calendar-date';
import type { Formatter } from '../../domain/formatter';
import { PURPOSE_LABELS, type Trip } from '../../domain/trips/trip';
import { describeTripRoute } from '../../domain/trips/trip-text';

/** A date in the year of `today` has its weekday in place of the year. */
export function describeDay(date: CalendarDate, today: CalendarDate, formatter: Formatter): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatter.formatWeekdayDate(date) : formatter.formatDate(date);
}

export function getTripTitle(trip: Trip): string {
  return describeTripRoute(trip) ?? (trip.source === 'manual' ? 'Manual trip' : 'Recorded trip');
}

export function getTripStatus(
  { reviewState, purpose }: Trip,
  isInReview: boolean,
): { label: string; tone: Tone } {
  if (reviewState === 'unconfirmed') return { label: 'Not counted', tone: 'warning' };
  return {
    label: isInReview ? `${PURPOSE_LABELS[purpose]}?` : PURPOSE_LABELS[purpose],
    tone: purpose === 'business' ? 'accent' : 'muted',
  };
}

/** What a business trip lacks for a tax log, or null. */
export function describeMissingFields({ purpose, reviewState, endLabel, reason }: Trip): string | null {
  if (purpose !== 'business' || reviewState === 'unconfirmed') return null;
  const missingFields = [endLabel === null && 'a destination', reason === null && 'a reason'].filter(Boolean);
  return missingFields.length > 0 ? `Needs ${missingFields.join(' and ')}` : null;
}
