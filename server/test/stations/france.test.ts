import assert from 'node:assert/strict';
import { test } from 'node:test';
import { franceFeed } from '../../src/providers/stations/feeds/france';
import { downloadFromLoopback, getPricesByGrade } from './fixtures';

/** bzip2 of `ref:FR:prix-carburants,brand,name` and `75001001,Total,Relais du Louvre`. */
const BRAND_TABLE = Buffer.from(
  'QlpoOTFBWSZTWUwHG54AABvfgAAQQAZikAEEFAA/J99AIABUUmTJmhBgGhqDVPIhppppkHpPUxExaqaH18yEANnpxKM5CN/bhcT7a6rRqisIycQVdxFRTLcijsEgv8XckU4UJBMBxueA',
  'base64',
);

function createRow(overrides = {}) {
  const priceCells = ['E10', 'SP95', 'SP98', 'Gazole'].flatMap((fuel) => [
    [`Prix ${fuel} mis à jour le`, '2026-07-15T09:00:00+00:00'],
    [`Prix ${fuel}`, fuel === 'Gazole' ? '1.899' : ''],
  ]);
  const row = { id: '75001001', Adresse: '"1 RUE DE RIVOLI; EST"', Ville: 'Paris', geom: '48.86, 2.34' };
  return { ...row, ...Object.fromEntries(priceCells), ...overrides };
}

function downloadFrance(context, rows, { brandTable = BRAND_TABLE, previousSnapshot = null } = {}) {
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join(';'));
  const handleRequest = ({ url }, response) =>
    response.end(url.pathname.endsWith('/csv') ? `\uFEFF${lines.join('\n')}\n` : brandTable);
  return downloadFromLoopback(context, franceFeed, handleRequest, previousSnapshot);
}

test('joins a French station with its name and brand', async (context) => {
  const { stations } = await downloadFrance(context, [createRow()]);

  const { prices, ...identity } = stations[0];
  assert.equal(prices.length, 1);
  assert.deepEqual(identity, {
    id: 'france:75001001',
    name: 'Relais du Louvre',
    brand: 'TotalEnergies',
    address: '1 Rue De Rivoli; Est, Paris',
    location: { lat: 48.86, lng: 2.34 },
  });
});

for (const [feedTime, expectedInstant] of [
  ['2026-07-15T09:00:00+00:00', '2026-07-15T07:00:00.000Z'],
  ['2026-07-15T07:00:00Z', '2026-07-15T07:00:00.000Z'],
  ['2026-07-15T03:00:00-04:00', '2026-07-15T07:00:00.000Z'],
  ['2026-01-15T09:00:00+00:00', '2026-01-15T08:00:00.000Z'],
  ['2026-03-29T01:30:00+00:00', '2026-03-29T00:30:00.000Z'],
  ['2026-03-29T03:30:00+00:00', '2026-03-29T01:30:00.000Z'],
]) {
  test(`reads ${feedTime} as ${expectedInstant}`, async (context) => {
    const { stations } = await downloadFrance(context, [
      createRow({ 'Prix Gazole mis à jour le': feedTime }),
    ]);

    assert.equal(stations[0].prices[0].updatedAt, expectedInstant);
  });
}

test('prefers E10 to SP95 as the regular grade', async (context) => {
  const { stations } = await downloadFrance(context, [
    createRow({ 'Prix E10': '1.799', 'Prix SP95': '1.849', 'Prix SP98': '1.9' }),
  ]);

  assert.deepEqual(getPricesByGrade(stations[0]), { regular: '1.799', premium: '1.9', diesel: '1.899' });
});

test('uses SP95 as the regular grade where there is no E10', async (context) => {
  const { stations } = await downloadFrance(context, [createRow({ 'Prix SP95': '1.849' })]);

  assert.equal(getPricesByGrade(stations[0]).regular, '1.849');
});

test('skips and counts a French row with no position', async (context) => {
  const { stations, skippedRowCount } = await downloadFrance(context, [
    createRow({ id: '2', geom: '' }),
    createRow(),
  ]);

  assert.deepEqual([stations.length, skippedRowCount], [1, 1]);
});

test('refreshes prices with the previous names when the brand table is corrupt', async (context) => {
  const previousSnapshot = await downloadFrance(context, [createRow()]);

  const { stations, warning } = await downloadFrance(context, [createRow({ 'Prix Gazole': '1.95' })], {
    brandTable: BRAND_TABLE.subarray(0, 40),
    previousSnapshot,
  });

  assert.deepEqual([stations[0].name, stations[0].prices[0].price], ['Relais du Louvre', '1.95']);
  assert.match(warning, /names and brands were not refreshed/);
});

test('names a column that the price file lacks', async (context) => {
  const row = createRow();
  delete row.geom;

  await assert.rejects(downloadFrance(context, [row]), /no column "geom"/);
});
