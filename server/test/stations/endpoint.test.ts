import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stationsQuerySchema, stationsResponseSchema } from '../../../contract/stations';
import { stationConfigurationSchema } from '../../src/providers/stations/configuration';
import { createStationProvider } from '../../src/providers/stations/create-station-provider';
import { buildTestServer } from '../support/build-test-server';
import { startJsonUpstream, startUpstream } from '../support/start-upstream';

async function requestStations(context, query, serverOptions = {}) {
  const server = await buildTestServer(context, serverOptions);
  return server.inject(`/stations?${query}`);
}

async function requestHereStations(context, upstream, environment = {}) {
  const stations = await createStationProvider(
    stationConfigurationSchema.parse({ HERE_FUEL_URL: upstream.url, HERE_FUEL_API_KEY: 'secret-key' }),
  );
  return requestStations(context, 'lat=39.3&lng=-76.6', { providers: { stations }, environment });
}

test('responds in the form of the contract', async (context) => {
  const body = (await requestStations(context, 'lat=42.5&lng=1.52')).json();

  assert.deepEqual(stationsResponseSchema.parse(body), body);
});

for (const [radiusParameter, expectedCount] of [
  ['', 5],
  ['&radiusKm=2.5', 2],
]) {
  test(`returns ${expectedCount} fixed stations for the radius parameter "${radiusParameter}"`, async (context) => {
    const response = await requestStations(context, `lat=42.5&lng=1.52${radiusParameter}`);

    assert.equal(response.json().stations.length, expectedCount);
  });
}

test('filters prices by grade and keeps every station', async (context) => {
  const response = await requestStations(context, 'lat=42.5&lng=1.52&grade=premium');

  const grades = response.json().stations.map(({ prices }) => prices.map(({ grade }) => grade));
  assert.deepEqual(grades, [['premium'], [], ['premium'], [], []]);
});

test('reads decimal commas, spaces and capitals in the query', () => {
  const query = stationsQuerySchema.parse({ lat: '42,5', lng: ' -1,52', radiusKm: '2,5', grade: 'Diesel ' });

  assert.deepEqual(query, { lat: 42.5, lng: -1.52, radiusKm: 2.5, grade: 'diesel' });
});

for (const [query, parameterName] of [
  ['lng=1', 'lat'],
  ['lat=&lng=1', 'lat'],
  ['lat=91&lng=1', 'lat'],
  ['lat=0x10&lng=1', 'lat'],
  ['lat=1&lng=east', 'lng'],
  ['lat=1&lng=1&radiusKm=0', 'radiusKm'],
  ['lat=1&lng=1&radiusKm=50.1', 'radiusKm'],
  ['lat=1&lng=1&grade=lpg', 'grade'],
]) {
  test(`rejects ${query} and names ${parameterName}`, async (context) => {
    const response = await requestStations(context, query);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, new RegExp(parameterName));
  });
}

test('responds with 502 and without the key when HERE refuses the key', async (context) => {
  const upstream = await startJsonUpstream(context, { error_description: 'secret-key is not entitled' }, 403);

  const response = await requestHereStations(context, upstream);

  assert.equal(response.statusCode, 502);
  assert.deepEqual(response.json(), {
    code: 'upstream_failure',
    message: 'HERE Fuel Prices responded with status 403',
  });
});

test('responds with 504 when HERE exceeds UPSTREAM_TIMEOUT_MS', async (context) => {
  const upstream = await startUpstream(context, () => {});
  const createTimeout = context.mock.method(AbortSignal, 'timeout');

  const response = await requestHereStations(context, upstream, { UPSTREAM_TIMEOUT_MS: '20' });

  assert.equal(response.statusCode, 504);
  assert.deepEqual(createTimeout.mock.calls[0].arguments, [20]);
});
