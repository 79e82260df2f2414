import { sql } from 'drizzle-orm';
import type { RecordingState } from '../domain/recording/advance-trip';
import type { Database, Statement } from './database';
import { recorderCheckpoints } from './schema/recording';

const CHECKPOINT_ROW_ID = 1;

export async function selectCheckpoint(database: Database): Promise<RecordingState | null> {
  const [checkpoint] = await database.select().from(recorderCheckpoints);
  return checkpoint?.state ?? null;
}

export function upsertCheckpoint(database: Database, state: RecordingState): Statement {
  return database
    .insert(recorderCheckpoints)
    .values({ id: CHECKPOINT_ROW_ID, state })
    .onConflictDoUpdate({ target: recorderCheckpoints.id, set: { state: sql`excluded.state` } });
}

export function deleteCheckpoint(database: Database): Statement {
  return database.delete(recorderCheckpoints);
}
