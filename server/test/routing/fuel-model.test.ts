import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateRelativeFuel } from '../../src/routing/fuel-model';

for (const [speedKmh, expected] of [
  [5, '47.01'],
  [10, '47.01'],
  [30, '29.76'],
  [60, '23.55'],
  [130, '28.17'],
  [180, '28.17'],
]) {
  test(`estimates ${expected} for 10 km at ${speedKmh} km/h`, () => {
    const fuel = estimateRelativeFuel({ distanceMeters: 10_000, durationSeconds: 36_000 / speedKmh });

    assert.equal(fuel.toFixed(2), expected);
  });
}

test('estimates 0 for a route of no length', () => {
  assert.equal(estimateRelativeFuel({ distanceMeters: 0, durationSeconds: 0 }), 0);
});
