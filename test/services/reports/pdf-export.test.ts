import Big from 'big.js';
import { buildVehicle, UK_REGION, US_REGION } from '../../support/builders';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  buildFilter,
  buildRate,
  CAR_AND_VAN,
  createReportApp,
  VAN_ID,
} from '../../support/reports';

const PHOTO_PATH = 'photos/receipt.jpg';

async function exportPdf({ services, ports }, { includesPhotos = false, filter = {} } = {}) {
  const report = await services.reports.getReport(buildFilter(filter));
  const result = await services.reports.exportPdf(report, { includesPhotos });
  return { result, ...ports.printer.printedDocuments[0] };
}

/** The text of each row, with `|` between its cells. */
function listTableRows(html) {
  return html
    .match(/<tr>.*?<\/tr>/gs)
    .map((row) => row.replaceAll('</td><td', '|<td').replace(/<[^>]+>/g, ''));
}

async function createAppWithPhotos(photoCount) {
  const expenses = Array.from({ length: photoCount }, () => buildBusinessExpense({ photoPath: PHOTO_PATH }));
  const app = await createReportApp({ expenses });
  app.ports.documentFiles.writeFile(PHOTO_PATH, 'JPEG');
  return app;
}

test('shares the PDF under a name with its purpose and dates', async () => {
  const app = await createReportApp({ trips: [buildBusinessTrip()] });

  await exportPdf(app);

  expect(app.ports.sharing.sharedFiles[0].name).toBe('business-mileage-2026-01-01-to-2026-12-31.pdf');
});

test.each([
  ['Letter in the US', US_REGION, { widthPt: 792, heightPt: 612 }],
  ['A4 in the UK', UK_REGION, { widthPt: 842, heightPt: 595 }],
])('prints on %s', async (_, region, expectedSize) => {
  const { pageFormat } = await exportPdf(await createReportApp({ region }));

  expect(pageFormat).toMatchObject(expectedSize);
});

test.each([
  'Business distance|1 trip|100.0 km',
  'Mileage deduction|Business distance × the rate. No other line is included in it|50.00 EUR',
  'Tolls||4.50 EUR',
  'Parking||3.00 EUR',
  'Fuel used on trips|8.00 L, at the price when driven|12.00 EUR',
  'Fuel bought|40.00 L|60.00 EUR',
  '2026-01-01 to 2026-12-31|All business distance|100.0 km|0.50 EUR/km|50.00 EUR',
  '2026-03-17|Office|Acme Ltd|Site visit|1,000.0|1,100.0|100.0|8.00|12.00 EUR|18.48',
  'Test car|Petrol|2.31 kg/L|8.00|18.48|40.00|92.40',
])('prints the row %s', async (expectedRow) => {
  const app = await createReportApp({
    prices: { regular: '1.5' },
    rates: [buildRate()],
    trips: [buildBusinessTrip({ startOdometerKm: new Big(1000), endOdometerKm: new Big(1100) })],
    expenses: [
      buildBusinessExpense({ volumeL: new Big(40) }),
      buildBusinessExpense({ category: 'toll', amount: new Big('4.5') }),
      buildBusinessExpense({ category: 'parking', amount: new Big(3) }),
    ],
  });

  const { html } = await exportPdf(app);

  expect(listTableRows(html)).toContain(expectedRow);
});

test('escapes every text that the user typed', async () => {
  const markup = '<i>';
  const app = await createReportApp({
    vehicles: [buildVehicle({ nickname: markup, make: markup, model: markup })],
    trips: [buildBusinessTrip({ id: 'trip-1', startLabel: markup, endLabel: markup, reason: markup })],
    expenses: [buildBusinessExpense({ tripId: 'trip-1', station: markup, photoPath: PHOTO_PATH })],
  });

  const { html } = await exportPdf(app, { includesPhotos: true, filter: { vehicleIds: ['vehicle-1'] } });

  expect(html).toContain('&#60;i&#62;');
  expect(html).not.toContain(markup);
});

test.each([
  ['distance with no rate', 'The deduction leaves out 100.0 km with no mileage rate'],
  ['incomplete trips', '1 business trip missing a review, destination or reason'],
  ['trips with no fuel price', 'leaves out 1 trip with no fuel price'],
  ['fill-ups with no volume', 'leaves out 1 fuel expense with no volume'],
])('warns of %s', async (_, expectedWarning) => {
  const app = await createReportApp({
    trips: [buildBusinessTrip({ reason: null })],
    expenses: [buildBusinessExpense()],
  });

  const { html } = await exportPdf(app);

  expect(html).toContain(expectedWarning);
});

test('names the vehicles of a filtered report', async () => {
  const { html } = await exportPdf(await createReportApp({ vehicles: CAR_AND_VAN }), {
    filter: { vehicleIds: [VAN_ID] },
  });

  expect(html).toContain('This report covers only: Van.');
});

test('prints the CO2 factor per gallon too where fuel is in gallons', async () => {
  const { html } = await exportPdf(
    await createReportApp({ region: US_REGION, trips: [buildBusinessTrip()] }),
  );

  expect(html).toContain('2.31 kg/L (8.744 kg/US gal)');
});

test('adds a distance column in the unit of a rate that differs from the settings', async () => {
  const app = await createReportApp({ trips: [buildBusinessTrip()], rates: [buildRate({ unit: 'mi' })] });

  const { html } = await exportPdf(app);

  expect(html.match(/Distance\n\(\w+\)/g)).toEqual(['Distance\n(km)', 'Distance\n(mi)']);
});

test('marks a toll from a planned route as an estimate', async () => {
  const toll = buildBusinessExpense({ category: 'toll', source: 'plan', amount: new Big(4) });

  const { html } = await exportPdf(await createReportApp({ expenses: [toll] }));

  expect(html).toContain('Route estimate');
});

test.each([true, false])('embeds the receipt photos if includesPhotos is %s', async (includesPhotos) => {
  const { html } = await exportPdf(await createAppWithPhotos(1), { includesPhotos });

  expect(html.includes('<img src="data:image/jpeg;base64,SlBFRw==">')).toBe(includesPhotos);
});

test('prints the report with a note if a photo is missing', async () => {
  const app = await createAppWithPhotos(1);
  app.ports.documentFiles.deleteFile(PHOTO_PATH);

  const { html } = await exportPdf(app, { includesPhotos: true });

  expect(html).toContain('The photo could not be read.');
});

test('stops reading photos as soon as they exceed the size limit', async () => {
  const app = await createAppWithPhotos(10);
  const encodePhoto = jest.spyOn(app.ports.printer, 'encodePhoto').mockResolvedValue('A'.repeat(8_000_000));

  const { result } = await exportPdf(app, { includesPhotos: true });

  expect(result).toEqual({ kind: 'too-large' });
  expect(encodePhoto).toHaveBeenCalledTimes(2);
});

test('refuses a document that exceeds the size limit only with its tables', async () => {
  const app = await createAppWithPhotos(1);
  jest.spyOn(app.ports.printer, 'encodePhoto').mockResolvedValue('A'.repeat(15_000_000));

  expect(await exportPdf(app, { includesPhotos: true })).toEqual({ result: { kind: 'too-large' } });
});
