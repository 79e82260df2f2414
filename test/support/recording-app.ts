import { FAKE_ADAPTER_ID } from '../../dev/fakes/bluetooth';
import { createFakeCar } from '../../dev/fakes/car';
import { DEFAULT_POSITION } from '../../dev/fakes/locations';
import { trips } from '../../src/database/schema/trips';
import type { ObdValues } from '../../src/domain/obd/sample';
import { buildVehicle } from './builders';
import { createTestApp, type TestApp, type TestData } from './test-app';
import { createTestPorts, type TestPorts } from './test-ports';

export const PAIRED_VEHICLE = buildVehicle({ adapterId: FAKE_ADAPTER_ID });

/** 1 km in 40 s, at 5 L/100 km. */
const CRUISING_VALUES = { speedKmh: 90, rpm: 2000, fuelRateLph: 4.5 };

export function createDriver(ports: TestPorts) {
  const car = createFakeCar(ports, DEFAULT_POSITION);
  return {
    async driveCar(seconds: number, values: Partial<ObdValues> & { speedKmh?: number } = {}) {
      ports.bluetooth.adapter.setIgnition(true);
      for (let second = 0; second < seconds; second += 1) {
        void car.updateState({ ...CRUISING_VALUES, ...values });
        await ports.clock.advanceTime(1000);
      }
    },
    async parkCar(seconds: number) {
      car.stopCar();
      await ports.clock.advanceTime(seconds * 1000);
    },
  };
}

export async function selectStoredTrips({ database }: TestApp) {
  const rows = await database.select().from(trips).orderBy(trips.startAt);
  return rows.map((row) => ({ ...row, distanceKm: row.distanceKm.toNumber() }));
}

export async function startRecordingApp(data: TestData = {}, ports = createTestPorts()) {
  const app = await createTestApp(data, ports);
  await app.services.recorder.activate();
  return { ...app, ...createDriver(ports), recorder: app.services.recorder };
}

export function startPairedApp() {
  return startRecordingApp({ vehicles: [PAIRED_VEHICLE] });
}
