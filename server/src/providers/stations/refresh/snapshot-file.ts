import { createReadStream } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { stationSchema, type Station } from '../../../../../contract/stations';
import type { StationConfiguration } from '../configuration';
import type { StationFeed } from '../feeds/feed';

/** The last valid download of a feed. */
export interface FeedSnapshot {
  /** Epoch ms. */
  downloadedAt: number;
  skippedRowCount: number;
  stations: Station[];
}

const headerSchema = z.object({ downloadedAt: z.int(), skippedRowCount: z.int(), stationCount: z.int() });

export function getSnapshotPath(feed: StationFeed, configuration: StationConfiguration): string {
  const sourceName = feed.territoryCodes
    ? feed.name
    : basename(configuration.STATION_OSM_EXTRACT ?? feed.name);
  return join(configuration.STATION_CACHE_DIRECTORY, `${sourceName}.jsonl`);
}

/** Writes a header line and one line per station, and replaces `path` atomically. */
export async function writeSnapshot(path: string, { stations, ...header }: FeedSnapshot): Promise<void> {
  const lines = [{ ...header, stationCount: stations.length }, ...stations].map((value) =>
    JSON.stringify(value),
  );
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, lines.join('\n'), { flush: true });
  await rename(temporaryPath, path);
}

/** Reads line by line, so that requests are served meanwhile. Returns null if the file is missing or corrupt. */
export async function readSnapshot(path: string): Promise<FeedSnapshot | null> {
  const input = createReadStream(path);
  try {
    let header: z.infer<typeof headerSchema> | undefined;
    const stations: Station[] = [];
    for await (const line of createInterface({ input })) {
      if (header) stations.push(stationSchema.parse(JSON.parse(line)));
      else header = headerSchema.parse(JSON.parse(line));
    }
    if (header?.stationCount !== stations.length) return null;
    return { downloadedAt: header.downloadedAt, skippedRowCount: header.skippedRowCount, stations };
  } catch {
    return null;
  } finally {
    input.destroy();
  }
}
