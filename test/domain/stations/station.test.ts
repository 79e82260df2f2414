import { assert, double, property, record } from 'fast-check';
import { calculateDistanceKm } from '../../../src/domain/coordinates';
import { createSearchArea, selectNearbyStations } from '../../../src/domain/stations/station';

test('widens the search area by at least the distance that rounding moves its centre', () => {
  const positions = record({
    lat: double({ min: -90, max: 90, noNaN: true }),
    lng: double({ min: -180, max: 180, noNaN: true }),
  });

  assert(
    property(positions, (position) => {
      const area = createSearchArea(position);
      expect(calculateDistanceKm(area, position) + 10).toBeLessThanOrEqual(area.radiusKm);
    }),
    { seed: 1, examples: [[{ lat: 0.00499, lng: 0.00499 }]] },
  );
});

test('keeps the stations within 10 km of the exact position, nearest first', () => {
  const stations = [
    { id: '10.01 km', location: { lat: 0.09, lng: 0 } },
    { id: '9.99 km', location: { lat: 0.0898, lng: 0 } },
    { id: '1.11 km', location: { lat: 0.01, lng: 0 } },
  ];

  expect(selectNearbyStations(stations, { lat: 0, lng: 0 }).map(({ id }) => id)).toEqual([
    '1.11 km',
    '9.99 km',
  ]);
});
