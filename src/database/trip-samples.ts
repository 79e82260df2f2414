import { sql } from 'drizzle-orm';
import type { Database, Statement } from './database';
import { tripSamples } from './schema/recording';

export type TripSample = typeof tripSamples.$inferSelect;

/** Plain SQL, because this runs every second and the query builder costs more than the statement. */
export function insertTripSample(database: Database, sample: TripSample): Statement {
  return database.run(
    sql`insert into trip_samples (recorded_at, rpm, speed_kmh, fuel_rate_lph)
      values (${sample.recordedAt}, ${sample.rpm}, ${sample.speedKmh}, ${sample.fuelRateLph})`,
  );
}

export function deleteTripSamples(database: Database): Statement {
  return database.delete(tripSamples);
}
