import { eq, sql } from 'drizzle-orm';
import type { Coordinates } from '../domain/coordinates';
import type { SavedLocation } from '../domain/trips/saved-location';
import { PAGE_SIZE, type Database, type Statement } from './database';
import { buildSquaredDistance, isNearPosition } from './proximity';
import { savedLocations } from './schema/saved-locations';

const NAME_ORDER = [sql`${savedLocations.name} collate nocase`, savedLocations.id];

/** One page in name order, starting after `lastLocation`. */
export async function selectSavedLocations(
  database: Database,
  lastLocation: SavedLocation | null,
): Promise<SavedLocation[]> {
  return database
    .select()
    .from(savedLocations)
    .where(lastLocation ? sql`${NAME_ORDER} > ${[lastLocation.name, lastLocation.id]}` : undefined)
    .orderBy(...NAME_ORDER)
    .limit(PAGE_SIZE);
}

/** Returns null if no location is within `LOCATION_RADIUS_KM`. */
export async function selectNearestLocation(
  database: Database,
  position: Coordinates,
): Promise<SavedLocation | null> {
  const [location] = await database
    .select()
    .from(savedLocations)
    .where(isNearPosition(savedLocations, position))
    .orderBy(buildSquaredDistance(savedLocations, position))
    .limit(1);
  return location ?? null;
}

export function insertSavedLocation(database: Database, location: SavedLocation): Statement {
  return database.insert(savedLocations).values(location);
}

export function updateSavedLocationName(database: Database, { id, name }: SavedLocation): Statement {
  return database.update(savedLocations).set({ name }).where(eq(savedLocations.id, id));
}

export function deleteSavedLocation(database: Database, locationId: string): Statement {
  return database.delete(savedLocations).where(eq(savedLocations.id, locationId));
}
