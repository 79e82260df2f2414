import type { SqliteConnection } from '../ports/sqlite';
import { runTransaction } from './transaction';

/** The SQL statements of each migration, oldest first. `user_version` counts the applied ones. */
type Migrations = readonly (readonly string[])[];

/** Applies all pending migrations in one transaction, so that a failure leaves the database as it was. */
export async function migrateDatabase(connection: SqliteConnection, migrations: Migrations): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  if (version === migrations.length) return;

  // With foreign keys on, a migration that rebuilds a table would delete the rows that refer to it.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await runTransaction(connection, async () => {
    for (const statement of migrations.slice(version).flat()) await connection.execute(statement);
    const violations = await connection.execute('PRAGMA foreign_key_check');
    if (violations.length > 0) {
      throw new Error(`Migration from user_version ${version} violates ${violations.length} foreign keys`);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
