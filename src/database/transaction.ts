import type { SqliteConnection } from '../ports/sqlite';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then fails too.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
