import { calculateLPer100, findFillUpIntervals } from '../../../src/domain/fill-ups/fill-up-intervals';
import { buildFillUp } from '../../support/expenses';

const FIRST_FILL_UP = buildFillUp('2026-03-01', 1000, 45);

function describeIntervals(...fillUps) {
  return findFillUpIntervals(fillUps).map(({ volumeL, distanceKm }) => `${volumeL} L, ${distanceKm} km`);
}

test('finds no interval in one fill-up', () => {
  expect(describeIntervals(FIRST_FILL_UP)).toEqual([]);
});

test('takes the volume of the fill-up that ends the interval', () => {
  expect(describeIntervals(FIRST_FILL_UP, buildFillUp('2026-03-08', 1500, 40))).toEqual(['40 L, 500 km']);
});

test.each([
  ['a partial fill', buildFillUp('2026-03-04', 1300, 10, { isFullTank: false })],
  ['a full tank with no odometer reading', buildFillUp('2026-03-04', null, 10)],
])('carries the volume of %s forward', (_, fillUp) => {
  expect(describeIntervals(FIRST_FILL_UP, fillUp, buildFillUp('2026-03-08', 1600, 40))).toEqual([
    '50 L, 600 km',
  ]);
});

test('ignores a partial fill before the first full tank', () => {
  const partialFill = buildFillUp('2026-02-20', 700, 10, { isFullTank: false });

  expect(describeIntervals(partialFill, FIRST_FILL_UP, buildFillUp('2026-03-08', 1500, 40))).toEqual([
    '40 L, 500 km',
  ]);
});

test.each([
  ['a missed fill', buildFillUp('2026-03-08', 2000, 40, { hasMissedFill: true })],
  ['no volume', buildFillUp('2026-03-08', 2000, null)],
])('drops only the interval that ends in a full tank with %s', (_, fillUp) => {
  expect(describeIntervals(FIRST_FILL_UP, fillUp, buildFillUp('2026-03-15', 2400, 30))).toEqual([
    '30 L, 400 km',
  ]);
});

test('drops an interval whose partial fill follows a missed fill', () => {
  const partialFill = buildFillUp('2026-03-04', 1700, 10, { isFullTank: false, hasMissedFill: true });

  expect(describeIntervals(FIRST_FILL_UP, partialFill, buildFillUp('2026-03-08', 2000, 40))).toEqual([]);
});

test('drops both intervals around an odometer reading with an extra digit', () => {
  const intervals = describeIntervals(
    FIRST_FILL_UP,
    buildFillUp('2026-03-05', 15_000, 40),
    buildFillUp('2026-03-10', 2000, 40),
    buildFillUp('2026-03-15', 2400, 30),
  );

  expect(intervals).toEqual(['30 L, 400 km']);
});

test.each([
  [0.99, 0],
  [1, 1],
  [50, 1],
  [50.01, 0],
])('at %d L/100 km keeps %d intervals', (volumeL, intervalCount) => {
  expect(describeIntervals(FIRST_FILL_UP, buildFillUp('2026-03-08', 1100, volumeL))).toHaveLength(
    intervalCount,
  );
});

test('orders the fill-ups of one date by odometer reading', () => {
  const intervals = describeIntervals(
    FIRST_FILL_UP,
    buildFillUp('2026-03-08', 1900, 30),
    buildFillUp('2026-03-08', 1500, 40),
  );

  expect(intervals).toEqual(['40 L, 500 km', '30 L, 400 km']);
});

test('counts both payments at one odometer reading in the interval that they end', () => {
  const intervals = describeIntervals(
    FIRST_FILL_UP,
    buildFillUp('2026-03-08', 1500, 35),
    buildFillUp('2026-03-08', 1500, 5),
    buildFillUp('2026-03-15', 2000, 40),
  );

  expect(intervals).toEqual(['40 L, 500 km', '40 L, 500 km']);
});

test('averages as total volume over total distance', () => {
  const intervals = findFillUpIntervals([
    FIRST_FILL_UP,
    buildFillUp('2026-03-02', 1100, 15),
    buildFillUp('2026-03-08', 2000, 45),
  ]);

  expect(calculateLPer100(intervals).toString()).toBe('6');
});
