import Big from 'big.js';
import { strFromU8 } from 'fflate';
import { buildVehicle, US_REGION } from '../../support/builders';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  buildFilter,
  buildRate,
  createReportApp,
  getPublishedRates,
  parseCsv,
} from '../../support/reports';

async function exportCsv(data, exportName = 'exportTripsCsv') {
  const { services, ports } = await createReportApp(data);
  await services.reports[exportName](await services.reports.getReport(buildFilter()));
  const [{ name, bytes }] = ports.sharing.sharedFiles;
  return { name, bytes, text: strFromU8(bytes), rows: parseCsv(bytes) };
}

test('the trips file has the documented columns', async () => {
  const { text } = await exportCsv({
    region: US_REGION,
    prices: { regular: '1' },
    rates: getPublishedRates('US', '2026-01-01'),
    trips: [
      buildBusinessTrip({
        id: 'trip-1',
        startOdometerKm: new Big('1609.344'),
        endOdometerKm: new Big('1709.344'),
        notes: 'Late',
      }),
    ],
    expenses: [
      buildBusinessExpense({ category: 'toll', tripId: 'trip-1', amount: new Big('4.5'), currency: 'CAD' }),
    ],
  });

  expect(text.split('\r\n')).toEqual([
    'Date,Vehicle,Purpose,From,To,Reason,Distance,Start odometer,End odometer,Distance unit,' +
      'Mileage amount,Mileage currency,Rate unit,Distance at rate,Rate,Distance at second rate,Second rate,' +
      'Tolls,Toll currency,Fuel cost,Fuel currency,Fuel used,Fuel unit,Fuel type,Fuel method,CO2 (kg),' +
      'Source,Notes,Trip ID',
    '2026-03-17,Test car,business,Office,Acme Ltd,Site visit,62.1,1000.0,1062.1,mi,' +
      '45.02,USD,mi,62.1,0.725,,,' +
      '4.50,CAD,8.00,USD,2.11,US gal,petrol,rated,18.48,' +
      'gps,Late,trip-1',
  ]);
});

test('the expenses file has the documented columns', async () => {
  const fillUp = buildBusinessExpense({
    id: 'expense-1',
    station: 'Main St Fuel',
    amount: new Big('34.59'),
    currency: 'USD',
    volumeL: new Big('37.854118'),
    pricePerLitre: new Big('0.913771'),
    odometerKm: new Big('1609.344'),
  });

  const { text } = await exportCsv({ region: US_REGION, expenses: [fillUp] }, 'exportExpensesCsv');

  expect(text.split('\r\n')).toEqual([
    'Date,Vehicle,Purpose,Category,Paid to,Amount,Currency,Volume,Unit price,Volume unit,Fuel type,CO2 (kg),' +
      'Odometer,Distance unit,Source,Receipt photo,Trip ID,Expense ID',
    '2026-03-17,Test car,business,fuel,Main St Fuel,34.59,USD,10.00,3.459,US gal,petrol,87.44,' +
      '1000.0,mi,manual,no,,expense-1',
  ]);
});

test('the file is named after its purpose, content and dates', async () => {
  const { name } = await exportCsv({ trips: [buildBusinessTrip()] });

  expect(name).toBe('business-trips-2026-01-01-to-2026-12-31.csv');
});

test('the file starts with the UTF-8 byte order mark', async () => {
  const { bytes } = await exportCsv({ trips: [buildBusinessTrip()] });

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('text with accents, quotes, commas and line breaks is quoted unchanged', async () => {
  const { text } = await exportCsv({
    trips: [buildBusinessTrip({ notes: 'Café "Zoë", Saint-Étienne\na@b.fr' })],
  });

  expect(text).toContain(',"Café ""Zoë"", Saint-Étienne\na@b.fr",');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+353 1 555', "'+353 1 555"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['  =1+1', "'  =1+1"],
  ['\t=1+1', "\t'=1+1"],
  ['=1+1\n=2+2', "'=1+1\n'=2+2"],
  ['a;=1+1;b', "a;'=1+1;b"],
])('the note %j cannot run as a formula', async (notes, expectedCell) => {
  const { rows } = await exportCsv({ trips: [buildBusinessTrip({ notes })] });

  expect(rows[0].Notes).toBe(expectedCell);
});

test.each(['exportTripsCsv', 'exportExpensesCsv'])(
  '%s escapes formulas in every text column',
  async (exportName) => {
    const { text } = await exportCsv(
      {
        vehicles: [buildVehicle({ nickname: '=A1' })],
        trips: [buildBusinessTrip({ id: '=A1', startLabel: '=A1', endLabel: '=A1', reason: '=A1' })],
        expenses: [buildBusinessExpense({ id: '=A1', tripId: '=A1', station: '=A1' })],
      },
      exportName,
    );

    expect(new Set(text.match(/.=A1/g))).toEqual(new Set(["'=A1"]));
  },
);

test('a trip with no rate and no fuel price has empty amounts, not zeros', async () => {
  const { rows } = await exportCsv({ trips: [buildBusinessTrip()] });

  expect(rows[0]).toMatchObject({ 'Mileage amount': '', 'Fuel cost': '' });
});

test('a trip that crosses a tier shows its distance at each rate', async () => {
  const tier = { threshold: 60, amountPerUnit: new Big('0.25'), scope: 'all-vehicles' };

  const { text } = await exportCsv({ trips: [buildBusinessTrip()], rates: [buildRate({ tier })] });

  expect(text).toContain(',40.00,EUR,km,60.0,0.50,40.0,0.25,');
});
