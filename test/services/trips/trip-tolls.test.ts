import Big from 'big.js';
import { expenses } from '../../../src/database/schema/expenses';
import { buildTollReplacementStatements } from '../../../src/services/trip-tolls';
import { buildExpense, buildVehicle } from '../../support/builders';
import { createTestApp } from '../../support/test-app';
import {
  editTrip,
  OFFICE,
  offsetNorth,
  parseManualTrip,
  readExpenses,
  recordTrip,
  storePlannedRoute,
} from '../../support/trip-log';

let app;

beforeEach(async () => {
  app = await createTestApp({ vehicles: [buildVehicle(), buildVehicle({ id: 'van' })] });
  await storePlannedRoute(app);
});

async function describeExpenses() {
  return (await readExpenses(app)).map(
    ({ source, amount, tripId }) => `${source} ${amount}${tripId ? '' : ' unlinked'}`,
  );
}

async function saveReceipt(overrides) {
  const receipt = buildExpense({ category: 'toll', source: 'scan', amount: new Big(5), ...overrides });
  const replacementStatements = await buildTollReplacementStatements(app.database, receipt);
  await app.context.write([app.database.insert(expenses).values(receipt), ...replacementStatements]);
}

describe('a route that was handed off at 07:55', () => {
  test.each([
    ['starts 30 minutes later', { startAt: Date.parse('2026-03-17T08:25Z') }],
    ['ends 495 m from the destination', { end: offsetNorth(OFFICE, 495) }],
    ['is 10% longer', { distanceKm: 110 }],
    ['is 10% shorter', { distanceKm: 90 }],
  ])('adds its toll to a trip that %s', async (_description, overrides) => {
    await recordTrip(app, overrides);

    expect(await describeExpenses()).toEqual(['plan 4.5']);
  });

  test.each([
    ['starts 31 minutes later', { startAt: Date.parse('2026-03-17T08:26Z') }],
    [
      'ended before the handoff',
      { startAt: Date.parse('2026-03-17T07:30Z'), endAt: Date.parse('2026-03-17T07:54Z') },
    ],
    ['ends 505 m from the destination', { end: offsetNorth(OFFICE, 505) }],
    ['has no end position', { end: null }],
    ['is over 10% longer', { distanceKm: 110.1 }],
    ['is over 10% shorter', { distanceKm: 89.9 }],
    ['is unconfirmed', { isConfirmed: false }],
  ])('adds no toll to a trip that %s', async (_description, overrides) => {
    await recordTrip(app, overrides);

    expect(await describeExpenses()).toEqual([]);
  });

  test('adds nothing if its toll price is unknown', async () => {
    await storePlannedRoute(app, { tollPrice: null });

    await recordTrip(app);

    expect(await describeExpenses()).toEqual([]);
  });

  test('adds its toll to only the first matching trip', async () => {
    await recordTrip(app);
    await recordTrip(app, { startAt: Date.parse('2026-03-17T08:20Z') });

    expect(await describeExpenses()).toEqual(['plan 4.5']);
  });

  test('adds its toll once when an unconfirmed trip is confirmed with a double tap', async () => {
    const { id } = await recordTrip(app, { isConfirmed: false });

    await Promise.all([app.services.tripReview.confirmTrip(id), app.services.tripReview.confirmTrip(id)]);

    expect(await describeExpenses()).toEqual(['plan 4.5']);
  });

  test('withdraws its toll when the confirmation is undone', async () => {
    const trip = await recordTrip(app, { isConfirmed: false });
    await app.services.tripReview.confirmTrip(trip.id);

    await app.services.tripReview.restoreReview(trip);

    expect(await describeExpenses()).toEqual([]);
  });
});

describe('the toll field', () => {
  test.each([
    ['4.50', ['plan 4.5']],
    ['6,20', ['trip 6.2']],
    ['', []],
  ])('saved as %j over a planned toll leaves %j', async (toll, expectedExpenses) => {
    const { id } = await recordTrip(app);

    await editTrip(app, id, { toll });

    expect(await describeExpenses()).toEqual(expectedExpenses);
  });

  test('of a manual trip becomes an expense with its date and purpose', async () => {
    await app.services.tripEditing.addManualTrip(
      parseManualTrip(app, { date: '2026-03-02', distance: '10', purpose: 'business', toll: '3' }),
    );

    expect(await readExpenses(app)).toMatchObject([
      { category: 'toll', date: '2026-03-02', purpose: 'business', currency: 'EUR' },
    ]);
  });

  test('adds nothing beside a toll receipt', async () => {
    const { id } = await recordTrip(app);
    await saveReceipt({ tripId: id });

    await editTrip(app, id, { toll: '4.50' });

    expect(await describeExpenses()).toEqual(['scan 5']);
  });
});

describe('a receipt', () => {
  test('for a toll replaces the planned toll', async () => {
    const { id } = await recordTrip(app);

    await saveReceipt({ tripId: id });

    expect(await describeExpenses()).toEqual(['scan 5']);
  });

  test('for a second toll keeps the first', async () => {
    const { id } = await recordTrip(app);
    await saveReceipt({ tripId: id, source: 'manual' });

    await saveReceipt({ tripId: id });

    expect(await describeExpenses()).toEqual(['manual 5', 'scan 5']);
  });

  test('for parking keeps the planned toll', async () => {
    const { id } = await recordTrip(app);

    await saveReceipt({ tripId: id, category: 'parking' });

    expect(await describeExpenses()).toEqual(['plan 4.5', 'scan 5']);
  });

  test('that was saved during the drive is linked in place of the planned toll', async () => {
    await saveReceipt({ createdAt: Date.parse('2026-03-17T08:30Z') });

    await recordTrip(app);

    expect(await describeExpenses()).toEqual(['scan 5']);
  });

  test('that was saved before the drive stays unlinked', async () => {
    await saveReceipt({ createdAt: Date.parse('2026-03-17T07:00Z') });

    await recordTrip(app);

    expect(await describeExpenses()).toEqual(['scan 5 unlinked', 'plan 4.5']);
  });

  test('outlives its trip, unlike the planned toll', async () => {
    const { id } = await recordTrip(app);
    await saveReceipt({ tripId: id, category: 'parking' });

    await app.services.tripEditing.deleteTrip(id);

    expect(await describeExpenses()).toEqual(['scan 5 unlinked']);
  });
});

describe('a linked expense', () => {
  test('follows a swipe', async () => {
    const { id } = await recordTrip(app);

    await app.services.tripReview.classifyTrip(id, 'business');

    expect(await readExpenses(app)).toMatchObject([{ purpose: 'business' }]);
  });

  test('follows the purpose and vehicle saved in Trip Detail', async () => {
    const { id } = await recordTrip(app);

    await editTrip(app, id, { purpose: 'business', vehicleId: 'van' });

    expect(await readExpenses(app)).toMatchObject([{ purpose: 'business', vehicleId: 'van' }]);
  });
});
