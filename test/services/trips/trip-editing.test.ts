import Big from 'big.js';
import { buildTrip, buildVehicle } from '../../support/builders';
import { createTestApp } from '../../support/test-app';
import { editTrip, parseManualTrip, readTrip, serializeDecimals } from '../../support/trip-log';

async function addManualTrip(app, typedFields) {
  await app.services.tripEditing.addManualTrip(parseManualTrip(app, { distance: '100', ...typedFields }));
  const [trip] = await app.services.trips.listTrips({ kind: 'all' }, null);
  return trip;
}

/** The price rises from 1.50 to 2.00 at noon on 2026-03-18. */
async function createAppWithPriceRise() {
  const app = await createTestApp({ prices: { regular: '1.5' } });
  await app.services.fuelPrices.addPrice('regular', new Big(2));
  app.ports.clock.setTime('2026-03-20T12:00Z');
  return app;
}

test.each([
  ['2026-03-17', '12'],
  ['2026-03-18', '16'],
])('prices a manual trip on %s at the latest price of that date', async (date, expectedCost) => {
  const app = await createAppWithPriceRise();

  expect((await addManualTrip(app, { date })).cost.toString()).toBe(expectedCost);
});

test('keeps the manual trips of a past date in the order of entry', async () => {
  const app = await createTestApp();
  const descendingIds = ['c', 'b', 'a'];
  app.ports.createId = () => descendingIds.shift();

  for (const reason of ['First', 'Second', 'Third']) await addManualTrip(app, { date: '2026-03-10', reason });

  const trips = await app.services.trips.listTrips({ kind: 'all' }, null);
  expect(trips.map((trip) => trip.reason)).toEqual(['Third', 'Second', 'First']);
});

test('saves a manual trip with no cost when there is no price', async () => {
  expect((await addManualTrip(await createTestApp())).cost).toBeNull();
});

test('reprices a manual trip whose date is corrected', async () => {
  const app = await createAppWithPriceRise();
  const { id } = await addManualTrip(app, { date: '2026-03-19' });

  await editTrip(app, id, { date: '2026-03-10' });

  expect((await readTrip(app, id)).cost.toString()).toBe('12');
});

test('applies a vehicle and a distance correction together', async () => {
  const van = buildVehicle({ id: 'van', fuelGrade: 'diesel', ratedLPer100: new Big(10) });
  const app = await createTestApp({
    vehicles: [buildVehicle(), van],
    prices: { regular: '1.5', diesel: '2' },
    trips: [buildTrip({ id: 'trip' })],
  });

  await editTrip(app, 'trip', { vehicleId: 'van', distance: '50' });

  expect(serializeDecimals(await readTrip(app, 'trip'))).toMatchObject({
    vehicleId: 'van',
    fuelL: '5',
    cost: '10',
    baselineCost: '10',
    co2Kg: '13.4',
  });
});

test('corrects a distance with the rating that the trip was driven with', async () => {
  const app = await createTestApp({ trips: [buildTrip({ id: 'trip', ratedLPer100: new Big(6) })] });

  await editTrip(app, 'trip', { distance: '50' });

  expect((await readTrip(app, 'trip')).fuelL.toString()).toBe('3');
});

test('marks a saved trip as reviewed', async () => {
  const app = await createTestApp({ trips: [buildTrip({ id: 'trip', reviewState: 'unreviewed' })] });

  await editTrip(app, 'trip', {});

  expect(await app.services.trips.countTripsToReview()).toBe(0);
});

test('looks for duplicates only among trips of the same vehicle and date', async () => {
  const app = await createTestApp({
    vehicles: [buildVehicle(), buildVehicle({ id: 'van' })],
    trips: [buildTrip({ date: '2026-03-16' }), buildTrip({ date: '2026-03-17', vehicleId: 'van' })],
  });
  const { details } = parseManualTrip(app, { date: '2026-03-17', distance: '100' });

  expect(await app.services.tripEditing.listDuplicateTrips(details)).toEqual([]);
});
