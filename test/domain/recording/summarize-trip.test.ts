import { createSimulatedDrive, dropFix, PETROL_VEHICLE, recordLegs } from './simulated-drive';

const TEN_KM = { speedKmh: 60, seconds: 600 };

describe('confirmation of a GPS trip', () => {
  test.each([
    { speedKmh: 24, isConfirmed: false },
    { speedKmh: 26, isConfirmed: true },
    { speedKmh: 279, isConfirmed: true },
    { speedKmh: 281, isConfirmed: false },
    { speedKmh: 800, isConfirmed: false },
  ])('is $isConfirmed at $speedKmh km/h', ({ speedKmh, isConfirmed }) => {
    expect(recordLegs({ speedKmh, seconds: 120 })).toMatchObject([{ isConfirmed }]);
  });

  test('is false for a run with a 15-second sprint', () => {
    const trips = recordLegs(
      { speedKmh: 14, seconds: 120 },
      { speedKmh: 28, seconds: 15 },
      { speedKmh: 14, seconds: 60 },
    );

    expect(trips).toMatchObject([{ isConfirmed: false }]);
  });

  test.each([
    { adapterSearch: 'searching', isConfirmed: false },
    { adapterSearch: 'found', isConfirmed: true },
    { adapterSearch: 'none', isConfirmed: true },
  ])('is $isConfirmed when the adapter search is $adapterSearch', ({ adapterSearch, isConfirmed }) => {
    expect(recordLegs({ ...TEN_KM, adapterSearch })).toMatchObject([{ isConfirmed }]);
  });

  test('is true when the adapter was found and then lost', () => {
    const trips = recordLegs(
      { ...TEN_KM, adapterSearch: 'found' },
      { ...TEN_KM, adapterSearch: 'searching' },
    );

    expect(trips).toMatchObject([{ isConfirmed: true }]);
  });

  test('is true for a slow trip without its adapter that the user started', () => {
    const drive = createSimulatedDrive();

    drive.sendEvent({ kind: 'user-start', vehicle: PETROL_VEHICLE });
    drive.playLeg({ speedKmh: 15, seconds: 120, adapterSearch: 'searching' });

    expect(drive.finishTrips()).toMatchObject([{ isConfirmed: true }]);
  });
});

describe('fuel', () => {
  test.each([
    { signal: 'a fuel rate', obd: { fuelRateLph: 3 }, fuelL: 0.5, fuelMethod: 'measured' },
    { signal: 'airflow', obd: { airflowGramsPerSecond: 10 }, fuelL: 0.548, fuelMethod: 'estimated' },
    {
      signal: 'stale airflow at 0 rpm',
      obd: { rpm: 0, airflowGramsPerSecond: 10 },
      fuelL: 0,
      fuelMethod: 'measured',
    },
    { signal: 'no fuel signal', obd: {}, fuelL: 0.8, fuelMethod: 'rated' },
    { signal: 'no adapter', obd: undefined, fuelL: 0.8, fuelMethod: 'rated' },
  ])('is $fuelL L, $fuelMethod, for 10 km with $signal', ({ obd, fuelL, fuelMethod }) => {
    expect(recordLegs({ ...TEN_KM, obd })).toMatchObject([{ fuelL: expect.closeTo(fuelL, 3), fuelMethod }]);
  });

  test('is rated, not zero, while the fuel signal is missing', () => {
    const trips = recordLegs({ ...TEN_KM, obd: { fuelRateLph: 3 } }, { ...TEN_KM, obd: {} });

    expect(trips).toMatchObject([{ fuelL: expect.closeTo(1.3), fuelMethod: 'estimated' }]);
  });

  test('includes a warm-up that outlasts the parked timeout', () => {
    const [trip] = recordLegs(
      { speedKmh: 0, seconds: 540, obd: { fuelRateLph: 1 } },
      { ...TEN_KM, obd: { fuelRateLph: 3 } },
    );

    expect(trip.fuelL).toBeCloseTo(0.65);
  });

  test('keeps the airflow estimate before and after the correction factor', () => {
    const drive = createSimulatedDrive();
    drive.setAdapterVehicle({ fuelCorrectionFactor: 0.5 });

    drive.playLeg({ ...TEN_KM, obd: { airflowGramsPerSecond: 10 } });

    expect(drive.finishTrips()).toMatchObject([
      { uncorrectedAirflowFuelL: expect.closeTo(0.548, 3), airflowFuelL: expect.closeTo(0.274, 3) },
    ]);
  });
});

test('counts time in the green band out of the time that the engine ran', () => {
  const trips = recordLegs(
    { speedKmh: 60, seconds: 30, obd: { rpm: 2000 } },
    { speedKmh: 60, seconds: 10, obd: { rpm: 3200 } },
    { speedKmh: 60, seconds: 20, obd: { rpm: 0 } },
  );

  expect(trips).toMatchObject([{ greenBandSeconds: 30, engineOnSeconds: 40 }]);
});

test('extends odometer readings inside a trip to its start and end', () => {
  const readOdometer = (odometerKm) => ({ speedKmh: 60, seconds: 0, obd: { odometerKm } });
  const leg = { ...TEN_KM, obd: {} };

  const trips = recordLegs(leg, readOdometer(5010), leg, readOdometer(5020.2), leg);

  expect(trips).toMatchObject([{ startOdometerKm: 5000, endOdometerKm: 5030.2 }]);
});

test('gives no odometers when the reading does not advance', () => {
  const trips = recordLegs({ ...TEN_KM, obd: { odometerKm: 5000 } });

  expect(trips).toMatchObject([{ startOdometerKm: null, endOdometerKm: null }]);
});

test('gives no end position when GPS ended long before the trip did', () => {
  const trips = recordLegs({ ...TEN_KM, obd: {} }, { ...TEN_KM, obd: {}, mapFix: dropFix });

  expect(trips).toMatchObject([{ start: { lat: 0, lng: 10 }, end: null }]);
});
