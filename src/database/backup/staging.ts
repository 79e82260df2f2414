/**
 * A backup reads from, and a restore writes to, a temporary copy of each backed-up table. Temporary tables
 * end with the process, so a kill leaves nothing to clean up.
 */
import { getTableName, sql, type SQL, type Table } from 'drizzle-orm';
import { ROWS_PER_PAGE, type RecordPage } from '../../domain/backup/record-page';
import type { Database, Statement } from '../database';
import { expenses } from '../schema/expenses';
import { BACKED_UP_TABLES, getBackedUpColumns, getStagingTable, joinBackedUpColumns } from './tables';
import { validatePage } from './validate-page';

export function dropStagingTables(database: Database): Statement[] {
  return BACKED_UP_TABLES.map((table) => database.run(sql`drop table if exists ${getStagingTable(table)}`));
}

function createStagingTables(database: Database, rowCondition: SQL): Statement[] {
  return [
    ...dropStagingTables(database),
    ...BACKED_UP_TABLES.map((table) =>
      database.run(sql`
        create table ${getStagingTable(table)} as
        select ${joinBackedUpColumns(table)} from ${table} where ${rowCondition} order by rowid`),
    ),
    database.run(sql`create index temp.staged_expenses_by_photo on staged_expenses (photo_path)`),
  ];
}

export function stageCurrentRecords(database: Database): Statement[] {
  return createStagingTables(database, sql`true`);
}

export function createEmptyStagingTables(database: Database): Statement[] {
  return createStagingTables(database, sql`false`);
}

/** Throws `BackupError` for an invalid page. The rows are bound as one JSON text, not one parameter a value. */
export function insertStagedPage(database: Database, page: RecordPage): Statement {
  const table = validatePage(page);
  const values = getBackedUpColumns(table).map(({ name }) => `fields ->> ${page.columns.indexOf(name)}`);
  // Without `materialized`, SQLite would convert each row again for every column.
  return database.run(sql`
    with page as materialized (select jsonb(value) as fields from json_each(${JSON.stringify(page.rows)}))
    insert into ${getStagingTable(table)} select ${sql.raw(values.join(', '))} from page`);
}

export async function countStagedRows(database: Database, table: Table): Promise<number> {
  const [row] = await database.values<[number]>(sql`select count(*) from ${getStagingTable(table)}`);
  return row?.[0] ?? 0;
}

/** The rowids of a staging table count up from 1 with no gaps. */
export async function selectStagedPage(
  database: Database,
  table: Table,
  pageIndex: number,
): Promise<RecordPage> {
  const rows = await database.values(sql`
    select * from ${getStagingTable(table)}
    where rowid > ${pageIndex * ROWS_PER_PAGE} order by rowid limit ${ROWS_PER_PAGE}`);
  return { table: getTableName(table), columns: getBackedUpColumns(table).map(({ name }) => name), rows };
}

export async function selectStagedPhotoPaths(database: Database): Promise<string[]> {
  const rows = await database.values<[string]>(
    sql`select distinct photo_path from ${getStagingTable(expenses)} where photo_path is not null`,
  );
  return rows.flat();
}

export function updateStagedPhotoPath(
  database: Database,
  oldPath: string,
  newPath: string | null,
): Statement {
  return database.run(
    sql`update ${getStagingTable(expenses)} set photo_path = ${newPath} where photo_path = ${oldPath}`,
  );
}
