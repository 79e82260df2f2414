import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordingState } from '../../domain/recording/advance-trip';

/** At most one row. A change to the shape of `RecordingState` needs a migration of that row. */
export const recorderCheckpoints = sqliteTable('recorder_checkpoints', {
  id: integer().primaryKey(),
  state: text({ mode: 'json' }).$type<RecordingState>().notNull(),
});

/** The samples of the one live trip, deleted when it finishes. Null is a signal that the car did not give. */
export const tripSamples = sqliteTable('trip_samples', {
  recordedAt: integer().notNull(),
  rpm: real(),
  speedKmh: integer(),
  fuelRateLph: real(),
  fuelRateGramsPerSecond: real(),
  airflowGramsPerSecond: real(),
  absoluteLoadPercent: real(),
  odometerKm: real(),
});
