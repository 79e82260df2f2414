import { getTableName, type Column, type Table } from 'drizzle-orm';
import { z } from 'zod';
import { BackupError } from '../../domain/backup/backup-error';
import type { RecordPage } from '../../domain/backup/record-page';
import { BACKED_UP_TABLES, getBackedUpColumns } from './tables';

type ValuePredicate = (value: unknown) => boolean;

const CURRENCY_CODE = /^[A-Z]{3}$/i;

function createPatternPredicate(pattern: RegExp): ValuePredicate {
  return (value) => typeof value === 'string' && pattern.test(value);
}

/** Plain predicates, because a large backup holds millions of values. */
function createValuePredicate(column: Column): ValuePredicate {
  const enumValues: readonly unknown[] | undefined = column.enumValues;
  if (enumValues) return (value) => enumValues.includes(value);
  if (column.dataType === 'boolean') return (value) => value === 0 || value === 1;
  // SQLite keeps a fraction in an integer column, such as the time of an iOS location fix.
  if (column.getSQLType() !== 'text') return Number.isFinite;
  // Intl throws on a malformed date or currency, which would break every screen that shows the row.
  if (/date$/i.test(column.name)) return createPatternPredicate(z.regexes.date);
  if (/currency$/i.test(column.name)) return createPatternPredicate(CURRENCY_CODE);
  return (value) => typeof value === 'string';
}

/** Checks each value against its column, which SQLite does not, and returns the page's table. */
export function validatePage(page: RecordPage): Table {
  const table = BACKED_UP_TABLES.find((candidate) => getTableName(candidate) === page.table);
  if (!table) throw new BackupError('damaged-file', `Table ${page.table} is not backed up`);

  for (const { name, column } of getBackedUpColumns(table)) {
    const index = page.columns.indexOf(name);
    const isValidValue = createValuePredicate(column);
    if (!page.rows.every((row) => (row[index] === null ? !column.notNull : isValidValue(row[index])))) {
      throw new BackupError('damaged-file', `Column ${page.table}.${name} has a missing or invalid value`);
    }
  }
  return table;
}
