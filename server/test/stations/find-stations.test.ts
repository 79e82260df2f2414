import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { franceFeed } from '../../src/providers/stations/feeds/france';
import { createOsmFeed } from '../../src/providers/stations/feeds/osm';
import { spainFeed } from '../../src/providers/stations/feeds/spain';
import { findStations } from '../../src/providers/stations/find-stations';
import { SpatialIndex } from '../../src/providers/stations/spatial-index';
import { UpstreamError } from '../../src/providers/upstream-error';
import { createStation, MADRID, SEARCH_CONTEXT } from './fixtures';

/** Pairs of neighbouring towns on each side of the French border. */
const HENDAYE = { lat: 43.36, lng: -1.76 };
const IRUN = { lat: 43.33, lng: -1.8 };
const ANNEMASSE = { lat: 46.19, lng: 6.24 };
const GENEVA = { lat: 46.2, lng: 6.15 };

const osmFeed = createOsmFeed('extract.osm.pbf');

function createStations(locationsById) {
  return Object.entries(locationsById).map(([id, location]) => createStation({ id, location }));
}

function indexFeed(feed, locationsById) {
  return { feed, index: new SpatialIndex(createStations(locationsById)) };
}

const rejectHereRequest = () => Promise.reject(new UpstreamError('HERE', 'failed'));

async function searchStations(center, sources) {
  const response = await findStations(
    { ...center, radiusKm: 10 },
    { nationalFeeds: [], ...sources },
    SEARCH_CONTEXT,
  );
  return { ...response, ids: response.stations.map(({ id }) => id) };
}

test('includes a station at 9.9 km and excludes one at 10.1 km', async () => {
  const spain = indexFeed(spainFeed, {
    inside: { ...MADRID, lat: 40.5058 },
    outside: { ...MADRID, lat: 40.5076 },
  });

  assert.deepEqual((await searchStations(MADRID, { nationalFeeds: [spain] })).ids, ['inside']);
});

test('returns both sides of a border with both attributions', async () => {
  const nationalFeeds = [indexFeed(franceFeed, { french: HENDAYE }), indexFeed(spainFeed, { spanish: IRUN })];

  const { ids, attribution } = await searchStations(IRUN, { nationalFeeds });

  assert.deepEqual(ids, ['french', 'spanish']);
  assert.match(attribution, /Licence Ouverte.* · Ministerio/);
});

test('takes from HERE only the side of a border that has no feed', async () => {
  const { ids } = await searchStations(ANNEMASSE, {
    nationalFeeds: [indexFeed(franceFeed, { french: ANNEMASSE })],
    findHereStations: async () =>
      createStations({ hereFrench: { lat: 46.18, lng: 6.26 }, hereSwiss: GENEVA }),
  });

  assert.deepEqual(ids, ['french', 'hereSwiss']);
});

test('lists a station once when the extract and a feed disagree on its country', async () => {
  const { ids } = await searchStations(GENEVA, {
    nationalFeeds: [indexFeed(franceFeed, { french: GENEVA })],
    osmExtract: indexFeed(osmFeed, { duplicate: { ...GENEVA, lat: 46.2005 } }),
  });

  assert.deepEqual(ids, ['french']);
});

test('does not call HERE inside a country that has a feed', async () => {
  const findHereStations = mock.fn();

  await searchStations(MADRID, {
    nationalFeeds: [indexFeed(spainFeed, { spanish: MADRID })],
    findHereStations,
  });

  assert.equal(findHereStations.mock.callCount(), 0);
});

for (const [outcome, findHereStations] of Object.entries({
  fails: rejectHereRequest,
  'has no stations': async () => [],
})) {
  test(`uses the extract when HERE ${outcome}`, async () => {
    const { ids } = await searchStations(GENEVA, {
      osmExtract: indexFeed(osmFeed, { mapped: GENEVA }),
      findHereStations,
    });

    assert.deepEqual(ids, ['mapped']);
  });
}

test("returns the feed's stations when HERE fails across the border", async () => {
  const nationalFeeds = [indexFeed(franceFeed, { french: ANNEMASSE })];

  assert.deepEqual(
    (await searchStations(ANNEMASSE, { nationalFeeds, findHereStations: rejectHereRequest })).ids,
    ['french'],
  );
});

test('rejects when HERE is the only source and fails', async () => {
  await assert.rejects(searchStations(GENEVA, { findHereStations: rejectHereRequest }), UpstreamError);
});

test('rejects in a country whose feed is not loaded', async () => {
  await assert.rejects(
    searchStations(MADRID, { nationalFeeds: [{ feed: spainFeed, index: null }] }),
    /spain is not loaded/,
  );
});

test('reports coverage in an empty part of a country that has a feed', async () => {
  const { ids, hasCoverage } = await searchStations(MADRID, {
    nationalFeeds: [indexFeed(spainFeed, { spanish: IRUN })],
  });

  assert.deepEqual([ids, hasCoverage], [[], true]);
});

test('reports no coverage in a country with no source, and lists the stations across the border', async () => {
  const { ids, hasCoverage } = await searchStations(GENEVA, {
    nationalFeeds: [indexFeed(franceFeed, { french: ANNEMASSE })],
  });

  assert.deepEqual([ids, hasCoverage], [['french'], false]);
});

for (const center of [
  { lat: 90, lng: 0 },
  { lat: 0, lng: 180 },
]) {
  test(`reports no coverage at ${center.lat}, ${center.lng}`, async () => {
    const { hasCoverage } = await searchStations(center, {
      osmExtract: indexFeed(osmFeed, { mapped: GENEVA }),
    });

    assert.equal(hasCoverage, false);
  });
}
