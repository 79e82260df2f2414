import { eq } from 'drizzle-orm';
import type { Station } from '../domain/stations/station';
import type { Database, Statement } from './database';
import { favouriteStations } from './schema/favourite-stations';

export async function selectFavouriteStationIds(database: Database): Promise<string[]> {
  const rows = await database.select({ stationId: favouriteStations.stationId }).from(favouriteStations);
  return rows.map(({ stationId }) => stationId);
}

export function insertFavouriteStation(database: Database, { id, name, brand }: Station): Statement {
  return database.insert(favouriteStations).values({ stationId: id, name, brand }).onConflictDoNothing();
}

export function deleteFavouriteStation(database: Database, stationId: string): Statement {
  return database.delete(favouriteStations).where(eq(favouriteStations.stationId, stationId));
}
