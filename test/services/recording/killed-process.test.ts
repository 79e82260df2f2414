import fc from 'fast-check';
import { buildVehicle } from '../../support/builders';
import { createEmptyApp, createTestApp } from '../../support/test-app';
import { createDriver, PAIRED_VEHICLE, selectStoredTrips } from '../../support/recording-app';

const KM_PER_SECOND = 0.025;
const DRIVE_SECONDS = 40;
const PARKED_SECONDS = 310;
/** The event in flight at the kill, and the fix that the filter holds back. */
const TOLERANCE_KM = 3 * KM_PER_SECOND;

/** Starts a process that is killed, without any clean-up, in place of its SQL statement number `killIndex`. */
async function startProcess(ports, killIndex = Infinity) {
  const connection = await ports.openSqlite();
  const status = { isKilled: false };
  let statementCount = 0;

  async function executeUntilKill(sql, parameters) {
    statementCount += 1;
    if (statementCount <= killIndex) return connection.execute(sql, parameters);
    status.isKilled = true;
    services.adapterSupervisor.setPairedAdapters([]);
    // SQLite discards an open transaction when the database is next opened.
    await connection.execute('ROLLBACK').catch(() => undefined);
    return new Promise(() => undefined);
  }

  const { services } = createEmptyApp({ ...ports, openSqlite: async () => ({ execute: executeUntilKill }) });
  void services.recorder.activate();
  await ports.clock.advanceTime(0);
  return status;
}

/** Makes two drives of 1 km. The process is killed once, and restarts `downtimeStepCount` steps later. */
async function recordWithKill({ vehicle, killIndex }, downtimeStepCount) {
  const app = await createTestApp({ vehicles: [vehicle] });
  const { driveCar, parkCar } = createDriver(app.ports);
  const driveSteps = [...Array(DRIVE_SECONDS).fill('drive'), 'park'];
  const status = await startProcess(app.ports, killIndex);
  let stepCountSinceKill = 0;
  const kmBeforeKill = [0, 0];

  for (const driveIndex of [0, 1]) {
    for (const step of driveSteps) {
      if (step === 'drive' && !status.isKilled) kmBeforeKill[driveIndex] += KM_PER_SECOND;
      await (step === 'drive' ? driveCar(1) : parkCar(PARKED_SECONDS));
      if (status.isKilled && stepCountSinceKill++ === downtimeStepCount) await startProcess(app.ports);
    }
  }
  fc.pre(status.isKilled);
  if (stepCountSinceKill <= downtimeStepCount) await startProcess(app.ports);
  return { trips: await selectStoredTrips(app), kmBeforeKill };
}

const killPoint = fc.oneof(
  fc.record({ vehicle: fc.constant(buildVehicle()), killIndex: fc.nat(280) }),
  fc.record({ vehicle: fc.constant(PAIRED_VEHICLE), killIndex: fc.nat(200) }),
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 25, unbiased: true };

test('a process that restarts at once resumes its trip', async () => {
  const property = fc.asyncProperty(killPoint, async (kill) => {
    const { trips } = await recordWithKill(kill, 0);

    expect(trips).toHaveLength(2);
    for (const { distanceKm } of trips) expect(Math.abs(distanceKm - 1)).toBeLessThan(TOLERANCE_KM);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a process that restarts after the drives closes its trip at the last sample', async () => {
  const property = fc.asyncProperty(killPoint, async (kill) => {
    const { trips, kmBeforeKill } = await recordWithKill(kill, Infinity);
    fc.pre(kmBeforeKill.every((distanceKm) => Math.abs(distanceKm - 0.3) > TOLERANCE_KM));

    const expectedDistancesKm = kmBeforeKill.filter((distanceKm) => distanceKm > 0.3);
    expect(trips).toHaveLength(expectedDistancesKm.length);
    trips.forEach(({ distanceKm }, index) => {
      expect(Math.abs(distanceKm - expectedDistancesKm[index])).toBeLessThan(TOLERANCE_KM);
    });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no downtime merges drives, repeats a trip or adds distance', async () => {
  const property = fc.asyncProperty(killPoint, fc.nat(60), async (kill, downtimeStepCount) => {
    const { trips } = await recordWithKill(kill, downtimeStepCount);

    trips.forEach(({ startAt, endAt }, index) => {
      expect(endAt - startAt).toBeLessThan(PARKED_SECONDS * 1000);
      expect(startAt).toBeGreaterThanOrEqual(trips[index - 1]?.endAt ?? 0);
    });
    expect(trips.reduce((totalKm, trip) => totalKm + trip.distanceKm, 0)).toBeLessThan(2 + TOLERANCE_KM);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a trip is stored exactly once, whichever statement of storing it is the last to run', async () => {
  for (let killIndex = 0, isKilled = true; isKilled; killIndex += 1) {
    const app = await createTestApp();
    await startProcess(app.ports, 70);
    await createDriver(app.ports).driveCar(DRIVE_SECONDS);
    await app.ports.clock.advanceTime(PARKED_SECONDS * 1000);

    ({ isKilled } = await startProcess(app.ports, killIndex));
    await startProcess(app.ports);

    expect(await selectStoredTrips(app)).toHaveLength(1);
  }
});
