import { expect, test } from '@playwright/test';
import Big from 'big.js';
import { addCalendarDays } from '../../src/domain/calendar-date';
import { sumDecimals } from '../../src/domain/money';
import { METRIC_REGION, US_REGION } from '../support/builders';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  buildFilter,
  buildRate,
  CAR_AND_VAN,
  createReportApp,
} from '../support/reports';

const PHOTO_PATH = 'photos/receipt.jpg';
const MARKUP_TEXT = '<script>document.body.remove()</script> & "Co"';

const TEXTS = [
  'Office',
  MARKUP_TEXT,
  'Hôpital Saint-Éloi, 80 Avenue Augustin Fliche, 34090 Montpellier',
  'WAREHOUSE MANCHESTER WEST',
  'W'.repeat(60),
  '東京都千代田区丸の内一丁目',
  'Quarterly review of the maintenance contract, with a survey of the roof and both boiler rooms',
];

/** Loads a report with every optional column and text that wraps. */
async function loadReportHtml(page, region) {
  const trips = Array.from({ length: 120 }, (_, index) =>
    buildBusinessTrip({
      date: addCalendarDays('2026-01-01', index * 3),
      vehicleId: CAR_AND_VAN[index % 2].id,
      distanceKm: new Big('17.377').times(index + 1),
      startOdometerKm: new Big(250_000 + index * 2100),
      startLabel: TEXTS[index % 3],
      endLabel: TEXTS[index % 4],
      reason: TEXTS[index % 7],
    }),
  );
  const expenses = trips.slice(0, 45).map(({ date }, index) =>
    buildBusinessExpense({
      date,
      station: TEXTS[index % 7],
      volumeL: new Big('36.137'),
      photoPath: index < 4 ? PHOTO_PATH : null,
    }),
  );
  const { services, ports } = await createReportApp({
    region,
    vehicles: CAR_AND_VAN,
    prices: { regular: '1.759' },
    rates: [buildRate()],
    trips,
    expenses,
  });
  ports.documentFiles.writeFile(PHOTO_PATH, await page.screenshot({ type: 'jpeg' }));

  const report = await services.reports.getReport(buildFilter({ purpose: null }));
  await services.reports.exportPdf(report, { includesPhotos: true });
  await page.setContent(ports.printer.printedDocuments[0].html);
}

/** Returns the cells of the table's rows on every page. */
function readTableCells(page, title, rowGroup) {
  return page
    .locator(`h2:text-matches("^${title}") + table ${rowGroup} tr`)
    .evaluateAll((rows) => rows.map((row) => [...row.cells].map((cell) => cell.textContent)));
}

function parseFigure(text) {
  return new Big(text.replace(/[^\d.]/g, '') || 0);
}

for (const [paperName, region, expectedSize] of [
  ['A4', METRIC_REGION, [842, 595]],
  ['Letter', US_REGION, [792, 612]],
]) {
  test(`prints each section on exactly one ${paperName} page, so that no row is split`, async ({
    page,
  }, testInfo) => {
    await loadReportHtml(page, region);

    const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('report.pdf') });

    const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
    const pageSizes = mediaBoxes.map(([, width, height]) => [Math.round(width), Math.round(height)]);
    expect(pageSizes).toEqual(Array(await page.locator('section').count()).fill(expectedSize));
  });
}

test('repeats the table header on every page of the trips', async ({ page }) => {
  await loadReportHtml(page, METRIC_REGION);

  const [firstHeader, ...laterHeaders] = await readTableCells(page, 'Trips', 'thead');

  const laterPageCount = await page.getByRole('heading', { name: 'Trips (continued)' }).count();
  expect(laterPageCount).toBeGreaterThan(0);
  expect(laterHeaders).toEqual(Array(laterPageCount).fill(firstHeader));
});

for (const title of ['Mileage deduction', 'All logged distance', 'Trips', 'Expenses', 'Scope 1']) {
  test(`the printed rows of "${title}" add up to its printed totals`, async ({ page }) => {
    await loadReportHtml(page, US_REGION);
    const rows = await readTableCells(page, title, 'tbody');
    const [totals] = await readTableCells(page, title, 'tfoot');
    const columnIndexes = [...totals.keys()].filter((index) => /\d/.test(totals[index]));

    const sums = columnIndexes.map((index) => sumDecimals(rows.map((cells) => parseFigure(cells[index]))));

    expect(sums).not.toHaveLength(0);
    expect(sums).toEqual(columnIndexes.map((index) => parseFigure(totals[index])));
  });
}

test('prints every total on one line', async ({ page }) => {
  await loadReportHtml(page, US_REGION);

  const rowHeights = await page
    .locator('tfoot tr')
    .evaluateAll((rows) => rows.map((row) => row.offsetHeight));

  expect(new Set(rowHeights).size).toBe(1);
});

test('prints markup that the user typed as text', async ({ page }) => {
  await loadReportHtml(page, METRIC_REGION);

  await expect(page.getByText(MARKUP_TEXT, { exact: true }).first()).toBeVisible();
});

test('embeds every receipt photo', async ({ page }) => {
  await loadReportHtml(page, METRIC_REGION);

  const decodedStates = await page
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.naturalWidth > 0));

  expect(decodedStates).toEqual([true, true, true, true]);
});
