import { eq } from 'drizzle-orm';
import type { AdapterProfile } from '../domain/obd/adapter-profile';
import type { Database, Statement } from './database';
import { adapterProfiles } from './schema/adapter-profiles';

export async function selectAdapterProfile(
  database: Database,
  vehicleId: string,
): Promise<AdapterProfile | null> {
  const [profile] = await database
    .select()
    .from(adapterProfiles)
    .where(eq(adapterProfiles.vehicleId, vehicleId));
  return profile ?? null;
}

export function upsertAdapterProfile(
  database: Database,
  vehicleId: string,
  profile: AdapterProfile,
): Statement {
  return database
    .insert(adapterProfiles)
    .values({ ...profile, vehicleId })
    .onConflictDoUpdate({ target: adapterProfiles.vehicleId, set: profile });
}

export function deleteAdapterProfile(database: Database, vehicleId: string): Statement {
  return database.delete(adapterProfiles).where(eq(adapterProfiles.vehicleId, vehicleId));
}
