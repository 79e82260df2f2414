import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parse as parseCsv } from 'papaparse';
import { z } from 'zod';

const driveSchema = z.object({
  file: z.string(),
  fuelType: z.enum(['petrol', 'diesel']),
  displacementL: z.number().positive().nullish(),
});

/** An empty cell or a missing column is a signal that the car or the phone did not give. */
const signalSchema = z.number().nullable().default(null);

const rowSchema = z.object({
  timeSeconds: z.number(),
  latitude: signalSchema,
  longitude: signalSchema,
  accuracyMeters: signalSchema,
  gpsSpeedKmh: signalSchema,
  rpm: signalSchema,
  speedKmh: signalSchema,
  mafGramsPerSecond: signalSchema,
  fuelRateLph: signalSchema,
  absoluteLoadPercent: signalSchema,
});

export type DriveRow = z.infer<typeof rowSchema>;
export type Drive = z.infer<typeof driveSchema> & { rows: DriveRow[] };

function parseRecords<Parsed>(schema: z.ZodType<Parsed>, records: unknown, path: string): Parsed[] {
  const result = z
    .array(schema)
    .min(1, 'Expected at least one record')
    .safeParse(records, { reportInput: true });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 1);
  throw new Error(
    `${path} has the invalid value ${JSON.stringify(issues[0]?.input)}:\n${z.prettifyError({ issues })}`,
  );
}

function normalizeHeader(header: string): string {
  const lowerCaseHeader = header.trim().toLowerCase();
  return Object.keys(rowSchema.shape).find((column) => column.toLowerCase() === lowerCaseHeader) ?? header;
}

function readRows(path: string): DriveRow[] {
  const { data } = parseCsv(readFileSync(path, 'utf8').replace(/\r\n?/g, '\n'), {
    header: true,
    transformHeader: normalizeHeader,
    transform: (cell) => cell.trim(),
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
  });
  return parseRecords(rowSchema, data, path);
}

/** Reads a `drives.json` and the CSV files that it names, relative to its own directory. */
export function readDrives(indexPath: string): Drive[] {
  const index: unknown = JSON.parse(new TextDecoder().decode(readFileSync(indexPath)));
  return parseRecords(driveSchema, index, indexPath).map((drive) => ({
    ...drive,
    rows: readRows(resolve(dirname(indexPath), drive.file)),
  }));
}
