import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendJson } from '../../../dev/loopback-server';
import { fetchHereStations } from '../../src/providers/stations/here-fuel';
import { startJsonUpstream, startUpstream } from '../support/start-upstream';
import { getPricesByGrade } from './fixtures';

function createHerePrice(overrides = {}) {
  return {
    price: 3.499,
    fuelType: '2',
    unit: 'gal',
    currency: 'USD',
    modified: '2026-07-01T06:00:00-04:00',
    ...overrides,
  };
}

function createHereStation(id, prices = [createHerePrice()]) {
  return {
    id,
    name: 'SHELL',
    brand: 'SHELL',
    position: { lat: 39.29, lng: -76.61 },
    address: { street: `Street ${id}` },
    prices,
  };
}

function fetchStations(upstream) {
  return fetchHereStations(
    { lat: 39.3, lng: -76.6, radiusKm: 10.8 },
    { baseUrl: upstream.url, apiKey: 'key' },
    new AbortController().signal,
  );
}

test('requests the circle with its unpriced stations', async (context) => {
  const upstream = await startJsonUpstream(context, { stations: [] });

  await fetchStations(upstream);

  assert.deepEqual(Object.fromEntries(upstream.requests[0].url.searchParams), {
    in: 'circle:39.300000,-76.600000;r=10800',
    returnAllStations: 'true',
    limit: '50',
    apiKey: 'key',
  });
});

test('converts a price per gallon to a price per litre', async (context) => {
  const upstream = await startJsonUpstream(context, { stations: [createHereStation('1')] });

  const [station] = await fetchStations(upstream);

  assert.deepEqual(station.prices, [
    { grade: 'regular', price: '0.924338', currency: 'USD', updatedAt: '2026-07-01T10:00:00.000Z' },
  ]);
});

test('ignores a price of an unknown fuel or unit', async (context) => {
  const prices = [
    createHerePrice({ fuelType: '14' }),
    createHerePrice({ unit: 'kg' }),
    createHerePrice({ fuelType: '1', unit: 'l', price: 1.719 }),
  ];
  const upstream = await startJsonUpstream(context, { stations: [createHereStation('1', prices)] });

  const [station] = await fetchStations(upstream);

  assert.deepEqual(getPricesByGrade(station), { diesel: '1.719' });
});

test('skips a station with no position', async (context) => {
  const upstream = await startJsonUpstream(context, { stations: [{ id: '0' }, createHereStation('1')] });

  assert.deepEqual(
    (await fetchStations(upstream)).map(({ id }) => id),
    ['here:1'],
  );
});

test('follows nextOffset to the last page', async (context) => {
  const upstream = await startUpstream(context, ({ url }, response) =>
    url.searchParams.get('offset') === '50'
      ? sendJson(response, { stations: [createHereStation('2')], hasMore: false })
      : sendJson(response, { stations: [createHereStation('1')], hasMore: true, nextOffset: 50 }),
  );

  assert.deepEqual(
    (await fetchStations(upstream)).map(({ id }) => id),
    ['here:1', 'here:2'],
  );
});

test('stops after ten pages', async (context) => {
  const upstream = await startJsonUpstream(context, { stations: [createHereStation('1')], hasMore: true });

  await fetchStations(upstream);

  assert.equal(upstream.requests.length, 10);
});

test('rejects a malformed response', async (context) => {
  await assert.rejects(fetchStations(await startJsonUpstream(context, { items: [] })), /malformed/);
});

test('rejects a rate-limited request', async (context) => {
  await assert.rejects(fetchStations(await startJsonUpstream(context, {}, 429)), /status 429/);
});
