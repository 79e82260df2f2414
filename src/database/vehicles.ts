import { eq } from 'drizzle-orm';
import type { Vehicle } from '../domain/vehicles/vehicle';
import type { Database, Statement } from './database';
import { vehicles } from './schema/vehicles';

/** Includes archived vehicles. */
export async function selectVehicles(database: Database): Promise<Vehicle[]> {
  return database.select().from(vehicles).orderBy(vehicles.createdAt);
}

export async function selectVehicle(database: Database, vehicleId: string): Promise<Vehicle | null> {
  const [vehicle] = await database.select().from(vehicles).where(eq(vehicles.id, vehicleId));
  return vehicle ?? null;
}

export function updateVehicle(database: Database, vehicleId: string, changes: Partial<Vehicle>): Statement {
  return database.update(vehicles).set(changes).where(eq(vehicles.id, vehicleId));
}
