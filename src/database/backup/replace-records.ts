import { sql, type Table } from 'drizzle-orm';
import type { Database, Statement } from '../database';
import { expenses } from '../schema/expenses';
import { pendingPhotos } from '../schema/pending-photos';
import { BACKED_UP_TABLES, DEVICE_LOCAL_TABLES, getStagingTable, joinBackedUpColumns } from './tables';

/** Referencing tables come first, so that no foreign key action has rows to update. */
const TABLES_IN_DELETION_ORDER = [...BACKED_UP_TABLES, ...DEVICE_LOCAL_TABLES].reverse();

function deleteRows(database: Database, tables: readonly Table[]): Statement[] {
  return tables.map((table) => database.run(sql`delete from ${table}`));
}

/** Replaces every record with the staged ones. The replaced expenses' photos are left pending. */
export function activateStagedRecords(database: Database): Statement[] {
  const referencedPhotoPaths = sql`select photo_path from ${expenses} where photo_path is not null`;
  const replacedTables = TABLES_IN_DELETION_ORDER.filter((table) => table !== pendingPhotos);
  return [
    database.run(sql`insert or ignore into ${pendingPhotos} ${referencedPhotoPaths}`),
    ...deleteRows(database, replacedTables),
    ...BACKED_UP_TABLES.map((table) =>
      database.run(
        sql`insert into ${table} (${joinBackedUpColumns(table)}) select * from ${getStagingTable(table)}`,
      ),
    ),
    database.run(sql`delete from ${pendingPhotos} where photo_path in (${referencedPhotoPaths})`),
  ];
}

export function deleteAllRecords(database: Database): Statement[] {
  return deleteRows(database, TABLES_IN_DELETION_ORDER);
}

/** Deleted rows stay readable in free pages and in the write-ahead log until this removes both. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.run(sql`vacuum`);
  await database.run(sql`pragma wal_checkpoint(truncate)`);
}
