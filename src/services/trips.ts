import { selectTripExpenses } from '../database/trip-expenses';
import { selectDailyTripSums, selectTripSums } from '../database/trip-sums';
import { countTripsToReview, selectRecentReasons, selectTrip, selectTrips } from '../database/trips';
import { getWeekStart, type CalendarDate } from '../domain/calendar-date';
import type { Expense } from '../domain/expenses/expense';
import type { SavedLocation } from '../domain/trips/saved-location';
import type { Purpose, Trip, TripEndpoint } from '../domain/trips/trip';
import type { TripFilter } from '../domain/trips/trip-filter';
import { buildVehicleOverview, calculateTripTotals, getChartStart } from '../domain/trips/trip-totals';
import { findEndpointLocation } from './saved-locations';
import type { ServiceContext } from './service-context';

export interface TripWithLinks {
  trip: Trip;
  expenses: Expense[];
  locations: Record<TripEndpoint, SavedLocation | null>;
}

/** Reads the trip log. `trip-editing` and `trip-review` change it. */
export function createTripService({ database }: ServiceContext) {
  /** Returns null if the trip was deleted. */
  async function getTripWithLinks(tripId: string): Promise<TripWithLinks | null> {
    const trip = await selectTrip(database, tripId);
    if (!trip) return null;
    return {
      trip,
      expenses: await selectTripExpenses(database, tripId),
      locations: {
        start: await findEndpointLocation(database, trip, 'start'),
        end: await findEndpointLocation(database, trip, 'end'),
      },
    };
  }

  async function getWeekTotals(vehicleId: string, today: CalendarDate) {
    return calculateTripTotals(await selectDailyTripSums(database, vehicleId, getWeekStart(today)));
  }

  async function getVehicleOverview(vehicleId: string, today: CalendarDate) {
    const allTimeSums = await selectTripSums(database, vehicleId);
    const dailySums = await selectDailyTripSums(database, vehicleId, getChartStart(today));
    return buildVehicleOverview(allTimeSums, dailySums, today);
  }

  return {
    listTrips: (filter: TripFilter, lastTrip: Trip | null) => selectTrips(database, filter, lastTrip),
    countTripsToReview: () => countTripsToReview(database),
    listRecentReasons: (purpose: Purpose) => selectRecentReasons(database, purpose),
    getTripWithLinks,
    getWeekTotals,
    getVehicleOverview,
  };
}
