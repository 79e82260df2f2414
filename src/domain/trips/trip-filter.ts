import type { CalendarDate } from '../calendar-date';
import type { Purpose } from './trip';

/** Business trips that are not ready for a tax log. Both dates are inclusive; an absent field limits nothing. */
export interface IncompleteTripFilter {
  kind: 'incomplete';
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  vehicleIds?: string[];
}

export type TripFilter = { kind: 'all' | 'to-review' | Purpose } | IncompleteTripFilter;

/** Trips to review are counted up to here, so that the count stays fast for a driver who never reviews. */
export const REVIEW_COUNT_LIMIT = 100;
