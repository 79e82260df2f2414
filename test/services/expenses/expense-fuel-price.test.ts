import Big from 'big.js';
import { selectTrip } from '../../../src/database/trips';
import { buildTrip } from '../../support/builders';
import { addExpense, editExpense } from '../../support/expenses';
import { createTestApp } from '../../support/test-app';

const TRIP_DATES = ['2026-03-09', '2026-03-10', '2026-03-18'];
const FILL_UP = { date: '2026-03-10', grade: 'regular', pricePerLitre: new Big(2) };

let app;

beforeEach(async () => {
  app = await createTestApp({
    prices: { regular: '1.5' },
    trips: TRIP_DATES.map((date) => buildTrip({ id: date, date })),
  });
});

async function listTripPrices() {
  const trips = await Promise.all(TRIP_DATES.map((tripId) => selectTrip(app.database, tripId)));
  return trips.map((trip) => trip.pricePerLitre.toNumber());
}

test('prices the trips from the date of the expense', async () => {
  await addExpense(app, FILL_UP);

  expect(await listTripPrices()).toEqual([1.5, 2, 2]);
});

test.each([
  ['at local midnight', -480, 2],
  ['a minute before local midnight', -481, 1.5],
])(
  'compares a trip that starts %s with the date of the expense',
  async (_, utcOffsetMinutes, expectedPrice) => {
    app.ports.clock.setTimeZone(() => utcOffsetMinutes);

    await addExpense(app, FILL_UP);

    expect(await listTripPrices()).toEqual([1.5, expectedPrice, 2]);
  },
);

test('uses the later entry of two expenses with one date', async () => {
  await addExpense(app, FILL_UP);
  await addExpense(app, { ...FILL_UP, pricePerLitre: new Big('1.8') });

  expect(await listTripPrices()).toEqual([1.5, 1.8, 1.8]);
});

test('uses amount ÷ volume when there is no unit price', async () => {
  await addExpense(app, { ...FILL_UP, pricePerLitre: null, amount: new Big(70), volumeL: new Big(40) });

  expect(await listTripPrices()).toEqual([1.5, 1.75, 1.75]);
});

test('replaces a price from earlier today with the price of a receipt from today', async () => {
  await app.services.fuelPrices.addPrice('regular', new Big('1.6'));
  app.ports.clock.setTime('2026-03-18T13:00:00Z');

  await addExpense(app, { ...FILL_UP, date: '2026-03-18' });

  expect((await app.services.fuelPrices.getCurrentPrice('regular')).pricePerLitre).toEqual(new Big(2));
});

test.each([
  ['neither volume nor unit price', { pricePerLitre: null }],
  ['another grade', { grade: 'diesel' }],
  ['a foreign currency', { currency: 'GBP' }],
])('reprices no trip for an expense with %s', async (_, overrides) => {
  await addExpense(app, { ...FILL_UP, ...overrides });

  expect(await listTripPrices()).toEqual([1.5, 1.5, 1.5]);
});

test.each([
  ['unit price', { pricePerLitre: new Big('1.8') }, [1.5, 1.8, 1.8]],
  ['date to a later one', { date: '2026-03-11' }, [1.5, 1.5, 2]],
  ['date to an earlier one', { date: '2026-03-09' }, [2, 2, 2]],
  ['grade', { grade: 'premium' }, [1.5, 1.5, 1.5]],
  ['currency', { currency: 'GBP' }, [1.5, 1.5, 1.5]],
  ['category', { category: 'other', grade: null, pricePerLitre: null }, [1.5, 1.5, 1.5]],
])('reprices the trips after a change of the %s', async (_, changes, expectedPrices) => {
  await editExpense(app, await addExpense(app, FILL_UP), changes);

  expect(await listTripPrices()).toEqual(expectedPrices);
});

test('keeps a correction from the price history after an edit of another field', async () => {
  const { fuelPrices } = app.services;
  const expense = await addExpense(app, FILL_UP);
  await fuelPrices.correctPrice(await fuelPrices.getCurrentPrice('regular'), new Big('1.9'));

  await editExpense(app, expense, { station: 'Shell' });

  expect(await listTripPrices()).toEqual([1.5, 1.9, 1.9]);
});

test('moves the price of an expense in a former home currency with its date', async () => {
  const expense = await addExpense(app, FILL_UP);
  await app.services.settings.updateSettings({ currency: 'GBP' });

  await editExpense(app, expense, { date: '2026-03-09' });

  expect(await listTripPrices()).toEqual([2, 2, 2]);
});

test('restores the earlier price when the expense is deleted', async () => {
  const expense = await addExpense(app, FILL_UP);

  await app.services.expenses.deleteExpense(expense.id);

  expect(await listTripPrices()).toEqual([1.5, 1.5, 1.5]);
});
