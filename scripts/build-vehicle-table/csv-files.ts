import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { parse } from 'papaparse';

/** Cells by lower-cased header. */
export type CsvRecord = Partial<Record<string, string>>;

/** Without `stream`, some Node versions decode as Latin-1, which turns dashes and quotes into control codes. */
function decodeWindows1252(bytes: Uint8Array): string {
  return new TextDecoder('windows-1252').decode(bytes, { stream: true });
}

/** Returns the text of each Windows-1252 CSV file in `directory`, zipped or not, in order of file name. */
export function readCsvFiles(directory: string): string[] {
  return readdirSync(directory)
    .sort()
    .flatMap((fileName) => {
      const bytes = readFileSync(join(directory, fileName));
      return Object.entries(fileName.endsWith('.zip') ? unzipSync(bytes) : { [fileName]: bytes });
    })
    .filter(([fileName]) => fileName.endsWith('.csv'))
    .map(([, bytes]) => decodeWindows1252(bytes));
}

/** Throws if one of `requiredColumns` is missing, which would otherwise read as empty cells. */
export function parseCsv(text: string, requiredColumns: string[]): CsvRecord[] {
  const { data, meta } = parse<CsvRecord>(text, {
    delimiter: ',',
    header: true,
    transformHeader: (header, index) => header.trim().toLowerCase() || `unnamed ${index}`,
    transform: (cell) => cell.trim(),
  });
  const missingColumns = requiredColumns.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`The first line must be a comma-separated header with: ${missingColumns.join(', ')}`);
  }
  return data;
}
