import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stationsResponseSchema } from '../../../contract/stations';
import { stationConfigurationSchema } from '../../src/providers/stations/configuration';
import { createStationProvider } from '../../src/providers/stations/create-station-provider';
import { buildTestServer } from '../support/build-test-server';
import { startJsonUpstream } from '../support/start-upstream';

async function requestStations(context, query, providers = {}) {
  const server = await buildTestServer(context, { providers });
  return server.inject(`/stations?${query}`);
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

for (const [query, parameterName] of [
  ['lng=1', 'lat'],
  ['lat=&lng=1', 'lat'],
  ['lat=91&lng=1', 'lat'],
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
  const configuration = stationConfigurationSchema.parse({
    HERE_FUEL_URL: upstream.url,
    HERE_FUEL_API_KEY: 'secret-key',
  });
  const stations = await createStationProvider(configuration, () => {});

  const response = await requestStations(context, 'lat=39.3&lng=-76.6', { stations });

  assert.equal(response.statusCode, 502);
  assert.deepEqual(response.json(), {
    code: 'upstream_failure',
    message: 'HERE Fuel Prices responded with status 403',
  });
});
