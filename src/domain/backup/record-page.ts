import { z } from 'zod';

/** Some rows of one table, with the names and values that SQLite holds. */
export interface RecordPage {
  table: string;
  columns: string[];
  rows: unknown[][];
}

export const ROWS_PER_PAGE = 500;

/** The values are checked against their columns when they are staged, after any migration. */
export const recordPageSchema: z.ZodType<RecordPage> = z
  .object({
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.custom<unknown[]>(Array.isArray)),
  })
  .refine(({ columns, rows }) => rows.every((row) => row.length === columns.length));

export function getPageEntryName(table: string, pageIndex: number): string {
  return `records/${table}-${pageIndex + 1}.json`;
}
