import { createFixBuffer, createSimulatedDrive, dropFix, recordLegs } from './simulated-drive';

const GPS_KM = { speedKmh: 60, seconds: 60 };
const OBD_KM = { ...GPS_KM, obd: { fuelRateLph: 3 } };

test('counts a distance once when both the adapter and GPS measure it', () => {
  expect(recordLegs(OBD_KM)).toMatchObject([
    { source: 'obd', isMixed: false, distanceKm: expect.closeTo(1) },
  ]);
});

test('continues on GPS after a drop, as a mixed trip', () => {
  expect(recordLegs(OBD_KM, GPS_KM)).toMatchObject([
    { source: 'obd', isMixed: true, distanceKm: expect.closeTo(2) },
  ]);
});

test('resumes the same trip after a reconnect, with rated fuel for the drop', () => {
  const trips = recordLegs(OBD_KM, { speedKmh: 60, seconds: 600 }, OBD_KM);

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(12), fuelL: expect.closeTo(0.9, 3) }]);
});

test('interpolates across 15 s with no sample', () => {
  const trips = recordLegs(OBD_KM, { speedKmh: 60, seconds: 15 }, OBD_KM);

  expect(trips).toMatchObject([{ isMixed: false, distanceKm: expect.closeTo(2.25), fuelMethod: 'measured' }]);
});

test('recovers distance and fuel across a gap in both samples and fixes', () => {
  const trips = recordLegs(OBD_KM, { speedKmh: 60, seconds: 120, mapFix: dropFix }, OBD_KM);

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(4), fuelL: expect.closeTo(0.26, 3) }]);
});

test('takes distance from GPS and fuel from a car that gives no speed', () => {
  const obd = { speedKmh: null, fuelRateLph: 3 };

  const trips = recordLegs({ speedKmh: 60, seconds: 600, obd }, { speedKmh: 0, seconds: 1, obd });

  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(10), fuelL: expect.closeTo(0.5) }]);
});

test('fixes that arrive after their adapter trip has finished do not repeat it', () => {
  const drive = createSimulatedDrive();
  const { bufferedFixes, bufferFix } = createFixBuffer();
  drive.playLeg({ ...OBD_KM, mapFix: bufferFix });
  drive.waitSeconds(300);

  drive.sendFixes(bufferedFixes);

  expect(drive.finishTrips()).toHaveLength(1);
});

describe('park and ride', () => {
  const WALK = [
    { speedKmh: 0, seconds: 10 },
    { speedKmh: 5, seconds: 120 },
  ];
  const TRAIN = { speedKmh: 100, seconds: 360 };

  test('keeps a train ride out of the drive before it', () => {
    const trips = recordLegs(OBD_KM, { speedKmh: 0, seconds: 5, obd: {} }, ...WALK, TRAIN);

    expect(trips).toMatchObject([{ source: 'obd', distanceKm: expect.closeTo(1) }, { source: 'gps' }]);
  });

  test('keeps a train ride out of the drive after it', () => {
    const trips = recordLegs(TRAIN, ...WALK, { speedKmh: 0, seconds: 5, obd: {} }, OBD_KM);

    expect(trips).toMatchObject([{ source: 'gps' }, { source: 'obd', distanceKm: expect.closeTo(1) }]);
  });
});

describe('the adapter of another vehicle', () => {
  function recordVanAfter(...legs) {
    const drive = createSimulatedDrive();
    legs.forEach(drive.playLeg);
    drive.setAdapterVehicle({ id: 'van' });
    drive.playLeg(OBD_KM);
    return drive.finishTrips();
  }

  test('identifies the vehicle of a drive that began on GPS', () => {
    expect(recordVanAfter(GPS_KM)).toMatchObject([{ vehicleId: 'van', distanceKm: expect.closeTo(2) }]);
  });

  test.each([GPS_KM, OBD_KM])('starts its own trip after a 2-minute change of vehicles', (firstLeg) => {
    const trips = recordVanAfter(firstLeg, { speedKmh: 0, seconds: 120 });

    expect(trips).toMatchObject([{ vehicleId: 'vehicle-1' }, { vehicleId: 'van' }]);
  });

  test('replaces a trip that has only idled, as soon as it moves', () => {
    const trips = recordVanAfter({ speedKmh: 0, seconds: 30, obd: {} });

    expect(trips).toMatchObject([{ vehicleId: 'van', isMixed: false, fuelSignalKm: expect.closeTo(1) }]);
  });

  test.each([2000, null])('is ignored while the adapter of the trip responds with %s rpm', (rpm) => {
    const drive = createSimulatedDrive();
    drive.playLeg({ ...GPS_KM, obd: { rpm } });

    drive.setAdapterVehicle({ id: 'van' });
    drive.playLeg({ speedKmh: 0, seconds: 1, obd: {} });

    expect(drive.getState().phase.trip.vehicle.id).toBe('vehicle-1');
  });
});
