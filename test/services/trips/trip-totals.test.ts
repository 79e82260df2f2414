import Big from 'big.js';
import { buildSavingTrip, buildVehicle, VEHICLE_ID } from '../../support/builders';
import { createTestApp } from '../../support/test-app';
import { serializeDecimals } from '../../support/trip-log';

/** A Wednesday. */
const TODAY = '2026-03-18';

function createApp(trips) {
  return createTestApp({
    vehicles: [buildVehicle(), buildVehicle({ id: 'van' })],
    prices: { regular: '1.5' },
    trips,
  });
}

async function readOverview({ services }) {
  return serializeDecimals(await services.trips.getVehicleOverview(VEHICLE_ID, TODAY));
}

test('the week starts on Monday', async () => {
  const { services } = await createApp([
    buildSavingTrip({ date: '2026-03-15' }),
    buildSavingTrip({ date: '2026-03-16' }),
  ]);

  const { savings } = await services.trips.getWeekTotals(VEHICLE_ID, TODAY);

  expect(serializeDecimals(savings)).toEqual([{ amount: '3', currency: 'EUR', percent: '25' }]);
});

test('sums savings for this week, this month and all time', async () => {
  const app = await createApp(
    ['2025-06-01', '2026-02-28', '2026-03-01', '2026-03-16'].map((date) => buildSavingTrip({ date })),
  );

  const { thisWeek, thisMonth, allTime } = await readOverview(app);

  expect([thisWeek, thisMonth, allTime].map(({ savings }) => savings[0].amount)).toEqual(['3', '6', '12']);
});

test('charts eight weeks, empty ones included', async () => {
  const app = await createApp(
    ['2026-01-25', '2026-01-26', '2026-03-09', '2026-03-15'].map((date) => buildSavingTrip({ date })),
  );

  expect((await readOverview(app)).weeks.map((week) => week.tripCount)).toEqual([1, 0, 0, 0, 0, 0, 2, 0]);
});

test('keeps negative savings', async () => {
  const app = await createApp([buildSavingTrip({ date: TODAY, fuelL: new Big(10) })]);

  expect((await readOverview(app)).thisWeek.savings).toMatchObject([{ amount: '-3', percent: '-25' }]);
});

test('averages consumption as total fuel over total distance', async () => {
  const app = await createApp([
    buildSavingTrip({ date: TODAY }),
    buildSavingTrip({ date: TODAY, distanceKm: new Big(20) }),
  ]);

  expect((await readOverview(app)).allTime.averageLPer100).toBe('10');
});

test.each([
  ['an unconfirmed trip', { reviewState: 'unconfirmed' }],
  ['a trip of another vehicle', { vehicleId: 'van' }],
])('excludes %s from every total', async (_description, overrides) => {
  const app = await createApp([buildSavingTrip({ date: TODAY, ...overrides })]);

  expect(await readOverview(app)).toEqual(await readOverview(await createApp([])));
});

test('counts the distance and CO2 of a trip with no price, and no money', async () => {
  const app = await createTestApp({ trips: [buildSavingTrip({ date: TODAY })] });

  expect((await readOverview(app)).allTime).toMatchObject({
    distanceKm: '100',
    co2Kg: '13.86',
    savings: [],
    costs: [],
  });
});

test('keeps the savings of each currency apart', async () => {
  const app = await createApp([buildSavingTrip({ date: '2026-03-16' }), buildSavingTrip({ date: TODAY })]);
  app.ports.clock.setTime('2026-03-17T00:00Z');
  await app.services.settings.updateSettings({ currency: 'GBP' });
  await app.services.fuelPrices.addPrice('regular', new Big(1));

  expect((await readOverview(app)).allTime.savings).toMatchObject([
    { amount: '3', currency: 'EUR' },
    { amount: '2', currency: 'GBP' },
  ]);
});
