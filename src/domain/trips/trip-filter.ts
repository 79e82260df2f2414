import type { CalendarDate } from '../calendar-date';
import type { Purpose } from './trip';

/** Both dates are inclusive. An absent or null field limits nothing. */
export interface TripScope {
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  vehicleIds?: readonly string[] | null;
}

/** `incomplete` selects the business trips that are not ready for a tax log. */
export type TripFilter = { kind: 'all' | 'to-review' | Purpose } | ({ kind: 'incomplete' } & TripScope);

/** Trips to review are counted up to here, so that the count stays fast for a driver who never reviews. */
export const REVIEW_COUNT_LIMIT = 100;
