import { migratePage } from '../../../src/domain/backup/versions';

const PAGE = { table: 'trips', columns: ['id'], rows: [['trip-1']] };

const createColumnStep = (name, value) => (page) => [
  { ...page, columns: [...page.columns, name], rows: page.rows.map((row) => [...row, value]) },
];

const STEPS = [createColumnStep('added_in_2', 2), createColumnStep('added_in_3', 3)];

test.each([
  { fromVersion: 1, expectedRow: ['trip-1', 2, 3] },
  { fromVersion: 2, expectedRow: ['trip-1', 3] },
  { fromVersion: 3, expectedRow: ['trip-1'] },
])('applies the steps after version $fromVersion, in order', ({ fromVersion, expectedRow }) => {
  expect(migratePage(PAGE, fromVersion, STEPS)).toMatchObject([{ rows: [expectedRow] }]);
});

test('lets a step drop a table', () => {
  expect(migratePage(PAGE, 1, [() => [], ...STEPS])).toEqual([]);
});
