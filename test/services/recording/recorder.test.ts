import { selectCheckpoint } from '../../../src/database/recorder-checkpoints';
import { tripSamples } from '../../../src/database/schema/recording';
import { vehicles } from '../../../src/database/schema/vehicles';
import { updateVehicle } from '../../../src/database/vehicles';
import { buildVehicle, VEHICLE_ID } from '../../support/builders';
import {
  PAIRED_VEHICLE,
  selectStoredTrips,
  startPairedApp,
  startRecordingApp,
} from '../../support/recording-app';
import { createTestApp } from '../../support/test-app';

const ONE_KM = expect.closeTo(1, 1);

test('records a drive for the vehicle of the adapter, not the active one', async () => {
  const app = await startRecordingApp({ vehicles: [buildVehicle({ id: 'active' }), PAIRED_VEHICLE] });

  await app.driveCar(40);
  await app.parkCar(300);

  expect(await selectStoredTrips(app)).toMatchObject([
    { vehicleId: VEHICLE_ID, source: 'obd', distanceKm: ONE_KM },
  ]);
});

test('keeps one trip while a second paired vehicle starts its engine in range', async () => {
  const van = buildVehicle({ id: 'van', adapterId: 'van-adapter' });
  const app = await startRecordingApp({ vehicles: [van, PAIRED_VEHICLE] });
  await app.driveCar(10);

  app.ports.bluetooth.addAdapter({ id: 'van-adapter', name: 'OBDII' }).setIgnition(true);
  await app.driveCar(30);
  await app.parkCar(300);

  expect(await selectStoredTrips(app)).toMatchObject([{ vehicleId: VEHICLE_ID, distanceKm: ONE_KM }]);
});

test('keeps one mixed trip through a drop and a reconnect', async () => {
  const app = await startPairedApp();
  await app.driveCar(40);

  app.ports.bluetooth.setInRange(false);
  await app.driveCar(40);
  app.ports.bluetooth.setInRange(true);
  await app.driveCar(40);
  await app.parkCar(300);

  expect(await selectStoredTrips(app)).toMatchObject([
    { distanceKm: expect.closeTo(3, 1), notes: expect.stringMatching(/mixed/i) },
  ]);
});

test.each([
  { bluetoothState: 'ready', reviewState: 'unconfirmed' },
  { bluetoothState: 'bluetooth-off', reviewState: 'unreviewed' },
])(
  'a drive away from the paired adapter is $reviewState when Bluetooth is $bluetoothState',
  async (testCase) => {
    const app = await startPairedApp();
    app.ports.bluetooth.setInRange(false);
    app.ports.bluetooth.setState(testCase.bluetoothState);

    await app.driveCar(40);
    await app.parkCar(300);

    expect(await selectStoredTrips(app)).toMatchObject([
      { source: 'gps', reviewState: testCase.reviewState },
    ]);
  },
);

test('stores a sample of the live trip at once', async () => {
  const app = await startPairedApp();

  await app.driveCar(10);

  const samples = await app.database.select().from(tripSamples);
  expect(samples.at(-1)).toMatchObject({
    recordedAt: app.ports.clock.getNow(),
    rpm: 2000,
    speedKmh: 90,
    fuelRateLph: 4.5,
  });
});

test.each([5, 40])('deletes the samples when a trip of %i s finishes', async (seconds) => {
  const app = await startPairedApp();
  await app.driveCar(seconds);

  await app.parkCar(300);

  expect(await app.database.select().from(tripSamples)).toEqual([]);
});

test('announces a data change for the finished trip and for no sample', async () => {
  const app = await startPairedApp();
  const onDataChange = jest.fn();
  app.context.dataChanges.subscribe(onDataChange);

  await app.driveCar(40);
  await app.parkCar(300);

  expect(onDataChange).toHaveBeenCalledTimes(1);
});

test('saves the live trip of a vehicle that is archived', async () => {
  const app = await startPairedApp();
  await app.driveCar(40);

  await app.context.write([updateVehicle(app.database, VEHICLE_ID, { isArchived: true })]);
  await app.driveCar(40);

  expect(await selectStoredTrips(app)).toMatchObject([{ distanceKm: ONE_KM }]);
});

test('discards the live trip of a vehicle that is deleted', async () => {
  const app = await startPairedApp();
  await app.driveCar(40);

  await app.context.write([app.database.delete(vehicles)]);
  await app.driveCar(5);

  expect(app.recorder.getSnapshot()).toMatchObject({ liveTrip: null, problem: null });
  expect(await selectStoredTrips(app)).toEqual([]);
});

test('stores no trip or position from deactivation onwards', async () => {
  const app = await startPairedApp();
  await app.driveCar(40);

  await app.recorder.deactivate();
  await app.driveCar(40);
  await app.parkCar(300);

  expect(await selectStoredTrips(app)).toEqual([]);
  expect(await selectCheckpoint(app.database)).toBeNull();
});

test('records again once it is reactivated', async () => {
  const app = await startPairedApp();
  await app.recorder.deactivate();

  await app.recorder.activate();
  await app.driveCar(40);
  await app.parkCar(300);

  expect(await selectStoredTrips(app)).toMatchObject([{ source: 'obd', distanceKm: ONE_KM }]);
});

test('keeps the live trip current while the database is busy', async () => {
  const app = await startPairedApp();
  await app.driveCar(5);
  jest.spyOn(await app.ports.openSqlite(), 'execute').mockReturnValue(new Promise(() => undefined));

  await app.driveCar(35);

  expect(app.recorder.getSnapshot().liveTrip.distance.totalKm).toEqual(ONE_KM);
});

test('recovers from a database that could not be read at activation', async () => {
  const { ports, services } = await createTestApp();
  const execute = jest
    .spyOn(await ports.openSqlite(), 'execute')
    .mockRejectedValue(new Error('disk I/O error'));
  await services.recorder.activate();

  execute.mockRestore();
  ports.backgroundExecution.enterForeground();
  await ports.clock.advanceTime(0);

  expect(ports.locationTracker.getAccuracy()).toBe('low-power');
});

describe('while writes fail', () => {
  async function driveWithFailingWrites() {
    const app = await startRecordingApp();
    const connection = await app.ports.openSqlite();
    await connection.execute('PRAGMA query_only = ON');
    await app.driveCar(40);
    await app.parkCar(300);
    return { ...app, connection };
  }

  test('shows the problem and reports it once', async () => {
    const { recorder, ports } = await driveWithFailingWrites();

    expect(recorder.getSnapshot().problem).toBe('storage-failed');
    expect(ports.crashReporter.reportedErrors).toHaveLength(1);
  });

  test('keeps the finished trip until it can be stored', async () => {
    const app = await driveWithFailingWrites();

    await app.connection.execute('PRAGMA query_only = OFF');
    await app.ports.clock.advanceTime(1000);

    expect(await selectStoredTrips(app)).toMatchObject([{ distanceKm: ONE_KM }]);
  });
});
