import { layOutTable } from '../../../src/domain/reports/pdf/table';

test.each([
  ['a short text', 'Office', 15.75],
  ['words that wrap once', 'Quarterly service of the boiler', 26.25],
  ['a line break', 'Acme\nLeeds', 26.25],
  ['a word that fills three lines', 'x'.repeat(45), 36.75],
])('estimates the height of a 100 pt wide row with %s', (_, text, expectedHeightPt) => {
  const column = { heading: 'Reason', flex: 1, getCell: (row) => row };

  const { rows } = layOutTable({ title: 'Trips', rows: [text], columns: [column] }, 100);

  expect(rows[0].heightPt).toBe(expectedHeightPt);
});
