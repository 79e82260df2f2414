import Big from 'big.js';
import { findSimilarExpenses } from '../../../src/domain/expenses/similar-expenses';
import { buildExpense } from '../../support/builders';
import { buildFillUp } from '../../support/expenses';

const FILL_UP = buildFillUp('2026-03-17', 1000, 36.13, { station: 'Main St Fuel' });

function buildToll(amount, overrides = {}) {
  return buildExpense({ category: 'toll', amount: new Big(amount), ...overrides });
}

test.each([
  ['the same fields', {}],
  ['only the amount', { volumeL: null, odometerKm: null, station: null }],
  ['a rounded volume', { volumeL: new Big('36.1') }],
  ['another vehicle', { vehicleId: 'vehicle-2' }],
])('takes an expense with %s for a duplicate', (_, changes) => {
  expect(findSimilarExpenses({ ...FILL_UP, ...changes }, [FILL_UP]).duplicate).toBe(FILL_UP);
});

test.each([
  ['amount', new Big('60.01')],
  ['currency', 'GBP'],
  ['category', 'other'],
  ['volumeL', new Big(35)],
  ['odometerKm', new Big(1500)],
])('takes an expense with another %s for a new one', (field, value) => {
  expect(findSimilarExpenses({ ...FILL_UP, [field]: value }, [FILL_UP])).toEqual({});
});

test('takes equal tolls of two trips for two tolls', () => {
  expect(
    findSimilarExpenses(buildToll(3, { tripId: 'return' }), [buildToll(3, { tripId: 'outward' })]),
  ).toEqual({});
});

test('matches an unlinked toll to the planned toll with the nearest amount', () => {
  const plannedTolls = [9, 3.1].map((amount) =>
    buildToll(amount, { source: 'plan', tripId: `trip-${amount}` }),
  );

  expect(findSimilarExpenses(buildToll(3.2), plannedTolls)).toEqual({ tripToll: plannedTolls[1] });
});

test.each([
  ['a toll that is linked already', { tripId: 'trip-1' }],
  ['a toll of another vehicle', { vehicleId: 'vehicle-2' }],
  ['parking', { category: 'parking' }],
])('does not match %s to a planned toll', (_, overrides) => {
  const plannedToll = buildToll(3, { source: 'plan', tripId: 'trip-1' });

  expect(findSimilarExpenses(buildToll(3, overrides), [plannedToll])).toEqual({});
});
