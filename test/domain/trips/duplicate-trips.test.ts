import Big from 'big.js';
import { findDuplicateTrips } from '../../../src/domain/trips/duplicate-trips';
import { buildTrip } from '../../support/builders';

function buildLeg(id, distanceKm, overrides = {}) {
  return buildTrip({ id, distanceKm: new Big(distanceKm), ...overrides });
}

function buildOdometers(startKm, endKm) {
  return { startOdometerKm: new Big(startKm), endOdometerKm: new Big(endKm) };
}

function findDuplicateIds(manualTrip, dayTrips) {
  return findDuplicateTrips(manualTrip, dayTrips).map((trip) => trip.id);
}

test.each([
  [89.9, []],
  [90, ['recorded']],
  [110, ['recorded']],
  [110.1, []],
])('compares %d km with a recorded 100 km', (distanceKm, expectedIds) => {
  expect(findDuplicateIds(buildLeg('manual', distanceKm), [buildLeg('recorded', 100)])).toEqual(expectedIds);
});

test('matches one entry for a drive that was recorded as there and back', () => {
  const dayTrips = [buildLeg('errand', 20), buildLeg('outbound', 50), buildLeg('return', 52)];

  expect(findDuplicateIds(buildLeg('manual', 100), dayTrips)).toEqual(['outbound', 'return']);
});

test('matches one entry for a whole day of recorded trips', () => {
  const dayTrips = [buildLeg('first', 30), buildLeg('second', 30), buildLeg('third', 40)];

  expect(findDuplicateIds(buildLeg('manual', 100), dayTrips)).toEqual(['first', 'second', 'third']);
});

test('ignores a manual trip of the same length, which is usually the way back', () => {
  expect(findDuplicateIds(buildLeg('return', 50), [buildLeg('outbound', 50, { source: 'manual' })])).toEqual(
    [],
  );
});

test('matches overlapping odometer readings whatever the distance', () => {
  const recordedTrip = buildLeg('recorded', 20, buildOdometers(1010, 1030));

  expect(findDuplicateIds(buildLeg('manual', 100, buildOdometers(1000, 1100)), [recordedTrip])).toEqual([
    'recorded',
  ]);
});

test('ignores an odometer overlap that comes from rounding', () => {
  const recordedTrip = buildLeg('recorded', 20, buildOdometers(980.6, 1000.6));

  expect(findDuplicateIds(buildLeg('manual', 100, buildOdometers(1000, 1100)), [recordedTrip])).toEqual([]);
});
