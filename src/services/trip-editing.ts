import type { Database } from '../database/database';
import { repriceTrip } from '../database/fuel-prices';
import { deleteProvisionalTolls, selectTripExpenses, updateTripExpenses } from '../database/trip-expenses';
import { deleteTrip, insertTrip, selectDayTrips, selectTrip, updateTrip } from '../database/trips';
import { selectVehicle } from '../database/vehicles';
import { addCalendarDays, type CalendarDate } from '../domain/calendar-date';
import { createManualTrip } from '../domain/trips/new-trip';
import { findDuplicateTrips } from '../domain/trips/duplicate-trips';
import type { Trip } from '../domain/trips/trip';
import type { TripDetails, TripFormOutput } from '../domain/trips/trip-form';
import { correctTripDistance, correctTripVehicle } from '../domain/trips/trip-fuel';
import type { Vehicle } from '../domain/vehicles/vehicle';
import type { Clock } from '../ports/clock';
import { getDayStart } from './local-time';
import { buildNewLocationStatements } from './saved-locations';
import type { ServiceContext } from './service-context';
import { buildTypedTollStatements } from './trip-tolls';

/** A manual trip has no time of day. The last instant of its date gives it the latest price of that date. */
function getManualTripInstant(clock: Clock, date: CalendarDate): number {
  return Math.min(clock.getNow(), getDayStart(clock, addCalendarDays(date, 1)) - 1);
}

async function requireVehicle(database: Database, vehicleId: string): Promise<Vehicle> {
  const vehicle = await selectVehicle(database, vehicleId);
  if (!vehicle) throw new RangeError(`vehicleId must identify a stored vehicle, received ${vehicleId}`);
  return vehicle;
}

export function createTripEditingService(context: ServiceContext) {
  const { database, ports, write } = context;

  /** The recorded trips that a new manual trip probably repeats. */
  async function listDuplicateTrips(details: TripDetails): Promise<Trip[]> {
    return findDuplicateTrips(details, await selectDayTrips(database, details.vehicleId, details.date));
  }

  async function addManualTrip({ details, tollAmount }: TripFormOutput): Promise<void> {
    const vehicle = await requireVehicle(database, details.vehicleId);
    const startAt = getManualTripInstant(ports.clock, details.date);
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
      const startAt = getManualTripInstant(ports.clock, details.date);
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
      ...(await buildTypedTollStatements(context, trip, tollAmount)),
      ...(await buildNewLocationStatements(context, storedTrip, trip)),
    ]);
  }

  return {
    listDuplicateTrips,
    addManualTrip,
    saveTrip,
    /** A planned or typed toll is deleted too. Other linked expenses are unlinked and kept. */
    deleteTrip: async (tripId: string) =>
      write([
        deleteProvisionalTolls(database, await selectTripExpenses(database, tripId)),
        deleteTrip(database, tripId),
      ]),
    /** Undoes the deletion of an unconfirmed trip, which has no linked expenses. */
    restoreTrip: (trip: Trip) => write(insertTrip(database, trip)),
  };
}
