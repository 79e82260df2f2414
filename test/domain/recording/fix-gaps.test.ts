import { createSimulatedDrive, dropFix, recordLegs } from './simulated-drive';

const ONE_KM = { speedKmh: 60, seconds: 60 };

const buildGap = (speedKmh, minutes) => ({ speedKmh, seconds: minutes * 60, mapFix: dropFix });
const listDistancesKm = (trips) => trips.map(({ distanceKm }) => Number(distanceKm.toFixed(1)));

test.each([
  { minutes: 1, expectedKm: 3 },
  { minutes: 10, expectedKm: 12 },
  { minutes: 29, expectedKm: 31 },
])('a tunnel of $minutes minutes is part of one trip', ({ minutes, expectedKm }) => {
  expect(listDistancesKm(recordLegs(ONE_KM, buildGap(60, minutes), ONE_KM))).toEqual([expectedKm]);
});

test.each([
  { stopMinutes: 4, expectedKm: [12] },
  { stopMinutes: 6, expectedKm: [1, 11] },
])('a 10 km gap with time for a $stopMinutes-minute stop gives $expectedKm km', (testCase) => {
  const trips = recordLegs(ONE_KM, buildGap(60, 10), buildGap(0, testCase.stopMinutes), ONE_KM);

  expect(listDistancesKm(trips)).toEqual(testCase.expectedKm);
});

test('two drives do not merge across a gap that no road vehicle could cover', () => {
  const trips = recordLegs(ONE_KM, buildGap(600, 10), { speedKmh: 60, seconds: 65 });

  expect(listDistancesKm(trips)).toEqual([1, 1]);
});

test('two hours with no fix add no distance', () => {
  const trips = recordLegs(ONE_KM, buildGap(60, 120), { speedKmh: 0, seconds: 10 }, ONE_KM);

  expect(listDistancesKm(trips)).toEqual([1, 1]);
});

test('a gap after the adapter measured a stop is not a tunnel', () => {
  const adapterKm = { ...ONE_KM, obd: {} };

  const trips = recordLegs(adapterKm, { speedKmh: 0, seconds: 1, obd: {} }, buildGap(60, 10), adapterKm);

  expect(listDistancesKm(trips)).toEqual([1, 1]);
});

test.each([
  { speedKmh: 24, gapSeconds: 300, expectedKind: 'parked' },
  { speedKmh: 25, gapSeconds: 1799, expectedKind: 'live' },
  { speedKmh: 25, gapSeconds: 1800, expectedKind: 'parked' },
])('is $expectedKind $gapSeconds s after a last fix at $speedKmh km/h', (testCase) => {
  const drive = createSimulatedDrive();
  drive.playLeg({ speedKmh: testCase.speedKmh, seconds: 120 });

  drive.waitSeconds(testCase.gapSeconds);

  expect(drive.getPhaseKind()).toBe(testCase.expectedKind);
});
