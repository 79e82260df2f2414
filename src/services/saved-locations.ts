import type { Database, Statement } from '../database/database';
import {
  deleteSavedLocation,
  insertSavedLocation,
  selectNearestLocation,
  selectSavedLocations,
  updateSavedLocationName,
} from '../database/saved-locations';
import { relabelTripEndpoints } from '../database/trip-endpoints';
import { listNameableEndpoints } from '../domain/trips/journey';
import type { SavedLocation } from '../domain/trips/saved-location';
import { getEndpointPosition, type TripEndpoint, type UnpricedTrip } from '../domain/trips/trip';
import type { ServiceContext } from './service-context';

export async function findEndpointLocation(
  database: Database,
  trip: UnpricedTrip,
  endpoint: TripEndpoint,
): Promise<SavedLocation | null> {
  const position = getEndpointPosition(trip, endpoint);
  return position && selectNearestLocation(database, position);
}

/**
 * Saves a location for each label that `trip` has gained since `previousTrip`, and names the other trips there.
 * Where a location is already saved, the label applies to this trip alone: it may be the customer next door.
 */
export async function buildNewLocationStatements(
  { database, ports }: ServiceContext,
  previousTrip: UnpricedTrip,
  trip: UnpricedTrip,
): Promise<Statement[]> {
  const statements: Statement[] = [];
  for (const endpoint of listNameableEndpoints(trip)) {
    const name = trip[`${endpoint}Label`];
    const previousLabel = previousTrip[`${endpoint}Label`];
    const position = getEndpointPosition(trip, endpoint);
    if (!position || name === null || name === previousLabel) continue;
    if (await selectNearestLocation(database, position)) continue;

    const location = { id: ports.createId(), name, ...position };
    statements.push(
      insertSavedLocation(database, location),
      ...relabelTripEndpoints(database, location, previousLabel),
    );
  }
  return statements;
}

export function createSavedLocationService({ database, write }: ServiceContext) {
  return {
    listLocations: (lastLocation: SavedLocation | null) => selectSavedLocations(database, lastLocation),
    renameLocation: (location: SavedLocation, name: string) => {
      const renamedLocation = { ...location, name };
      return write([
        updateSavedLocationName(database, renamedLocation),
        ...relabelTripEndpoints(database, renamedLocation, location.name),
      ]);
    },
    /** Past trips keep the name, because a tax log needs it. */
    deleteLocation: (locationId: string) => write([deleteSavedLocation(database, locationId)]),
  };
}
