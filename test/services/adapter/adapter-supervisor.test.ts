import { buildVehicle, VEHICLE_ID } from '../../support/builders';
import {
  connectToParkedCar,
  connectToRunningCar,
  PAIRED_ADAPTER,
  startSupervisor,
} from '../../support/supervised-adapter';
import { createTestApp } from '../../support/test-app';

test('does not access Bluetooth while no adapter is paired', async () => {
  const { bluetooth, getStatus } = await startSupervisor(await createTestApp(), []);

  expect(bluetooth.hasBeenAccessed()).toBe(false);
  expect(getStatus()).toBe('inactive');
});

test('announces each status from searching to engine responding', async () => {
  const car = await connectToParkedCar();
  const statuses = [];
  car.supervisor.subscribeToStatus(() => statuses.push(car.getStatus()));

  car.bluetooth.setInRange(false);
  car.adapter.setIgnition(true);
  car.bluetooth.setInRange(true);
  await car.clock.advanceTime(10_000);

  expect(statuses).toEqual(['searching', 'adapter-connected', 'engine-responding']);
});

test('identifies the vehicle by its adapter', async () => {
  const app = await createTestApp({ vehicles: [buildVehicle(), buildVehicle({ id: 'van' })] });
  app.ports.bluetooth.addAdapter({ id: 'van-adapter', name: 'OBDII' }).setIgnition(true);

  const { vehicleSamples } = await startSupervisor(app, [
    PAIRED_ADAPTER,
    { vehicleId: 'van', adapterId: 'van-adapter' },
  ]);

  expect(vehicleSamples).toMatchObject([{ vehicleId: 'van' }]);
});

test('keeps the connection when the same pairs are set again', async () => {
  const car = await connectToRunningCar();

  car.supervisor.setPairedAdapters([{ ...PAIRED_ADAPTER }]);
  await car.clock.advanceTime(0);

  expect(car.listSamples()).toHaveLength(1);
});

test('sends nothing to an adapter that is no longer paired', async () => {
  const car = await connectToRunningCar();
  car.adapter.clearCommands();

  car.supervisor.setPairedAdapters([]);
  await car.clock.advanceTime(120_000);

  expect(car.adapter.commands).toEqual([]);
});

test('resumes samples after a drop', async () => {
  const car = await connectToRunningCar();

  car.bluetooth.setInRange(false);
  await car.clock.advanceTime(120_000);
  car.bluetooth.setInRange(true);
  await car.clock.advanceTime(0);

  expect(car.listSamples()).toHaveLength(2);
});

test('renews the request for a stable connection without waiting for a timer', async () => {
  const car = await connectToParkedCar();
  const connect = jest.spyOn(car.bluetooth, 'connect');

  car.bluetooth.setInRange(false);

  expect(connect).toHaveBeenCalledTimes(1);
});

test('reconnects after a command times out', async () => {
  const car = await connectToRunningCar();
  car.adapter.configure({ overrideReply: jest.fn().mockReturnValueOnce('') });

  await car.clock.advanceTime(12_000);

  expect(car.listSamples()).toHaveLength(2);
});

test('doubles the delay between failed attempts up to a minute', async () => {
  const app = await createTestApp();
  const { bluetooth, clock } = app.ports;
  bluetooth.addOtherDevice({ id: 'headphones', name: 'Headphones' });
  const startTimer = jest.spyOn(clock, 'startTimer');

  await startSupervisor(app, [{ vehicleId: VEHICLE_ID, adapterId: 'headphones' }]);
  await clock.advanceTime(130_000);

  expect(startTimer.mock.calls.map(([delayMs]) => delayMs / 1000)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('reports a device that never replies as unresponsive', async () => {
  const car = await connectToRunningCar({ overrideReply: () => '' });

  await car.clock.advanceTime(45_000);

  expect(car.getStatus()).toBe('adapter-unresponsive');
});

test.each(['bluetooth-off', 'bluetooth-denied'])('reports %s instead of searching', async (state) => {
  const car = await connectToRunningCar();

  car.bluetooth.setState(state);

  expect(car.getStatus()).toBe(state);
});

test('resumes samples when Bluetooth is turned back on', async () => {
  const car = await connectToRunningCar();

  car.bluetooth.setState('bluetooth-off');
  car.bluetooth.setState('ready');
  await car.clock.advanceTime(0);

  expect(car.listSamples()).toHaveLength(2);
});

test('reports an unexpected error and recovers', async () => {
  const car = await connectToRunningCar();
  const error = new Error('Listener failed');
  const reportError = jest.spyOn(car.ports.crashReporter, 'reportError').mockImplementation();
  car.supervisor.subscribeToSamples(
    jest.fn().mockImplementationOnce(() => {
      throw error;
    }),
  );

  await car.clock.advanceTime(5000);

  expect(reportError.mock.calls).toEqual([[error]]);
  expect(car.getStatus()).toBe('engine-responding');
});
