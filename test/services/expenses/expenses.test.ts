import Big from 'big.js';
import { buildExpense, buildTrip, buildVehicle, VEHICLE_ID } from '../../support/builders';
import { addExpense, editExpense } from '../../support/expenses';
import { createTestApp } from '../../support/test-app';

const TRIP = buildTrip({ id: 'trip-1', vehicleId: 'van', purpose: 'business' });
const PLANNED_TOLL = buildExpense({
  tripId: TRIP.id,
  vehicleId: 'van',
  purpose: 'business',
  category: 'toll',
  amount: new Big(3),
  source: 'plan',
});

function createAppWithPlannedToll(trip = TRIP) {
  return createTestApp({
    vehicles: [buildVehicle(), buildVehicle({ id: 'van' })],
    trips: [trip],
    expenses: [PLANNED_TOLL],
  });
}

test('lists expenses by date, then by time of entry, newest first', async () => {
  const { services } = await createTestApp({
    expenses: [
      buildExpense({ id: 'second', date: '2026-03-17', createdAt: 1 }),
      buildExpense({ id: 'third', date: '2026-03-01', createdAt: 3 }),
      buildExpense({ id: 'first', date: '2026-03-17', createdAt: 2 }),
    ],
  });

  expect((await services.expenses.listExpenses(null)).map(({ id }) => id)).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('lists each of many simultaneous expenses on exactly one page', async () => {
  const expenses = Array.from({ length: 60 }, () => buildExpense());
  const { services } = await createTestApp({ expenses });

  const firstPage = await services.expenses.listExpenses(null);
  const secondPage = await services.expenses.listExpenses(firstPage.at(-1));

  expect(firstPage).toHaveLength(50);
  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
    expenses.map(({ id }) => id).sort(),
  );
});

test('gives a linked expense the vehicle and purpose of its trip', async () => {
  const app = await createAppWithPlannedToll();

  const expense = await addExpense(app, { category: 'parking', tripId: TRIP.id });

  expect(expense).toMatchObject({ vehicleId: 'van', purpose: 'business' });
});

test('saves an expense unlinked if its trip was deleted', async () => {
  const app = await createTestApp();

  expect((await addExpense(app, { category: 'toll', tripId: 'deleted-trip' })).tripId).toBeNull();
});

test('saves an expense unlinked if its trip is unconfirmed', async () => {
  const app = await createTestApp({ trips: [buildTrip({ id: 'trip-1', reviewState: 'unconfirmed' })] });

  expect((await addExpense(app, { category: 'toll', tripId: 'trip-1' })).tripId).toBeNull();
});

test('replaces a planned toll that was corrected in the expense form with its receipt', async () => {
  const app = await createAppWithPlannedToll();
  await editExpense(app, PLANNED_TOLL, { amount: new Big(4) });

  const receipt = await addExpense(app, { category: 'toll', tripId: TRIP.id });

  expect(await app.services.expenses.listExpenses(null)).toEqual([receipt]);
});

test('replaces the planned toll when a stored receipt is linked later', async () => {
  const app = await createAppWithPlannedToll();
  const receipt = await addExpense(app, { category: 'toll' });

  await editExpense(app, receipt, { tripId: TRIP.id });

  expect(await app.services.expenses.getExpense(PLANNED_TOLL.id)).toBeNull();
});

test.each([
  ['no change', {}, 'plan'],
  ['another amount', { amount: new Big(4) }, 'trip'],
  ['another category', { category: 'parking' }, 'manual'],
  ['no trip', { tripId: null }, 'manual'],
  ['a photo', { photoPath: 'photos/toll.jpg' }, 'manual'],
])('sets the source of a planned toll that is saved with %s', async (_, changes, expectedSource) => {
  const app = await createAppWithPlannedToll();

  expect((await editExpense(app, PLANNED_TOLL, changes)).source).toBe(expectedSource);
});

test('offers the linked trip and the confirmed trips of the date and the day before', async () => {
  const { services } = await createTestApp({
    trips: [
      buildTrip({ id: 'linked', date: '2026-03-01' }),
      buildTrip({ id: 'too-early', date: '2026-03-15' }),
      buildTrip({ id: 'day-before', date: '2026-03-16' }),
      buildTrip({ id: 'same-day', date: '2026-03-17' }),
      buildTrip({ id: 'unconfirmed', date: '2026-03-17', reviewState: 'unconfirmed' }),
    ],
  });

  const trips = await services.expenses.listLinkableTrips({
    vehicleId: VEHICLE_ID,
    date: '2026-03-17',
    tripId: 'linked',
  });

  expect(trips.map(({ id }) => id)).toEqual(['same-day', 'day-before', 'linked']);
});

test('finds no duplicate for an edit that keeps the payment', async () => {
  const expense = buildExpense();
  const { services } = await createTestApp({ expenses: [expense, buildExpense()] });

  expect(await services.expenses.getSimilarExpenses({ ...expense, station: 'Shell' }, expense)).toEqual({});
});

test('finds a duplicate for an edit that takes the amount of another expense', async () => {
  const expense = buildExpense({ amount: new Big(6) });
  const otherExpense = buildExpense();
  const { services } = await createTestApp({ expenses: [expense, otherExpense] });

  const { duplicate } = await services.expenses.getSimilarExpenses(
    { ...expense, amount: new Big(60) },
    expense,
  );

  expect(duplicate).toEqual(otherExpense);
});

test('finds the planned toll when an unlinked receipt is moved to its vehicle', async () => {
  const app = await createAppWithPlannedToll();
  const receipt = await addExpense(app, { category: 'toll' });

  const { tripToll } = await app.services.expenses.getSimilarExpenses(
    { ...receipt, vehicleId: 'van' },
    receipt,
  );

  expect(tripToll).toEqual(PLANNED_TOLL);
});

test.each([
  ['22:30', undefined],
  ['23:30', PLANNED_TOLL],
])(
  'compares a receipt with the toll of a one-hour trip from %s the day before',
  async (time, expectedToll) => {
    const startAt = Date.parse(`2026-03-17T${time}Z`);
    const { services } = await createAppWithPlannedToll({ ...TRIP, startAt, endAt: startAt + 3_600_000 });

    const { tripToll } = await services.expenses.getSimilarExpenses(
      buildExpense({ category: 'toll', vehicleId: 'van', date: '2026-03-18' }),
    );

    expect(tripToll).toEqual(expectedToll);
  },
);
