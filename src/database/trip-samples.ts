import { gt, sql } from 'drizzle-orm';
import type { ObdSample } from '../domain/obd/sample';
import type { Database, Statement } from './database';
import { tripSamples } from './schema/recording';

/** Oldest first. */
export async function selectTripSamplesAfter(database: Database, recordedAt: number): Promise<ObdSample[]> {
  return database
    .select()
    .from(tripSamples)
    .where(gt(tripSamples.recordedAt, recordedAt))
    .orderBy(tripSamples.recordedAt);
}

/** Returns a function that commits one sample. It runs every second, so its statement is built once. */
export function prepareTripSampleInsert(database: Database) {
  const statement = database
    .insert(tripSamples)
    .values({
      recordedAt: sql.placeholder('recordedAt'),
      rpm: sql.placeholder('rpm'),
      speedKmh: sql.placeholder('speedKmh'),
      fuelRateLph: sql.placeholder('fuelRateLph'),
      fuelRateGramsPerSecond: sql.placeholder('fuelRateGramsPerSecond'),
      airflowGramsPerSecond: sql.placeholder('airflowGramsPerSecond'),
      absoluteLoadPercent: sql.placeholder('absoluteLoadPercent'),
      odometerKm: sql.placeholder('odometerKm'),
    })
    .prepare();
  return (sample: ObdSample) => statement.run({ ...sample });
}

export function deleteTripSamples(database: Database): Statement {
  return database.delete(tripSamples);
}
