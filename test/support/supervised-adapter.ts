import { FAKE_ADAPTER_ID } from '../../dev/fakes/bluetooth';
import type { FakeElm327 } from '../../dev/fakes/elm327';
import type { VehicleSample } from '../../src/services/adapter/paired-adapter';
import { VEHICLE_ID } from './builders';
import { createTestApp, type TestApp } from './test-app';

export const PAIRED_ADAPTER = { vehicleId: VEHICLE_ID, adapterId: FAKE_ADAPTER_ID };

/** Runs the supervisor of `app` without the recorder, and lets it do all that takes no time. */
export async function startSupervisor({ ports, services }: TestApp, adapters = [PAIRED_ADAPTER]) {
  const { bluetooth, clock } = ports;
  const supervisor = services.adapterSupervisor;
  const vehicleSamples: VehicleSample[] = [];
  supervisor.subscribeToSamples((vehicleSample) => vehicleSamples.push(vehicleSample));
  supervisor.setPairedAdapters(adapters);
  await clock.advanceTime(0);

  return {
    adapter: bluetooth.adapter,
    bluetooth,
    clock,
    vehicleSamples,
    ports,
    supervisor,
    getStatus: () => supervisor.getStatus(VEHICLE_ID),
    listBusRequests: () => bluetooth.adapter.commands.filter((command) => !command.startsWith('AT')),
    listSamples: () => vehicleSamples.map(({ sample }) => sample),
  };
}

export async function connectToRunningCar(options: Parameters<FakeElm327['configure']>[0] = {}) {
  const app = await createTestApp();
  app.ports.bluetooth.adapter.configure(options);
  app.ports.bluetooth.adapter.setIgnition(true);
  return startSupervisor(app);
}

/** The car ran, so its profile is cached, and was switched off a minute ago. The logs are empty. */
export async function connectToParkedCar() {
  const car = await connectToRunningCar();
  car.adapter.setIgnition(false);
  await car.clock.advanceTime(60_000);
  car.adapter.clearCommands();
  car.vehicleSamples.length = 0;
  return car;
}
