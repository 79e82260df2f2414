import assert from 'node:assert/strict';
import { readFile, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { stationConfigurationSchema } from '../../src/providers/stations/configuration';
import { createStationProvider } from '../../src/providers/stations/create-station-provider';
import { readSnapshot, writeSnapshot } from '../../src/providers/stations/refresh/snapshot-file';
import { startUpstream } from '../support/start-upstream';
import { waitUntil } from '../support/wait-until';
import {
  createCacheDirectory,
  createSpanishFile,
  createSpanishRow,
  createStation,
  MADRID,
  SEARCH_CONTEXT,
} from './fixtures';

const NOW = Date.parse('2026-07-15T12:00:00Z');
const VALID_FILE = createSpanishFile([createSpanishRow(), createSpanishRow({ IDEESS: '2', Latitud: '' })]);

async function writeCachedSnapshot(directory, ageMinutes) {
  const path = join(directory, 'spain.jsonl');
  const downloadedAt = Date.now() - ageMinutes * 60_000;
  await writeSnapshot(path, {
    downloadedAt,
    skippedRowCount: 0,
    stations: [createStation({ id: 'spain:cached' })],
  });
  return path;
}

async function startProvider(context, { handleRequest, cacheAgeMinutes = undefined, environment = {} }) {
  const publisher = await startUpstream(context, handleRequest);
  const directory = await createCacheDirectory(context);
  if (cacheAgeMinutes !== undefined) await writeCachedSnapshot(directory, cacheAgeMinutes);

  const warnings = [];
  const configuration = stationConfigurationSchema.parse({
    STATION_FEEDS: 'spain',
    STATION_FEED_MIRROR_URL: publisher.url,
    STATION_CACHE_DIRECTORY: directory,
    ...environment,
  });
  const provider = await createStationProvider(configuration);
  const initialRefresh = provider.startRefreshing((message) => warnings.push(message));
  context.after(() => provider.close());
  return { provider, initialRefresh, directory, warnings, requests: publisher.requests };
}

async function findStationIds(provider) {
  const { stations } = await provider.findStations({ ...MADRID, radiusKm: 10 }, SEARCH_CONTEXT);
  return stations.map(({ id }) => id);
}

const sendValidFile = (_request, response) => response.end(VALID_FILE);
const neverRespond = () => {};

test('replaces an expired copy with a valid download', async (context) => {
  const { provider, initialRefresh } = await startProvider(context, {
    handleRequest: sendValidFile,
    cacheAgeMinutes: 31,
  });

  await initialRefresh;

  assert.deepEqual(await findStationIds(provider), ['spain:1']);
  assert.equal(provider.getFeedStatuses()[0].skippedRowCount, 1);
});

test('does not download while the cached copy is newer than the refresh interval', async (context) => {
  context.mock.method(Date, 'now', () => NOW);
  const { initialRefresh, requests } = await startProvider(context, {
    handleRequest: sendValidFile,
    cacheAgeMinutes: 29,
  });

  await initialRefresh;

  assert.equal(requests.length, 0);
});

test('downloads nothing unless STATION_FEEDS names a feed', async (context) => {
  const { provider, initialRefresh, requests } = await startProvider(context, {
    handleRequest: sendValidFile,
    environment: { STATION_FEEDS: undefined },
  });

  await initialRefresh;

  assert.deepEqual([requests, provider.getFeedStatuses()], [[], []]);
});

for (const [failure, handleRequest] of Object.entries({
  'status 500': (_request, response) => response.writeHead(500).end(),
  'an empty body': (_request, response) => response.end(),
  'a truncated body': (_request, response) => response.end(VALID_FILE.slice(0, 200)),
})) {
  test(`keeps the last valid copy and warns after ${failure}`, async (context) => {
    const { provider, initialRefresh, warnings } = await startProvider(context, {
      handleRequest,
      cacheAgeMinutes: 60,
    });

    await initialRefresh;

    assert.deepEqual(await findStationIds(provider), ['spain:cached']);
    assert.deepEqual(warnings, [`Station feed spain: ${provider.getFeedStatuses()[0].lastError}`]);
  });
}

test('serves the last download after a restart while the publisher hangs', async (context) => {
  const first = await startProvider(context, { handleRequest: sendValidFile });
  await first.initialRefresh;
  await first.provider.close();

  const environment = { STATION_CACHE_DIRECTORY: first.directory, STATION_REFRESH_MINUTES: '0.0001' };
  const second = await startProvider(context, { handleRequest: neverRespond, environment });

  assert.deepEqual(await findStationIds(second.provider), ['spain:1']);
});

test('retries in the background after a failure', async (context) => {
  const bodies = ['', VALID_FILE];
  const { provider } = await startProvider(context, {
    handleRequest: (_request, response) => bodies.length > 0 && response.end(bodies.shift()),
    environment: { STATION_REFRESH_MINUTES: '0.001' },
  });

  await waitUntil(context, () => provider.getFeedStatuses()[0].stationCount > 0);

  assert.deepEqual(await findStationIds(provider), ['spain:1']);
});

test('reports the age and the station count of a feed', async (context) => {
  context.mock.method(Date, 'now', () => NOW);
  const { provider } = await startProvider(context, { handleRequest: neverRespond, cacheAgeMinutes: 10 });

  const [{ name, ageSeconds, stationCount }] = provider.getFeedStatuses();

  assert.deepEqual([name, ageSeconds, stationCount], ['spain', 600, 1]);
});

test('names STATION_CACHE_DIRECTORY if it cannot be created', async (context) => {
  const filePath = await writeCachedSnapshot(await createCacheDirectory(context), 1);

  await assert.rejects(
    startProvider(context, {
      handleRequest: neverRespond,
      environment: { STATION_CACHE_DIRECTORY: filePath },
    }),
    /STATION_CACHE_DIRECTORY must be a writable directory/,
  );
});

test('ignores a truncated cache file', async (context) => {
  const path = await writeCachedSnapshot(await createCacheDirectory(context), 1);

  await truncate(path, 100);

  assert.equal(await readSnapshot(path), null);
});

test('ignores a cache file that is truncated at the end of a line', async (context) => {
  const path = await writeCachedSnapshot(await createCacheDirectory(context), 1);

  await truncate(path, (await readFile(path)).indexOf('\n'));

  assert.equal(await readSnapshot(path), null);
});
