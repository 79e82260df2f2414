import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendJson } from '../../../dev/loopback-server';
import { createUkApiHandler } from '../../../dev/stations/uk-api';
import { ukFeed } from '../../src/providers/stations/feeds/uk';
import { downloadFromLoopback, getPricesByGrade } from './fixtures';

function createStationRecord(id, overrides = {}) {
  const latitude = 53.799 + Number(id) / 1000;
  const location = { address_line_1: `${id} HIGH STREET`, city: 'LEEDS', latitude, longitude: -1.55 };
  return { node_id: id, trading_name: 'LEEDS EXTRA', brand_name: 'TESCO', location, ...overrides };
}

function createPriceEntry(overrides = {}) {
  return { fuel_type: 'E10', price: 143.9, price_last_updated: '2026-07-01T10:00:00.000Z', ...overrides };
}

function createApi({ stations = [createStationRecord('1')], priceEntries = [createPriceEntry()] } = {}) {
  return createUkApiHandler(() => ({ stations, prices: [{ node_id: '1', fuel_prices: priceEntries }] }));
}

test('converts pence to pounds', async (context) => {
  const { stations } = await downloadFromLoopback(context, ukFeed, createApi());

  assert.deepEqual(stations, [
    {
      id: 'uk:1',
      name: 'Leeds Extra',
      brand: 'Tesco',
      address: '1 High Street, Leeds',
      location: { lat: 53.8, lng: -1.55 },
      prices: [{ grade: 'regular', price: '1.439', currency: 'GBP', updatedAt: '2026-07-01T10:00:00.000Z' }],
    },
  ]);
});

test('exchanges the client credentials for a token', async (context) => {
  const { requests } = await downloadFromLoopback(context, ukFeed, createApi());

  assert.deepEqual(JSON.parse(requests[0].body), { client_id: 'client', client_secret: 'secret' });
});

test('reads every batch', async (context) => {
  const records = Array.from({ length: 1001 }, (_, index) => createStationRecord(String(index)));

  const { stations } = await downloadFromLoopback(context, ukFeed, createApi({ stations: records }));

  assert.equal(stations.length, 1001);
});

for (const closure of ['temporary_closure', 'permanent_closure']) {
  test(`leaves out a station with ${closure}`, async (context) => {
    const records = [createStationRecord('1'), createStationRecord('2', { [closure]: true })];

    const { stations } = await downloadFromLoopback(context, ukFeed, createApi({ stations: records }));

    assert.deepEqual(
      stations.map(({ id }) => id),
      ['uk:1'],
    );
  });
}

test('ignores a fuel whose price is null', async (context) => {
  const priceEntries = [
    createPriceEntry({ price: null, price_last_updated: null }),
    createPriceEntry({ fuel_type: 'B7_STANDARD' }),
  ];

  const { stations } = await downloadFromLoopback(context, ukFeed, createApi({ priceEntries }));

  assert.deepEqual(getPricesByGrade(stations[0]), { diesel: '1.439' });
});

test('reads a batch that is wrapped in data and has string prices', async (context) => {
  const wrappedBatch = { data: [{ node_id: '1', fuel_prices: [createPriceEntry({ price: '0120.9000' })] }] };
  const handleRequest = (request, response) =>
    request.url.href.endsWith('fuel-prices?batch-number=1')
      ? sendJson(response, wrappedBatch)
      : createApi()(request, response);

  const { stations } = await downloadFromLoopback(context, ukFeed, handleRequest);

  assert.deepEqual(getPricesByGrade(stations[0]), { regular: '1.209' });
});

test('rejects the download when a later batch is rate limited', async (context) => {
  const handleRequest = (request, response) =>
    request.url.search === '?batch-number=2' ? sendJson(response, {}, 429) : createApi()(request, response);

  await assert.rejects(downloadFromLoopback(context, ukFeed, handleRequest), /status 429/);
});

test("skips a price that was entered in pounds, and keeps the station's other prices", async (context) => {
  const priceEntries = [createPriceEntry({ fuel_type: 'E5', price: 1.599 }), createPriceEntry()];

  const { stations, skippedRowCount } = await downloadFromLoopback(
    context,
    ukFeed,
    createApi({ priceEntries }),
  );

  assert.deepEqual([getPricesByGrade(stations[0]), skippedRowCount], [{ regular: '1.439' }, 1]);
});
