import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { integer, record, sample } from 'fast-check';
import { createDevStationProvider } from '../../dev/stations/create-dev-station-provider';
import { buildTestServer } from '../../server/test/support/build-test-server';
import { resolveRealDataPath } from './real-data-path';
import { readSavedStations } from './saved-stations';

const POINT_COUNT_PER_COUNTRY = 200;
const ANDORRA_LA_VELLA = { lat: 42.5069, lng: 1.5212 };

const savedStations = readSavedStations();
let provider;

before(async () => {
  provider = await createDevStationProvider({
    STATION_FEED_DIRECTORY: resolveRealDataPath('station-feeds'),
    OSM_EXTRACT: resolveRealDataPath('osm/andorra.osm.pbf'),
  });
});

after(() => provider.close());

async function createStationsClient(context) {
  const server = await buildTestServer(context, {
    providers: { stations: { ...provider, close: async () => {} } },
    environment: { RATE_LIMIT_PER_MINUTE: '10000' },
  });
  return async ({ lat, lng }) => (await server.inject(`/stations?lat=${lat}&lng=${lng}`)).json();
}

/** By the spherical law of cosines. */
function measureKm(from, to) {
  const [fromLat, toLat, lngDelta] = [from.lat, to.lat, to.lng - from.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return 6371 * Math.acos(Math.min(1, cosine));
}

function assertEqualsBruteForce(stations, point) {
  const candidates = savedStations.filter(
    (saved) => Math.abs(saved.lat - point.lat) < 0.1 && measureKm(point, saved) <= 10,
  );
  const expectedLines = candidates.map(({ id, currency, prices }) => {
    const offers = Object.entries(prices).filter(([, price]) => price > 0);
    return [id, ...offers.map(([grade, price]) => `${grade} ${price} ${currency}`)].join();
  });

  const lines = stations.map(({ id, prices }) =>
    [id, ...prices.map(({ grade, price, currency }) => `${grade} ${Number(price)} ${currency}`)].join(),
  );
  assert.deepEqual(lines.sort(), expectedLines.sort());
}

/** Seeded points within 0.1° of a random station of the country. */
function samplePoints(country) {
  const stations = savedStations.filter(({ id }) => id.startsWith(country));
  const offset = integer({ min: -1000, max: 1000 }).map((steps) => steps / 10_000);
  const arbitrary = record({
    index: integer({ min: 0, max: stations.length - 1 }),
    latOffset: offset,
    lngOffset: offset,
  });
  return sample(arbitrary, { seed: 1, numRuns: POINT_COUNT_PER_COUNTRY, unbiased: true }).map(
    ({ index, latOffset, lngOffset }) => ({
      lat: stations[index].lat + latOffset,
      lng: stations[index].lng + lngOffset,
    }),
  );
}

function getSourceNames(stations) {
  return [...new Set(stations.map(({ id }) => id.split(':')[0]))];
}

for (const country of ['france', 'spain', 'italy', 'uk']) {
  test(`stations and prices in ${country} equal a brute-force search of the saved feed`, async (context) => {
    const fetchStations = await createStationsClient(context);

    for (const point of samplePoints(country))
      assertEqualsBruteForce((await fetchStations(point)).stations, point);
  });
}

test('a search in Menton returns the French and the Italian stations', async (context) => {
  const menton = { lat: 43.78, lng: 7.52 };
  const fetchStations = await createStationsClient(context);

  const { stations } = await fetchStations(menton);

  assert.deepEqual(getSourceNames(stations), ['france', 'italy']);
  assertEqualsBruteForce(stations, menton);
});

test('Andorra has unpriced stations from nodes and from ways', async (context) => {
  const fetchStations = await createStationsClient(context);

  const { stations } = await fetchStations(ANDORRA_LA_VELLA);

  const kinds = new Set(stations.map(({ id, prices }) => `${id.split('/')[0]} with ${prices.length} prices`));
  assert.deepEqual(kinds, new Set(['osm:node with 0 prices', 'osm:way with 0 prices']));
});

test('Berlin has no coverage', async (context) => {
  const fetchStations = await createStationsClient(context);

  assert.equal((await fetchStations({ lat: 52.52, lng: 13.4 })).hasCoverage, false);
});
