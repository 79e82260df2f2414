import { paginateTables } from '../../../src/domain/reports/pdf/paginate';
import { METRICS } from '../../../src/domain/reports/pdf/style-sheet';

/** Holds a heading and three blocks. */
const PAGE_HEIGHT_PT = METRICS.headingHeight + 300;

function buildTable(rowNames) {
  const buildBlock = (name) => ({ html: `[${name}]`, heightPt: 100 });
  return {
    title: 'Trips',
    header: buildBlock('header'),
    rows: rowNames.map(buildBlock),
    totals: buildBlock('totals'),
    notes: [],
  };
}

function listPageTexts(tables) {
  return paginateTables(tables, PAGE_HEIGHT_PT).map((html) => html.replace(/<[^>]+>/g, ''));
}

test('repeats the header on every page and prints the totals once', () => {
  expect(listPageTexts([buildTable(['1', '2', '3'])])).toEqual([
    'Trips[header][1][2]',
    'Trips (continued)[header][3][totals]',
  ]);
});

test('moves the last row to the next page with totals that do not fit', () => {
  expect(listPageTexts([buildTable(['1', '2'])])).toEqual([
    'Trips[header][1]',
    'Trips (continued)[header][2][totals]',
  ]);
});

test('leaves out a table with no rows', () => {
  expect(listPageTexts([buildTable([])])).toEqual([]);
});
