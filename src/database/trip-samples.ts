import type { Database, Statement } from './database';
import { tripSamples } from './schema/recording';

export function insertTripSample(database: Database, sample: typeof tripSamples.$inferSelect): Statement {
  return database.insert(tripSamples).values(sample);
}

export function deleteTripSamples(database: Database): Statement {
  return database.delete(tripSamples);
}
