import type { Database, Statement } from '../database/database';
import { deletePlannedRoute, selectPlannedRoute } from '../database/planned-routes';
import { selectJourneyReviews } from '../database/trip-endpoints';
import { insertTrip } from '../database/trips';
import { selectVehicle } from '../database/vehicles';
import { findJourneyReason } from '../domain/trips/journey';
import { createRecordedTrip } from '../domain/trips/new-trip';
import { applyPlannedRoute, hasReachedDestination } from '../domain/trips/planned-trip';
import type { RecordedTrip } from '../domain/trips/recorded-trip';
import type { UnpricedTrip } from '../domain/trips/trip';
import { getLocalDate } from './local-time';
import { buildNewLocationStatements, findEndpointLocation } from './saved-locations';
import type { ServiceContext } from './service-context';
import { buildPlannedTollStatements } from './trip-tolls';

async function applySavedLocations(database: Database, trip: UnpricedTrip): Promise<UnpricedTrip> {
  const startLocation = await findEndpointLocation(database, trip, 'start');
  const endLocation = await findEndpointLocation(database, trip, 'end');
  return { ...trip, startLabel: startLocation?.name ?? null, endLabel: endLocation?.name ?? null };
}

async function applyJourneyHistory(database: Database, trip: UnpricedTrip): Promise<UnpricedTrip> {
  const reviews = await selectJourneyReviews(database, trip);
  const purpose = reviews[0]?.purpose ?? trip.purpose;
  return { ...trip, purpose, reason: findJourneyReason(reviews, purpose) };
}

/** The statements that store, name and price a finished drive. There are none if its vehicle was deleted. */
export async function buildRecordedTripStatements(
  context: ServiceContext,
  recordedTrip: RecordedTrip,
): Promise<Statement[]> {
  const { database, ports } = context;
  const vehicle = await selectVehicle(database, recordedTrip.vehicleId);
  if (!vehicle) return [];

  const date = getLocalDate(ports.clock, recordedTrip.startAt);
  const unnamedTrip = createRecordedTrip(recordedTrip, vehicle, { id: ports.createId(), date });
  const trip = await applyJourneyHistory(database, await applySavedLocations(database, unnamedTrip));

  const route = await selectPlannedRoute(database);
  if (!route || !hasReachedDestination(trip, route)) return insertTrip(database, trip);

  const plannedTrip = applyPlannedRoute(trip, route);
  return [
    ...insertTrip(database, plannedTrip),
    ...(await buildNewLocationStatements(context, trip, plannedTrip)),
    ...(recordedTrip.isConfirmed ? await buildPlannedTollStatements(context, plannedTrip) : []),
    deletePlannedRoute(database),
  ];
}
