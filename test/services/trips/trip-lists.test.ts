import { buildTrip, buildVehicle } from '../../support/builders';
import { createTestApp } from '../../support/test-app';

const COMPLETE_FIELDS = { purpose: 'business', endLabel: 'Office', reason: 'Audit' };
const TEST_DATA = {
  vehicles: [buildVehicle(), buildVehicle({ id: 'van' })],
  trips: [
    buildTrip({ id: 'personal', date: '2026-03-01' }),
    buildTrip({ id: 'complete', date: '2026-03-02', ...COMPLETE_FIELDS }),
    buildTrip({ id: 'no-reason', date: '2026-03-03', ...COMPLETE_FIELDS, reason: null }),
    buildTrip({
      id: 'no-destination',
      date: '2026-03-04',
      ...COMPLETE_FIELDS,
      endLabel: null,
      vehicleId: 'van',
    }),
    buildTrip({
      id: 'unreviewed',
      date: '2026-03-05',
      ...COMPLETE_FIELDS,
      reason: 'Delivery',
      reviewState: 'unreviewed',
    }),
    buildTrip({ id: 'unconfirmed', date: '2026-03-06', purpose: 'business', reviewState: 'unconfirmed' }),
  ],
};

test.each([
  [{ kind: 'all' }, ['unconfirmed', 'unreviewed', 'no-destination', 'no-reason', 'complete', 'personal']],
  [{ kind: 'to-review' }, ['unconfirmed', 'unreviewed']],
  [{ kind: 'business' }, ['unreviewed', 'no-destination', 'no-reason', 'complete']],
  [{ kind: 'personal' }, ['personal']],
  [{ kind: 'incomplete' }, ['unreviewed', 'no-destination', 'no-reason']],
  [{ kind: 'incomplete', startDate: '2026-03-04', endDate: '2026-03-04' }, ['no-destination']],
  [{ kind: 'incomplete', vehicleIds: ['van'] }, ['no-destination']],
])('lists the trips for %j, newest first', async (filter, expectedIds) => {
  const { services } = await createTestApp(TEST_DATA);

  expect((await services.trips.listTrips(filter, null)).map((trip) => trip.id)).toEqual(expectedIds);
});

test('pages through trips with the same start without a gap or a repeat', async () => {
  const ids = Array.from({ length: 60 }, (_, index) => `trip-${199 - index}`);
  const { services } = await createTestApp({ trips: ids.map((id) => buildTrip({ id })) });

  const firstPage = await services.trips.listTrips({ kind: 'all' }, null);
  const secondPage = await services.trips.listTrips({ kind: 'all' }, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map((trip) => trip.id)).toEqual(ids);
});

test('counts unreviewed and unconfirmed trips as to review', async () => {
  const { services } = await createTestApp(TEST_DATA);

  expect(await services.trips.countTripsToReview()).toBe(2);
});

test('suggests each recent reason once, newest first', async () => {
  const { services } = await createTestApp(TEST_DATA);

  expect(await services.trips.listRecentReasons('business')).toEqual(['Delivery', 'Audit']);
});
