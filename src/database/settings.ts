import type { RegionSettings, Settings } from '../domain/settings';
import type { Database, Statement } from './database';
import { settings } from './schema/settings';

const SETTINGS_ROW_ID = 1;

/** Returns null until first run is finished. */
export async function selectSettings(database: Database): Promise<Settings | null> {
  const [row] = await database.select().from(settings);
  return row ?? null;
}

/** For use cases that are reachable only after first run. */
export async function requireSettings(database: Database): Promise<Settings> {
  const row = await selectSettings(database);
  if (!row) throw new Error('The settings table is empty; first run is not finished');
  return row;
}

export function upsertRegionSettings(database: Database, region: RegionSettings): Statement {
  return database
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...region })
    .onConflictDoUpdate({ target: settings.id, set: region });
}

export function updateSettings(database: Database, changes: Partial<Settings>): Statement {
  return database.update(settings).set(changes);
}
