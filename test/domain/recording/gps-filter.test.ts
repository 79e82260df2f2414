import fc from 'fast-check';
import {
  createFixBuffer,
  createSimulatedDrive,
  dropFix,
  recordLegs,
  shiftFix,
  START_AT,
} from './simulated-drive';

const ONE_KM = { speedKmh: 60, seconds: 60 };
const sumDistanceKm = (trips) => trips.reduce((totalKm, trip) => totalKm + trip.distanceKm, 0);

describe.each([
  { fault: 'a 0,0 fix', mapFix: (fix) => [{ ...fix, lat: 0, lng: 0 }] },
  { fault: 'a fix that is not a number', mapFix: (fix) => [{ ...fix, lat: Number.NaN }] },
  { fault: 'a jump of 200 m', mapFix: (fix) => [shiftFix(fix, 0, 0.2)] },
  { fault: 'a jump of 50 km', mapFix: (fix) => [shiftFix(fix, 50)] },
  { fault: 'an accuracy of 51 m', mapFix: (fix) => [{ ...shiftFix(fix, 0, 0.05), accuracyMeters: 51 }] },
  { fault: 'a negative accuracy', mapFix: (fix) => [{ ...shiftFix(fix, 0, 0.05), accuracyMeters: -1 }] },
  { fault: 'a repeated fix', mapFix: (fix) => [fix, fix] },
  { fault: 'an old fix', mapFix: (fix) => [fix, { ...fix, lat: 0, recordedAt: START_AT }] },
  { fault: 'a fix dated tomorrow', mapFix: (fix) => [{ ...fix, recordedAt: fix.recordedAt + 86_400_000 }] },
])('$fault', ({ mapFix }) => {
  test('changes no distance in a drive', () => {
    const trips = recordLegs(ONE_KM, { speedKmh: 60, seconds: 5, mapFix }, { speedKmh: 60, seconds: 55 });

    expect(trips).toMatchObject([{ distanceKm: expect.closeTo(2), isConfirmed: true }]);
  });

  test('is no movement of a parked vehicle', () => {
    const trips = recordLegs(
      ONE_KM,
      { speedKmh: 0, seconds: 60 },
      { speedKmh: 0, seconds: 5, mapFix },
      { speedKmh: 0, seconds: 60 },
    );

    expect(trips).toMatchObject([{ distanceKm: expect.closeTo(1), endAt: START_AT + 60_000 }]);
  });
});

test('a jump that lasts adds no distance', () => {
  const trips = recordLegs(
    ONE_KM,
    { speedKmh: 0, seconds: 10 },
    { speedKmh: 0, seconds: 120, mapFix: (fix) => [shiftFix(fix, 2)] },
    { speedKmh: 0, seconds: 60 },
  );

  expect(sumDistanceKm(trips)).toBeCloseTo(1);
});

test.each([null, -3.6, 0])('measures a drive by its positions when the reported speed is %s', (speedKmh) => {
  const trips = recordLegs({ ...ONE_KM, mapFix: (fix) => [{ ...fix, speedKmh }] });

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(1), isConfirmed: true }]);
});

test('parked drift of up to 20 m each way adds no distance', () => {
  const offsetMeters = fc.integer({ min: -20, max: 20 });
  const driftingFixes = fc.array(fc.tuple(offsetMeters, offsetMeters, fc.constantFrom(null, -3.6, 0, 2)), {
    minLength: 100,
    maxLength: 100,
  });

  const property = fc.property(driftingFixes, (fixes) => {
    const driftLegs = fixes.map(([northMeters, eastMeters, speedKmh]) => ({
      speedKmh: 0,
      seconds: 5,
      mapFix: (fix) => [{ ...shiftFix(fix, northMeters / 1000, eastMeters / 1000), speedKmh }],
    }));

    expect(sumDistanceKm(recordLegs(ONE_KM, { speedKmh: 0, seconds: 5 }, ...driftLegs))).toBeCloseTo(1);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('drift that begins with no stationary fix before it adds no distance', () => {
  const alternateEastAndWest = (fix) => [shiftFix(fix, 0, fix.recordedAt % 10_000 === 0 ? 0.01 : -0.01)];

  const trips = recordLegs(ONE_KM, { speedKmh: 0, seconds: 600, mapFix: alternateEastAndWest });

  expect(sumDistanceKm(trips)).toBeCloseTo(1, 1);
});

test('one late batch in reverse order gives the same trips as prompt fixes', () => {
  const legs = [ONE_KM, { speedKmh: 0, seconds: 400 }, ONE_KM];
  const drive = createSimulatedDrive();
  const { bufferedFixes, bufferFix } = createFixBuffer();
  legs.forEach((leg) => drive.playLeg({ ...leg, mapFix: bufferFix }));

  drive.sendFixes(bufferedFixes.reverse());

  expect(drive.finishTrips()).toEqual(recordLegs(...legs));
});

test('two different jumps in a row are no movement of a parked vehicle', () => {
  const trips = recordLegs(
    { speedKmh: 0, seconds: 5, mapFix: (fix) => [shiftFix(fix, 1)] },
    { speedKmh: 0, seconds: 5, mapFix: (fix) => [shiftFix(fix, 10)] },
    { speedKmh: 0, seconds: 60 },
    ONE_KM,
  );

  expect(sumDistanceKm(trips)).toBeCloseTo(1);
});

test('measures a drive back towards a distant last position', () => {
  const mapFix = (fix) => [shiftFix(fix, -200)];

  const trips = recordLegs(
    { speedKmh: 0, seconds: 3600, mapFix: dropFix },
    { speedKmh: 60, seconds: 65, mapFix },
  );

  expect(sumDistanceKm(trips)).toBeCloseTo(1);
});

test('positions that are repeated under new timestamps lose no distance', () => {
  let freshFix;
  function repeatEveryOtherFix(fix) {
    const isFresh = !freshFix || (fix.recordedAt - START_AT) % 10_000 === 0;
    if (isFresh) freshFix = fix;
    return [{ ...freshFix, recordedAt: fix.recordedAt }];
  }

  const trips = recordLegs({ speedKmh: 60, seconds: 120, mapFix: repeatEveryOtherFix }, ONE_KM);

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(3) }]);
});
