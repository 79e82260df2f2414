import { and, count, eq, gte, sql } from 'drizzle-orm';
import type { CalendarDate } from '../domain/calendar-date';
import type { DailyTripSums, TripSums } from '../domain/trips/trip-totals';
import type { Database } from './database';
import { sumDecimalColumn } from './decimal';
import { isConfirmedTrip, trips } from './schema/trips';

const SUM_COLUMNS = {
  currency: trips.currency,
  tripCount: count(),
  adapterTripCount: sql<number>`sum(${trips.fuelMethod} <> 'rated')`,
  distanceKm: sumDecimalColumn(trips.distanceKm),
  fuelL: sumDecimalColumn(trips.fuelL),
  co2Kg: sumDecimalColumn(trips.co2Kg),
  cost: sumDecimalColumn(trips.cost),
  baselineCost: sumDecimalColumn(trips.baselineCost),
};

/** One row per currency, over all time. */
export async function selectTripSums(database: Database, vehicleId: string): Promise<TripSums[]> {
  return database
    .select(SUM_COLUMNS)
    .from(trips)
    .where(and(eq(trips.vehicleId, vehicleId), isConfirmedTrip))
    .groupBy(trips.currency);
}

/** One row per date and currency. */
export async function selectDailyTripSums(
  database: Database,
  vehicleId: string,
  startDate: CalendarDate,
): Promise<DailyTripSums[]> {
  return database
    .select({ ...SUM_COLUMNS, date: trips.date })
    .from(trips)
    .where(and(eq(trips.vehicleId, vehicleId), isConfirmedTrip, gte(trips.date, startDate)))
    .groupBy(trips.date, trips.currency);
}
