import assert from 'node:assert/strict';
import { test } from 'node:test';
import { italyFeed } from '../../src/providers/stations/feeds/italy';
import { downloadFromLoopback, getPricesByGrade } from './fixtures';

const STATION_HEADER =
  'idImpianto|Gestore|Bandiera|Tipo Impianto|Nome Impianto|Indirizzo|Comune|Provincia|Latitudine|Longitudine';
const PRICE_HEADER = 'idImpianto|descCarburante|prezzo|isSelf|dtComu';
const STATION_LINE = '7|GESTORE SRL|Agip Eni|Stradale|0042|VIA APPIA 1|ROMA|RM|41.9|12.5';

function createPriceLine(fuel, price, isSelf = 1) {
  return `7|${fuel}|${price}|${isSelf}|03/02/2026 08:00:00`;
}

function downloadItaly(
  context,
  {
    stationHeader = STATION_HEADER,
    stationLines = [STATION_LINE],
    priceLines = [createPriceLine('Benzina', '1.799')],
  },
) {
  return downloadFromLoopback(context, italyFeed, ({ url }, response) => {
    const lines = url.pathname.includes('prezzo')
      ? [PRICE_HEADER, ...priceLines]
      : [stationHeader, ...stationLines];
    response.end(['Estrazione del 2026-02-04', ...lines].join('\n'));
  });
}

test('joins an Italian station with its prices in Rome time', async (context) => {
  const { stations } = await downloadItaly(context, {});

  assert.deepEqual(stations, [
    {
      id: 'italy:7',
      name: 'Eni',
      brand: 'Eni',
      address: 'Via Appia 1, Roma',
      location: { lat: 41.9, lng: 12.5 },
      prices: [{ grade: 'regular', price: '1.799', currency: 'EUR', updatedAt: '2026-02-03T07:00:00.000Z' }],
    },
  ]);
});

test('prefers the self-service price', async (context) => {
  const priceLines = [createPriceLine('Gasolio', '1.700', 0), createPriceLine('Gasolio', '1.750', 1)];

  const { stations } = await downloadItaly(context, { priceLines });

  assert.deepEqual(getPricesByGrade(stations[0]), { diesel: '1.750' });
});

test('uses the attended price where there is no self-service', async (context) => {
  const { stations } = await downloadItaly(context, { priceLines: [createPriceLine('Gasolio', '1.999', 0)] });

  assert.deepEqual(getPricesByGrade(stations[0]), { diesel: '1.999' });
});

test('takes branded petrol as premium, and not branded diesel', async (context) => {
  const priceLines = [createPriceLine('V-Power Diesel', '1.899'), createPriceLine('Blue Super', '1.999')];

  const { stations } = await downloadItaly(context, { priceLines });

  assert.deepEqual(getPricesByGrade(stations[0]), { premium: '1.999' });
});

for (const name of ['"BAR SPORT', 'BAR | SPORT']) {
  test(`reads the position of a station named ${name}`, async (context) => {
    const { stations } = await downloadItaly(context, { stationLines: [STATION_LINE.replace('0042', name)] });

    assert.deepEqual(stations[0].location, { lat: 41.9, lng: 12.5 });
  });
}

test('skips and counts a price row with an impossible date', async (context) => {
  const priceLines = ['7|Gasolio|1.7|1|31/02/2026 08:00:00', createPriceLine('Benzina', '1.799')];

  const { stations, skippedRowCount } = await downloadItaly(context, { priceLines });

  assert.deepEqual([getPricesByGrade(stations[0]), skippedRowCount], [{ regular: '1.799' }, 1]);
});

test('rejects a file that ends in the middle of a row', async (context) => {
  const priceLines = [createPriceLine('Benzina', '1.799'), '7|Gasolio|1.'];

  await assert.rejects(downloadItaly(context, { priceLines }), /last row has 3 of 5 cells/);
});

test('rejects a price file that ends in the middle of its last cell', async (context) => {
  const priceLines = [createPriceLine('Benzina', '1.799'), '7|Gasolio|1.7|1|03/02/2026 08:0'];

  await assert.rejects(downloadItaly(context, { priceLines }), /truncated/);
});

test('rejects a station file whose columns are in another order', async (context) => {
  const stationHeader = STATION_HEADER.replace('Gestore|Bandiera', 'Bandiera|Gestore');

  await assert.rejects(downloadItaly(context, { stationHeader }), /line 2 must be idImpianto/);
});

test('reads a file with mixed line endings', async (context) => {
  const { stations } = await downloadItaly(context, {
    priceLines: [createPriceLine('Benzina', '1.799'), `${createPriceLine('Gasolio', '1.750')}\r\n`],
  });

  assert.deepEqual(getPricesByGrade(stations[0]), { regular: '1.799', diesel: '1.750' });
});
