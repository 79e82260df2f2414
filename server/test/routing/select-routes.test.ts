import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectRoutes } from '../../src/routing/select-routes';
import { createCandidate, createPath } from '../support/provider-fixtures';

const TOLL = { hasToll: true };
const FERRY = { hasFerry: true };

function selectDistancesKm(...candidates) {
  return selectRoutes(candidates).map((route) => route.distanceMeters / 1000);
}

/** A path that leaves road 0 for `pointCount` of its 20 points. */
function createDetourPath(pointCount) {
  return [...createPath(1).slice(0, pointCount), ...createPath(0).slice(pointCount)];
}

test('selects nothing from no candidates', () => {
  assert.deepEqual(selectDistancesKm(), []);
});

test("keeps the provider's first route although three others burn less", () => {
  const distancesKm = selectDistancesKm(
    createCandidate(30, 20),
    createCandidate(26, 22),
    createCandidate(24, 22),
    createCandidate(22, 22),
  );

  assert.deepEqual(distancesKm, [30, 24, 22]);
});

test('omits a shorter route that burns more than the least-fuel route', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(14, 20),
    createCandidate(10, 27),
    createCandidate(11, 20),
  );

  assert.deepEqual(distancesKm, [14, 11]);
});

test('accepts a route that takes 1.25 times as long plus 2 minutes', () => {
  assert.deepEqual(selectDistancesKm(createCandidate(30, 20), createCandidate(20, 27)), [30, 20]);
});

test('rejects a route that exceeds the duration limit by one second', () => {
  assert.deepEqual(selectDistancesKm(createCandidate(30, 20), createCandidate(20, 27 + 1 / 60)), [30]);
});

test('offers a route once although several searches found it', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(30, 20),
    createCandidate(25, 22),
    createCandidate(30, 20),
    createCandidate(25, 22),
  );

  assert.deepEqual(distancesKm, [30, 25]);
});

for (const [savingPercent, expected] of [
  [0.4, [100]],
  [0.6, [100, 99.4]],
]) {
  test(`selects ${expected.length} of 2 nearly identical routes if the second saves ${savingPercent}%`, () => {
    const firstRoute = createCandidate(100, 100, { path: createPath(0) });
    const variant = createCandidate(100 - savingPercent, 100 - savingPercent, { path: createDetourPath(1) });

    assert.deepEqual(selectDistancesKm(firstRoute, variant), expected);
  });
}

for (const [pointCount, expected] of [
  [2, [30]],
  [3, [30, 31]],
]) {
  test(`selects ${expected.length} of 2 routes if the longer one differs in ${pointCount} of 20 points`, () => {
    const firstRoute = createCandidate(30, 20, { path: createPath(0) });
    const variant = createCandidate(31, 21, { path: createDetourPath(pointCount) });

    assert.deepEqual(selectDistancesKm(firstRoute, variant), expected);
  });
}

test('prefers a toll-free route of any duration to the next best route', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(30, 20, TOLL),
    createCandidate(25, 22, TOLL),
    createCandidate(27, 22, TOLL),
    createCandidate(60, 70),
  );

  assert.deepEqual(distancesKm, [30, 25, 60]);
});

test('chooses among toll-free routes by modelled fuel', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(30, 20, TOLL),
    createCandidate(25, 22, TOLL),
    createCandidate(60, 50),
    createCandidate(50, 55),
  );

  assert.deepEqual(distancesKm, [30, 25, 50]);
});

test('omits a toll-free route over the duration limit if another is within it', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(20, 20, TOLL),
    createCandidate(32, 27),
    createCandidate(25, 28),
  );

  assert.deepEqual(distancesKm, [20, 32]);
});

test('adds the fastest toll-free route if the first route also burns least', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(30, 20, TOLL),
    createCandidate(60, 50),
    createCandidate(50, 55),
  );

  assert.deepEqual(distancesKm, [30, 60, 50]);
});

test('omits the fastest toll-free route if it is shorter but burns more', () => {
  const distancesKm = selectDistancesKm(
    createCandidate(80, 47, TOLL),
    createCandidate(100, 47),
    createCandidate(102, 60),
  );

  assert.deepEqual(distancesKm, [80, 102]);
});

test('offers no ferry as a shortcut or as a way around a toll', () => {
  assert.deepEqual(selectDistancesKm(createCandidate(30, 20, TOLL), createCandidate(15, 22, FERRY)), [30]);
});

test('offers other ferry routes if the first route has a ferry', () => {
  assert.deepEqual(
    selectDistancesKm(createCandidate(30, 20, FERRY), createCandidate(15, 22, FERRY)),
    [30, 15],
  );
});
