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

function parseRecords<Record>(schema: z.ZodType<Record>, records: unknown, path: string): Record[] {
  const result = z.array(schema).safeParse(records);
  if (result.success) return result.data;
  throw new Error(`${path} is invalid:\n${z.prettifyError({ issues: result.error.issues.slice(0, 1) })}`);
}

function readRows(path: string): DriveRow[] {
  const { data } = parseCsv(readFileSync(path, 'utf8'), {
    header: true,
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
