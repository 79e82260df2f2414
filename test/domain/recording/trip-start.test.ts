import { createSimulatedDrive, dropFix, PETROL_VEHICLE, recordLegs, START_AT } from './simulated-drive';

test.each([
  { rpm: 800, speedKmh: 0, expectedKind: 'live' },
  { rpm: 0, speedKmh: 1, expectedKind: 'live' },
  { rpm: 0, speedKmh: 0, expectedKind: 'parked' },
])('is $expectedKind after a sample of $rpm rpm and $speedKmh km/h', ({ rpm, speedKmh, expectedKind }) => {
  const drive = createSimulatedDrive();

  drive.playLeg({ speedKmh, seconds: 1, obd: { rpm } });

  expect(drive.getPhaseKind()).toBe(expectedKind);
});

test.each([
  { speedKmh: 25, secondsAfterFirstFix: 10, expectedKind: 'live' },
  { speedKmh: 25, secondsAfterFirstFix: 5, expectedKind: 'detecting' },
  { speedKmh: 24, secondsAfterFirstFix: 55, expectedKind: 'detecting' },
  { speedKmh: 11, secondsAfterFirstFix: 60, expectedKind: 'live' },
  { speedKmh: 9.9, secondsAfterFirstFix: 600, expectedKind: 'parked' },
])('is $expectedKind after GPS has shown $speedKmh km/h for $secondsAfterFirstFix s', (testCase) => {
  const drive = createSimulatedDrive();

  drive.playLeg({ speedKmh: testCase.speedKmh, seconds: 5 + testCase.secondsAfterFirstFix });

  expect(drive.getPhaseKind()).toBe(testCase.expectedKind);
});

test('dates a GPS trip from its first movement and counts the detection window', () => {
  const [trip] = recordLegs({ speedKmh: 0, seconds: 120 }, { speedKmh: 18, seconds: 200 });

  expect(trip).toMatchObject({
    startAt: START_AT + 120_000,
    distanceKm: expect.closeTo(1),
    start: { lat: 0, lng: 10 },
  });
});

test('counts 15 minutes of stop-and-go traffic before the start is detected', () => {
  const hundredMeters = [
    { speedKmh: 18, seconds: 20 },
    { speedKmh: 0, seconds: 40 },
  ];

  const trips = recordLegs(...Array(15).fill(hundredMeters).flat(), { speedKmh: 60, seconds: 60 });

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(2.5), startAt: START_AT }]);
});

test('dates an adapter trip from its first movement, not from the engine start', () => {
  const [trip] = recordLegs({ speedKmh: 0, seconds: 90, obd: {} }, { speedKmh: 60, seconds: 60, obd: {} });

  expect(trip.startAt).toBe(START_AT + 90_000);
});

test('leaves out the walk to the vehicle', () => {
  const [trip] = recordLegs(
    { speedKmh: 5, seconds: 400 },
    { speedKmh: 0, seconds: 20 },
    { speedKmh: 60, seconds: 60 },
  );

  expect(trip.distanceKm).toBeCloseTo(1);
});

describe('after a night with no fixes', () => {
  function driveUnobserved() {
    const drive = createSimulatedDrive();
    drive.waitSeconds(8 * 3600);
    drive.playLeg({ speedKmh: 60, seconds: 120, mapFix: dropFix });
    return drive;
  }

  test('counts the distance driven before the geofence woke the app', () => {
    const drive = driveUnobserved();

    drive.sendEvent({ kind: 'geofence-exit' });
    drive.playLeg({ speedKmh: 60, seconds: 60 });

    expect(drive.finishTrips()).toMatchObject([
      { distanceKm: expect.closeTo(3), start: { lat: 0, lng: 10 } },
    ]);
  });

  test('does not count a distance that no departure explains', () => {
    const drive = driveUnobserved();

    drive.playLeg({ speedKmh: 60, seconds: 65 });

    expect(drive.finishTrips()[0].distanceKm).toBeCloseTo(1);
  });
});

test('does not count a walk that only low-power fixes saw', () => {
  const drive = createSimulatedDrive();
  drive.playLeg({
    speedKmh: 5,
    seconds: 900,
    mapFix: (fix) => [{ ...fix, accuracyMeters: 65, speedKmh: null }],
  });

  drive.sendEvent({ kind: 'geofence-exit' });
  drive.playLeg({ speedKmh: 60, seconds: 65 });

  expect(drive.finishTrips()[0].distanceKm).toBeCloseTo(1);
});

test('Start makes a parked vehicle live', () => {
  const drive = createSimulatedDrive();

  drive.sendEvent({ kind: 'user-start', vehicle: PETROL_VEHICLE });

  expect(drive.getPhaseKind()).toBe('live');
});

test('Start does not count a distance covered while GPS was off', () => {
  const drive = createSimulatedDrive();
  drive.playLeg({ speedKmh: 4, seconds: 360, mapFix: dropFix });

  drive.sendEvent({ kind: 'user-start', vehicle: PETROL_VEHICLE });
  drive.playLeg({ speedKmh: 0, seconds: 5 });
  drive.playLeg({ speedKmh: 60, seconds: 60 });

  expect(drive.finishTrips()[0].distanceKm).toBeCloseTo(1);
});
