import { parse, type Options } from 'csv-parse/sync';

const LENIENT_OPTIONS: Options = {
  bom: true,
  recordDelimiter: ['\r\n', '\n', '\r'],
  relaxColumnCount: true,
  relaxQuotes: true,
  skipEmptyLines: true,
};

/** Rows may have any number of cells, so that one invalid row does not fail the file. */
export function parseCsvTable(content: Buffer, options: Options): { header: string[]; rows: string[][] } {
  const [header = [], ...rows] = parse(content, { ...LENIENT_OPTIONS, ...options });

  const lastRow = rows.at(-1);
  if (!lastRow) throw new Error('CSV file has no rows');
  if (lastRow.length < header.length) {
    throw new Error(`CSV file is truncated: its last row has ${lastRow.length} of ${header.length} cells`);
  }
  return { header, rows };
}

/** Returns one object per row, keyed by the header. */
export function parseCsvObjects(
  content: Buffer,
  requiredColumns: string[],
  options: Options = {},
): Partial<Record<string, string>>[] {
  const { header, rows } = parseCsvTable(content, options);
  const missingColumn = requiredColumns.find((column) => !header.includes(column));
  if (missingColumn) {
    throw new Error(`CSV header has no column "${missingColumn}": expected the publisher's layout in UTF-8`);
  }
  return rows.map((cells) => Object.fromEntries(header.map((column, index) => [column, cells[index]])));
}
