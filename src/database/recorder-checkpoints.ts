import { sql } from 'drizzle-orm';
import type { RecordingState } from '../domain/recording/advance-trip';
import type { Database, Statement } from './database';
import { recorderCheckpoints } from './schema/recording';

export async function selectCheckpoint(database: Database): Promise<RecordingState | null> {
  const [checkpoint] = await database.select().from(recorderCheckpoints);
  return checkpoint?.state ?? null;
}

/** Plain SQL, because this can run every second and the query builder costs more than the statement. */
export function upsertCheckpoint(database: Database, state: RecordingState): Statement {
  return database.run(
    sql`replace into recorder_checkpoints (id, state) values (1, ${JSON.stringify(state)})`,
  );
}

export function deleteCheckpoint(database: Database): Statement {
  return database.delete(recorderCheckpoints);
}
