import {
  createSimulatedDrive,
  dropFix,
  PETROL_VEHICLE,
  recordLegs,
  shiftFix,
  START_AT,
} from './simulated-drive';

const ONE_KM = { speedKmh: 60, seconds: 60 };

describe.each([
  { source: 'the adapter', obd: {} },
  { source: 'GPS', obd: undefined },
])('measured by $source', ({ obd }) => {
  test.each([
    { stopSeconds: 299, expectedKind: 'live' },
    { stopSeconds: 300, expectedKind: 'parked' },
  ])('is $expectedKind after $stopSeconds s without movement', ({ stopSeconds, expectedKind }) => {
    const drive = createSimulatedDrive();
    drive.playLeg({ ...ONE_KM, obd });

    drive.playLeg({ speedKmh: 0, seconds: 5 });
    drive.waitSeconds(stopSeconds - 5);

    expect(drive.getPhaseKind()).toBe(expectedKind);
  });

  test('ends a trip at its last movement', () => {
    const [trip] = recordLegs({ ...ONE_KM, obd }, { speedKmh: 0, seconds: 200, obd });

    expect(trip.endAt).toBe(START_AT + 60_000);
  });

  test('does not merge two drives across a gap with no event at all', () => {
    const trips = recordLegs(
      { ...ONE_KM, obd },
      { speedKmh: 0, seconds: 300, mapFix: dropFix },
      { ...ONE_KM, obd },
    );

    expect(trips).toMatchObject([{ distanceKm: expect.closeTo(1) }, { distanceKm: expect.closeTo(1) }]);
  });

  test('starts no new trip for the rest of a drive that the user stopped', () => {
    const drive = createSimulatedDrive();
    drive.playLeg({ ...ONE_KM, obd });

    drive.sendEvent({ kind: 'user-stop' });
    drive.playLeg({ speedKmh: 60, seconds: 900, obd });

    expect(drive.finishTrips()).toMatchObject([{ distanceKm: expect.closeTo(1) }]);
  });

  test('records the drive that follows a Stop at a standstill', () => {
    const drive = createSimulatedDrive();
    drive.playLeg({ ...ONE_KM, obd });
    drive.playLeg({ speedKmh: 0, seconds: 5, obd });

    drive.sendEvent({ kind: 'user-stop' });
    drive.playLeg({ ...ONE_KM, obd });

    expect(drive.finishTrips()).toMatchObject([
      { distanceKm: expect.closeTo(1) },
      { distanceKm: expect.closeTo(1) },
    ]);
  });
});

test('does not restart a stopped trip because the engine still idles', () => {
  const drive = createSimulatedDrive();
  drive.playLeg({ speedKmh: 0, seconds: 5, obd: {} });

  drive.sendEvent({ kind: 'user-stop' });
  drive.playLeg({ speedKmh: 0, seconds: 60, obd: {} });

  expect(drive.getPhaseKind()).toBe('suppressed');
});

test('Start records again after a Stop in motion', () => {
  const drive = createSimulatedDrive();
  drive.playLeg(ONE_KM);
  drive.sendEvent({ kind: 'user-stop' });

  drive.sendEvent({ kind: 'user-start', vehicle: PETROL_VEHICLE });
  drive.playLeg(ONE_KM);

  expect(drive.finishTrips()).toHaveLength(2);
});

test('keeps one trip while a hybrid moves at 0 rpm', () => {
  const trips = recordLegs({ ...ONE_KM, obd: {} }, { speedKmh: 36, seconds: 400, obd: { rpm: 0 } });

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(5) }]);
});

test.each([
  { seconds: 29, expectedCount: 0 },
  { seconds: 31, expectedCount: 1 },
])('keeps $expectedCount trips of $seconds × 10 m', ({ seconds, expectedCount }) => {
  expect(recordLegs({ speedKmh: 36, seconds, obd: {} })).toHaveLength(expectedCount);
});

test('leaves out the walk after parking', () => {
  const trips = recordLegs(ONE_KM, { speedKmh: 0, seconds: 10 }, { speedKmh: 5, seconds: 1800 });

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(1), endAt: START_AT + 60_000 }]);
});

test('counts rolling into a parking space', () => {
  const [trip] = recordLegs(ONE_KM, { speedKmh: 9, seconds: 20 });

  expect(trip.distanceKm).toBeCloseTo(1.05);
});

test('keeps one GPS trip through a 10-minute queue at walking speed', () => {
  const trips = recordLegs(ONE_KM, { speedKmh: 6, seconds: 600 }, ONE_KM);

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(3) }]);
});

test('splits GPS trips at a 6-minute stop in which the driver walks away and back', () => {
  const turnAt = START_AT + 250_000;
  const walkAwayAndBack = (fix) => [shiftFix(fix, 0, 0.25 - Math.abs(fix.recordedAt - turnAt) / 720_000)];

  const trips = recordLegs(
    ONE_KM,
    { speedKmh: 0, seconds: 10 },
    { speedKmh: 0, seconds: 360, mapFix: walkAwayAndBack },
    ONE_KM,
  );

  expect(trips).toHaveLength(2);
});

test('goes on recording in a new trip after the clock is set back', () => {
  const drive = createSimulatedDrive();
  drive.playLeg({ ...ONE_KM, obd: {} });

  drive.waitSeconds(-3600);
  drive.playLeg({ ...ONE_KM, obd: {} });

  expect(drive.finishTrips()).toMatchObject([
    { distanceKm: expect.closeTo(1) },
    { distanceKm: expect.closeTo(1) },
  ]);
});
