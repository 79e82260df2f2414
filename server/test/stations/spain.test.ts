import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spainFeed } from '../../src/providers/stations/feeds/spain';
import { createSpanishFile, createSpanishRow, downloadFromLoopback } from './fixtures';

function downloadSpain(context, rows) {
  return downloadFromLoopback(context, spainFeed, (_request, response) =>
    response.end(createSpanishFile(rows)),
  );
}

test('reads decimal commas and the file time in Madrid', async (context) => {
  const { stations } = await downloadSpain(context, [createSpanishRow()]);

  assert.deepEqual(stations, [
    {
      id: 'spain:1',
      name: 'Repsol',
      brand: 'Repsol',
      address: 'Calle Mayor, 1, Madrid',
      location: { lat: 40.4168, lng: -3.7038 },
      prices: [{ grade: 'regular', price: '1.659', currency: 'EUR', updatedAt: '2026-07-15T07:05:00.000Z' }],
    },
  ]);
});

for (const [fault, cells] of Object.entries({
  'the position 0,0': { Latitud: '0,000000', 'Longitud (WGS84)': '0,000000' },
  'swapped coordinates': { Latitud: '-3,703800', 'Longitud (WGS84)': '40,416800' },
  'an empty latitude': { Latitud: '' },
  'a price that is not a number': { 'Precio Gasoleo A': 'n/d' },
  'a price of zero': { 'Precio Gasoleo A': '0,000' },
  'a price with no decimal comma': { 'Precio Gasoleo A': '1659' },
})) {
  test(`skips and counts a row with ${fault}`, async (context) => {
    const { stations, skippedRowCount } = await downloadSpain(context, [
      createSpanishRow({ IDEESS: '2', ...cells }),
      createSpanishRow(),
    ]);

    assert.deepEqual([stations.map(({ id }) => id), skippedRowCount], [['spain:1'], 1]);
  });
}

test('keeps a station in the Canary Islands', async (context) => {
  const { stations } = await downloadSpain(context, [
    createSpanishRow({ Latitud: '28,46', 'Longitud (WGS84)': '-16,26' }),
  ]);

  assert.deepEqual(stations[0].location, { lat: 28.46, lng: -16.26 });
});

test('leaves out a station that sells only to its members', async (context) => {
  const restrictedRow = createSpanishRow({ IDEESS: '2', Rótulo: 'COOPERATIVA', 'Tipo Venta': 'R' });

  const { stations } = await downloadSpain(context, [restrictedRow, createSpanishRow()]);

  assert.deepEqual(
    stations.map(({ id }) => id),
    ['spain:1'],
  );
});

test('distinguishes the stations on the two sides of a main road', async (context) => {
  const rows = ['D', 'I'].map((side) =>
    createSpanishRow({ IDEESS: side, Dirección: 'N-1 KM 13', Margen: side }),
  );

  const { stations } = await downloadSpain(context, rows);

  assert.deepEqual(
    stations.map(({ address }) => address),
    ['N-1 KM 13, Margen Derecho, Madrid', 'N-1 KM 13, Margen Izquierdo, Madrid'],
  );
});
