import { repriceTrip } from '../database/fuel-prices';
import { deleteProvisionalToll, updateProvisionalToll, updateTripExpenses } from '../database/trip-expenses';
import {
  deleteTrip,
  insertTrip,
  selectDayTrips,
  selectLatestStartAt,
  selectTrip,
  updateTrip,
} from '../database/trips';
import { requireVehicle } from '../database/vehicles';
import { addCalendarDays, MS_PER_SECOND, type CalendarDate } from '../domain/calendar-date';
import { findDuplicateTrips } from '../domain/trips/duplicate-trips';
import { createManualTrip } from '../domain/trips/new-trip';
import type { Trip } from '../domain/trips/trip';
import type { TripDetails, TripFormOutput } from '../domain/trips/trip-form';
import { correctTripDistance, correctTripVehicle } from '../domain/trips/trip-fuel';
import { getDayStart } from './local-time';
import { buildNewLocationStatements } from './saved-locations';
import type { ServiceContext } from './service-context';
import { buildTypedTollStatements } from './trip-tolls';

/**
 * A manual trip has no time of day. It starts in the last second of its date, which gives it the latest price
 * of that date, and 1 ms after the previous one, which keeps the log in the order of entry.
 */
async function chooseManualStartAt({ database, ports }: ServiceContext, date: CalendarDate): Promise<number> {
  const nextDayStart = getDayStart(ports.clock, addCalendarDays(date, 1));
  const previousStartAt = (await selectLatestStartAt(database, date, nextDayStart)) ?? -Infinity;
  return Math.min(ports.clock.getNow(), Math.max(nextDayStart - MS_PER_SECOND, previousStartAt + 1));
}

export function createTripEditingService(context: ServiceContext) {
  const { database, ports, write } = context;

  /** The recorded trips that a new manual trip probably repeats. */
  async function listDuplicateTrips(details: TripDetails): Promise<Trip[]> {
    return findDuplicateTrips(details, await selectDayTrips(database, details.vehicleId, details.date));
  }

  async function addManualTrip({ details, tollAmount }: TripFormOutput): Promise<void> {
    const vehicle = await requireVehicle(database, details.vehicleId);
    const startAt = await chooseManualStartAt(context, details.date);
    const trip = createManualTrip(details, vehicle, { id: ports.createId(), startAt });
    await write([
      ...insertTrip(database, trip),
      ...(await buildTypedTollStatements(context, trip, tollAmount)),
    ]);
  }

  /** Recalculates only what a change affects, so that a trip keeps the rating that it was driven with. */
  async function buildChanges(trip: Trip, details: TripDetails): Promise<Partial<Trip>> {
    let changes: Partial<Trip> = { reviewState: 'reviewed' };
    if (details.vehicleId !== trip.vehicleId) {
      changes = {
        ...changes,
        ...correctTripVehicle(trip, await requireVehicle(database, details.vehicleId)),
      };
    }
    if (!details.distanceKm.eq(trip.distanceKm)) {
      changes = { ...changes, ...correctTripDistance({ ...trip, ...changes }, details.distanceKm) };
    }
    if (details.date !== trip.date) {
      const startAt = await chooseManualStartAt(context, details.date);
      changes = { ...changes, startAt, endAt: startAt };
    }
    return { ...changes, ...details };
  }

  /** Saves the form of a confirmed trip, which also marks it as reviewed. */
  async function saveTrip(tripId: string, { details, tollAmount }: TripFormOutput): Promise<void> {
    const storedTrip = await selectTrip(database, tripId);
    if (!storedTrip) throw new RangeError(`tripId must identify a stored trip, received ${tripId}`);
    const changes = await buildChanges(storedTrip, details);
    const trip = { ...storedTrip, ...changes };
    await write([
      updateTrip(database, tripId, changes),
      repriceTrip(database, tripId),
      updateTripExpenses(database, trip),
      ...(trip.date === storedTrip.date
        ? []
        : [updateProvisionalToll(database, tripId, { date: trip.date })]),
      ...(await buildTypedTollStatements(context, trip, tollAmount)),
      ...(await buildNewLocationStatements(context, storedTrip, trip)),
    ]);
  }

  return {
    listDuplicateTrips,
    addManualTrip,
    saveTrip,
    /** A planned or typed toll is deleted too. Other linked expenses are unlinked and kept. */
    deleteTrip: (tripId: string) =>
      write([deleteProvisionalToll(database, tripId), deleteTrip(database, tripId)]),
    /** Undoes the deletion of an unconfirmed trip, which has no linked expenses. */
    restoreTrip: (trip: Trip) => write(insertTrip(database, trip)),
  };
}
