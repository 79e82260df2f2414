import type { BatchItem } from 'drizzle-orm/batch';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSerialQueue } from '../domain/serial-queue';
import type { OpenSqlite, SqliteConnection, SqlValue } from '../ports/sqlite';
import { migrateDatabase } from './migrate';
import migrations from './migrations/bundle.json';
import { runTransaction } from './transaction';

/** `transaction` is omitted: other callers' statements would run inside it. Use `runBatch`. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

/** A built statement that has not run. Awaiting it runs it, so async functions return statements in an array. */
export type Statement = BatchItem<'sqlite'>;

/** The row count of one page of a list. */
export const PAGE_SIZE = 50;

interface Query {
  sql: string;
  params: SqlValue[];
}

async function openMigratedConnection(openSqlite: OpenSqlite): Promise<SqliteConnection> {
  const connection = await openSqlite();
  await connection.execute('PRAGMA journal_mode = WAL');
  await migrateDatabase(connection, migrations);
  await connection.execute('PRAGMA foreign_keys = ON');
  return connection;
}

async function executeQueries(connection: SqliteConnection, queries: Query[]) {
  const results = [];
  for (const { sql, params } of queries) results.push({ rows: await connection.execute(sql, params) });
  return results;
}

/** The first query opens and migrates the database. If that fails, the next query tries again. */
export function createDatabase(openSqlite: OpenSqlite): Database {
  const enqueueOperation = createSerialQueue();
  let openConnection: SqliteConnection | undefined;

  function withConnection<Result>(operation: (connection: SqliteConnection) => Promise<Result>) {
    return enqueueOperation(async () => {
      openConnection ??= await openMigratedConnection(openSqlite);
      return operation(openConnection);
    });
  }

  return drizzle(
    async (sql, params: SqlValue[], method) => {
      if (method === 'get') throw new TypeError('method "get" is not supported; use limit(1)');
      return { rows: await withConnection((connection) => connection.execute(sql, params)) };
    },
    (queries: Query[]) =>
      withConnection((connection) => runTransaction(connection, () => executeQueries(connection, queries))),
    { casing: 'snake_case' },
  );
}

/** Runs `statements` in one transaction. */
export async function runBatch(database: Database, statements: readonly Statement[]): Promise<void> {
  const [first, ...rest] = statements;
  if (first) await database.batch([first, ...rest]);
}
