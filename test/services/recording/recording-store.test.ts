import { createRecordingStore } from '../../../src/services/recording/recording-store';
import { buildSample, PETROL_VEHICLE } from '../../domain/recording/simulated-drive';
import { PAIRED_VEHICLE, startPairedApp, startRecordingApp } from '../../support/recording-app';
import { createTestApp } from '../../support/test-app';

/** The store of a process that is launched now. */
async function loadStore({ context }) {
  const store = createRecordingStore(context);
  await store.loadCheckpoint();
  return store;
}

const getTotals = ({ distance, fuel, engine }) => ({ distanceKm: distance.totalKm, fuel, engine });
const getLiveTotals = ({ recorder }) => getTotals(recorder.getSnapshot().liveTrip);
const loadTotals = async (app) => getTotals((await loadStore(app)).getState().phase.trip);

test.each([
  { source: 'the adapter', isInRange: true },
  { source: 'GPS after a drop', isInRange: false },
])('restores the exact totals at every second of a trip on $source', async ({ isInRange }) => {
  const app = await startPairedApp();
  await app.driveCar(5);
  app.ports.bluetooth.setInRange(isInRange);

  for (let second = 0; second < 25; second += 1) {
    await app.driveCar(1);

    expect(await loadTotals(app)).toEqual(getLiveTotals(app));
  }
});

test('restores the totals of samples whose write failed', async () => {
  const app = await startPairedApp();
  const connection = await app.ports.openSqlite();
  await app.driveCar(1);
  await connection.execute('PRAGMA query_only = ON');
  await app.driveCar(3, { speedKmh: 30 });

  await connection.execute('PRAGMA query_only = OFF');
  await app.driveCar(1);

  expect(await loadTotals(app)).toEqual(getLiveTotals(app));
});

test('restores the totals after the green band is edited in mid-trip', async () => {
  const app = await startPairedApp();
  await app.driveCar(1);

  await app.services.adapterSettings.saveEngineSettings(PAIRED_VEHICLE.id, { greenMaxRpm: 1800 });
  await app.driveCar(3);

  expect(await loadTotals(app)).toEqual(getLiveTotals(app));
});

test('restores a position that is at most 10 s old', async () => {
  const app = await startPairedApp();

  await app.driveCar(25);

  const { latest } = (await loadStore(app)).getState().gpsFilter.track;
  expect(app.ports.clock.getNow() - latest.recordedAt).toBeLessThanOrEqual(10_000);
});

test('does not restore the samples of another vehicle into the trip', async () => {
  const app = await createTestApp();
  const store = await loadStore(app);
  const vehicles = [PETROL_VEHICLE, { ...PETROL_VEHICLE, id: 'van' }];

  for (const vehicle of vehicles) {
    const sample = buildSample({ recordedAt: app.ports.clock.getNow(), speedKmh: 90 });
    store.applyEvent({ kind: 'sample', sample, vehicle }, sample.recordedAt);
    await store.saveChanges();
    await app.ports.clock.advanceTime(1000);
  }

  expect((await loadTotals(app)).distanceKm).toBe(0);
});

test('does not take 5 minutes of downtime for a tunnel', async () => {
  const app = await startRecordingApp();
  await app.driveCar(40);
  const store = await loadStore(app);

  store.applyEvent({ kind: 'tick' }, app.ports.clock.getNow() + 300_000);

  expect(store.getState().finishedTrips).toHaveLength(1);
});
