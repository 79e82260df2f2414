import Big from 'big.js';
import { buildVehicle } from '../../support/builders';
import { createTestApp } from '../../support/test-app';
import { describeExpenses, saveTollReceipt } from '../../support/tolls';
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

describe('a route that was handed off at 07:55', () => {
  test.each([
    ['starts 30 minutes later', { startAt: Date.parse('2026-03-17T08:25Z') }],
    ['ends 495 m from the destination', { end: offsetNorth(OFFICE, 495) }],
    ['is 10% longer', { distanceKm: 110 }],
    ['is 10% shorter', { distanceKm: 90 }],
  ])('adds its toll to a trip that %s', async (_description, overrides) => {
    await recordTrip(app, overrides);

    expect(await describeExpenses(app)).toEqual(['plan 4.5']);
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

    expect(await describeExpenses(app)).toEqual([]);
  });

  test('adds its toll in the currency of the route', async () => {
    await storePlannedRoute(app, { currency: 'CHF' });

    await recordTrip(app);

    expect(await readExpenses(app)).toMatchObject([{ currency: 'CHF' }]);
  });

  test('adds nothing if its toll price is unknown', async () => {
    await storePlannedRoute(app, { tollPrice: null });

    await recordTrip(app);

    expect(await describeExpenses(app)).toEqual([]);
  });

  test('adds its toll to only the first matching trip', async () => {
    await recordTrip(app);
    await recordTrip(app, { startAt: Date.parse('2026-03-17T08:20Z') });

    expect(await describeExpenses(app)).toEqual(['plan 4.5']);
  });

  test('adds its toll once when an unconfirmed trip is confirmed with a double tap', async () => {
    const { id } = await recordTrip(app, { isConfirmed: false });

    await Promise.all([app.services.tripReview.confirmTrip(id), app.services.tripReview.confirmTrip(id)]);

    expect(await describeExpenses(app)).toEqual(['plan 4.5']);
  });

  test('withdraws its toll when the confirmation is undone', async () => {
    const trip = await recordTrip(app, { isConfirmed: false });
    await app.services.tripReview.confirmTrip(trip.id);

    await app.services.tripReview.restoreReview(trip);

    expect(await describeExpenses(app)).toEqual([]);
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

    expect(await describeExpenses(app)).toEqual(expectedExpenses);
  });

  test('of a manual trip becomes an expense with its date and purpose', async () => {
    await app.services.tripEditing.addManualTrip(
      parseManualTrip(app, { date: '2026-03-02', distance: '10', purpose: 'business', toll: '3' }),
    );

    expect(await readExpenses(app)).toMatchObject([
      { category: 'toll', date: '2026-03-02', purpose: 'business', currency: 'EUR' },
    ]);
  });

  test('follows a corrected date of its trip', async () => {
    await app.services.tripEditing.addManualTrip(parseManualTrip(app, { distance: '10', toll: '3' }));
    const [{ tripId }] = await readExpenses(app);

    await editTrip(app, tripId, { date: '2026-02-27' });

    expect(await readExpenses(app)).toMatchObject([{ date: '2026-02-27' }]);
  });

  test.each([
    ['the same payment', {}, ['manual 5']],
    ['another amount', { amount: new Big(6) }, ['manual 6 unlinked', 'trip 5']],
    ['another currency', { currency: 'GBP' }, ['manual 5 unlinked', 'trip 5']],
    ['another date', { date: '2026-03-18' }, ['manual 5 unlinked', 'trip 5']],
    ['another vehicle', { vehicleId: 'van' }, ['manual 5 unlinked', 'trip 5']],
  ])(
    'is compared with an unlinked receipt that has %s',
    async (_description, overrides, expectedExpenses) => {
      await saveTollReceipt(app, overrides);

      await app.services.tripEditing.addManualTrip(
        parseManualTrip(app, { date: '2026-03-17', distance: '10', toll: '5' }),
      );

      expect(await describeExpenses(app)).toEqual(expectedExpenses);
    },
  );

  test('corrected to the amount of an unlinked receipt is replaced by that receipt', async () => {
    const { id } = await recordTrip(app);
    await saveTollReceipt(app);

    await editTrip(app, id, { toll: '5' });

    expect(await describeExpenses(app)).toEqual(['manual 5']);
  });

  test('adds nothing beside a toll receipt', async () => {
    const { id } = await recordTrip(app);
    await saveTollReceipt(app, { tripId: id });

    await editTrip(app, id, { toll: '4.50' });

    expect(await describeExpenses(app)).toEqual(['manual 5']);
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
