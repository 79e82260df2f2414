import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Vehicle } from '../domain/vehicles/vehicle';
import type { Database, Statement } from './database';
import { expenses } from './schema/expenses';
import { settings } from './schema/settings';
import { trips } from './schema/trips';
import { vehicles } from './schema/vehicles';

/** Includes archived vehicles. */
export async function selectVehicles(database: Database): Promise<Vehicle[]> {
  return database.select().from(vehicles).orderBy(vehicles.createdAt);
}

export async function selectVehicle(database: Database, vehicleId: string): Promise<Vehicle | null> {
  const [vehicle] = await database.select().from(vehicles).where(eq(vehicles.id, vehicleId));
  return vehicle ?? null;
}

export async function countVehicleRecords(database: Database, vehicleId: string) {
  return {
    tripCount: await database.$count(trips, eq(trips.vehicleId, vehicleId)),
    expenseCount: await database.$count(expenses, eq(expenses.vehicleId, vehicleId)),
  };
}

export async function selectVehiclePhotoPaths(database: Database, vehicleId: string): Promise<string[]> {
  const rows = await database
    .select({ photoPath: expenses.photoPath })
    .from(expenses)
    .where(and(eq(expenses.vehicleId, vehicleId), isNotNull(expenses.photoPath)));
  return rows.flatMap(({ photoPath }) => photoPath ?? []);
}

export function insertVehicle(database: Database, vehicle: Vehicle): Statement {
  return database.insert(vehicles).values(vehicle);
}

export async function requireVehicle(database: Database, vehicleId: string): Promise<Vehicle> {
  const vehicle = await selectVehicle(database, vehicleId);
  if (!vehicle) throw new RangeError(`vehicleId must identify a stored vehicle, received ${vehicleId}`);
  return vehicle;
}

export function updateVehicle(database: Database, vehicleId: string, changes: Partial<Vehicle>): Statement {
  return database.update(vehicles).set(changes).where(eq(vehicles.id, vehicleId));
}

/** Foreign keys delete the vehicle's trips and expenses too. */
export function deleteVehicle(database: Database, vehicleId: string): Statement {
  return database.delete(vehicles).where(eq(vehicles.id, vehicleId));
}

/** Keeps the active vehicle if it is unarchived, and otherwise activates the oldest unarchived one, or none. */
export function ensureActiveVehicle(database: Database): Statement {
  const vehicleId = database
    .select({ id: vehicles.id })
    .from(vehicles)
    .crossJoin(settings)
    .where(eq(vehicles.isArchived, false))
    .orderBy(desc(eq(vehicles.id, settings.activeVehicleId)), vehicles.createdAt)
    .limit(1);
  return database.update(settings).set({ activeVehicleId: sql`${vehicleId}` });
}
