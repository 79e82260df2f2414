import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { startLoopbackServer } from '../loopback-server';
import { createUkApiHandler, readUkExport } from './uk-api';

const FRANCE_BRANDS_FILE = 'france-brands.csv.gz';
const UK_FILE = 'uk-stations.csv.gz';

/** Keyed by the last segment of the publisher's URL. */
const SAVED_FILES = new Map([
  ['csv', 'france-prices.csv.gz'],
  ['fcab3bd4-6c6d-4b73-95d2-cfd5e04ee651', FRANCE_BRANDS_FILE],
  ['EstacionesTerrestres', 'spain.json.gz'],
  ['anagrafica_impianti_attivi.csv', 'italy-stations.csv.gz'],
  ['prezzo_alle_8.csv', 'italy-prices.csv.gz'],
]);

/**
 * Serves the saved feeds in `directory` on loopback, in their publishers' formats. `environment` points the
 * production loaders at it.
 */
export async function startSavedFeedServer(directory: string) {
  const missingFiles = [...SAVED_FILES.values(), UK_FILE].filter(
    (name) => !existsSync(join(directory, name)),
  );
  if (missingFiles.length > 0) {
    throw new Error(`STATION_FEED_DIRECTORY must contain ${missingFiles.join(', ')}, received ${directory}`);
  }

  let ukRecords: ReturnType<typeof readUkExport> | undefined;
  const handleUkRequest = createUkApiHandler(() => (ukRecords ??= readUkExport(join(directory, UK_FILE))));

  const { url, close } = await startLoopbackServer(async (request, response) => {
    const fileName = SAVED_FILES.get(basename(request.url.pathname));
    if (!fileName) return handleUkRequest(request, response);

    const gzipped = await readFile(join(directory, fileName));
    return fileName === FRANCE_BRANDS_FILE
      ? response.end(await compressBzip2(gunzipSync(gzipped)))
      : response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipped);
  });

  const environment = {
    STATION_FEEDS: 'france,spain,italy,uk',
    STATION_FEED_MIRROR_URL: url,
    UK_FUEL_FINDER_CLIENT_ID: 'loopback',
    UK_FUEL_FINDER_CLIENT_SECRET: 'loopback',
    UK_FUEL_FINDER_REQUESTS_PER_MINUTE: '60000',
  };
  return { environment, close };
}

/** Node has no bzip2 encoder. Without the `bzip2` program, French stations have prices but no names. */
async function compressBzip2(content: Buffer): Promise<Buffer> {
  const execution = promisify(execFile)('bzip2', { encoding: 'buffer', maxBuffer: Infinity });
  execution.child.stdin?.end(content);
  return (await execution).stdout;
}
