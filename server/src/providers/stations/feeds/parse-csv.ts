import { parse, type Options } from 'csv-parse/sync';

/** Rows may have any number of cells, so that one invalid row does not fail the file. */
export function parseCsvTable(content: Buffer, options: Options): { header: string[]; rows: string[][] } {
  const lenientOptions = { bom: true, relaxColumnCount: true, relaxQuotes: true, skipEmptyLines: true };
  const [header = [], ...rows] = parse(content, { ...lenientOptions, ...options });

  const lastRow = rows.at(-1);
  if (!lastRow) throw new Error('CSV file has no rows');
  if (lastRow.length < header.length) {
    throw new Error(`CSV file is truncated: its last row has ${lastRow.length} of ${header.length} cells`);
  }
  return { header, rows };
}

/** Returns one object per row, keyed by the header. */
export function parseCsvObjects(content: Buffer, options: Options = {}): Partial<Record<string, string>>[] {
  const { header, rows } = parseCsvTable(content, options);
  return rows.map((cells) => Object.fromEntries(header.map((column, index) => [column, cells[index]])));
}
