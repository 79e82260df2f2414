import { sql, type Table } from 'drizzle-orm';
import type { Database, Statement } from '../database';
import { expenses } from '../schema/expenses';
import { feedback } from '../schema/feedback';
import { pendingPhotos } from '../schema/pending-photos';
import { BACKED_UP_TABLES, DEVICE_LOCAL_TABLES, getStagingTable, joinBackedUpColumns } from './tables';

/** Referencing tables come first, so that no foreign key action has rows to update. */
const TABLES_IN_DELETION_ORDER = [...BACKED_UP_TABLES, ...DEVICE_LOCAL_TABLES].reverse();

const REFERENCED_PHOTO_PATHS = sql`select photo_path from ${expenses} where photo_path is not null`;

/** Leaves the expenses' photos pending, so that start-up deletes any file that the caller could not. */
export function deleteAllRecords(database: Database, keptTables: readonly Table[] = []): Statement[] {
  const tables = TABLES_IN_DELETION_ORDER.filter(
    (table) => table !== pendingPhotos && !keptTables.includes(table),
  );
  return [
    database.run(sql`insert or ignore into ${pendingPhotos} ${REFERENCED_PHOTO_PATHS}`),
    ...tables.map((table) => database.run(sql`delete from ${table}`)),
  ];
}

/**
 * Replaces the records with the staged ones. Feedback is merged instead, so that each item is sent once: this
 * phone keeps its own, and an item that was unsent in the backup may have been sent since.
 */
export function activateStagedRecords(database: Database): Statement[] {
  return [
    ...deleteAllRecords(database, [feedback]),
    database.run(sql`
      delete from ${getStagingTable(feedback)} where status <> 'sent' or id in (select id from ${feedback})`),
    ...BACKED_UP_TABLES.map((table) =>
      database.run(
        sql`insert into ${table} (${joinBackedUpColumns(table)}) select * from ${getStagingTable(table)}`,
      ),
    ),
    database.run(sql`delete from ${pendingPhotos} where photo_path in (${REFERENCED_PHOTO_PATHS})`),
  ];
}

export function deleteAllPendingPhotos(database: Database): Statement {
  return database.delete(pendingPhotos);
}

/** Deleted rows stay readable in free pages and in the write-ahead log until this removes both. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.run(sql`vacuum`);
  await database.run(sql`pragma wal_checkpoint(truncate)`);
}
