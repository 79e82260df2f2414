import { MS_PER_HOUR } from '../../../src/domain/calendar-date';
import { connectToParkedCar, connectToRunningCar, startSupervisor } from '../../support/supervised-adapter';
import { createEmptyApp, createTestApp } from '../../support/test-app';

async function restartApp(car) {
  car.supervisor.setPairedAdapters([]);
  car.adapter.clearCommands();
  return startSupervisor(createEmptyApp(car.ports));
}

test('takes 7 round trips from a reconnect to the first sample, also after a restart', async () => {
  const car = await restartApp(await connectToRunningCar());

  expect(car.listSamples()).toHaveLength(1);
  expect(car.adapter.commands).toEqual(['ATRV', 'ATZ', 'ATE0', 'ATS0', 'ATH1', 'ATSP6', '010C0D5E']);
});

test('does not cache a discovery in which a bitmap went unanswered', async () => {
  const firstRun = await connectToRunningCar({
    overrideReply: (command) => (command === '0140' ? 'NO DATA\r>' : undefined),
  });
  firstRun.adapter.configure({ overrideReply: () => undefined });

  const secondRun = await restartApp(firstRun);

  expect(secondRun.listSamples()).toMatchObject([{ fuelRateLph: 0.8 }]);
});

test('discovers again when a moving car does not answer on the cached protocol', async () => {
  const car = await connectToParkedCar();
  car.adapter.configure({ protocol: 'can29' });
  car.adapter.setIgnition(true);
  await car.clock.advanceTime(60_000);

  car.supervisor.reportMovement();
  await car.clock.advanceTime(2000);

  expect(car.getStatus()).toBe('engine-responding');
});

test.each([50, 0])(
  'resumes without GPS after a running car at %i km/h is silent for 20 s',
  async (speedKmh) => {
    const car = await connectToRunningCar();
    car.adapter.setCarState({ speedKmh });
    await car.clock.advanceTime(1000);
    car.adapter.configure({
      overrideReply: (command) => (command.startsWith('01') ? 'CAN ERROR\r>' : undefined),
    });
    await car.clock.advanceTime(20_000);

    car.adapter.configure({ overrideReply: () => undefined });
    await car.clock.advanceTime(3000);

    expect(car.getStatus()).toBe('engine-responding');
  },
);

test('sends 3 polls and no probe to a car that is switched off at a standstill', async () => {
  const car = await connectToRunningCar();
  car.adapter.clearCommands();

  car.adapter.setIgnition(false);
  await car.clock.advanceTime(60_000);

  expect(car.listBusRequests()).toHaveLength(3);
});

test('stops probing a car that went silent in motion after 3 polls and 10 probes', async () => {
  const car = await connectToRunningCar();
  car.adapter.setCarState({ speedKmh: 50 });
  await car.clock.advanceTime(1000);
  car.adapter.clearCommands();

  car.adapter.setIgnition(false);
  await car.clock.advanceTime(MS_PER_HOUR);

  expect(car.listBusRequests()).toHaveLength(13);
});

test('probes a parked car once on connecting', async () => {
  const car = await startSupervisor(await createTestApp());

  await car.clock.advanceTime(MS_PER_HOUR);

  expect(car.listBusRequests()).toEqual(['0100']);
});

test('sends no bus request while parked', async () => {
  const car = await connectToParkedCar();

  await car.clock.advanceTime(MS_PER_HOUR);

  expect(car.listBusRequests()).toEqual([]);
});

test('reads samples within 2 seconds of an engine start', async () => {
  const car = await connectToParkedCar();

  car.adapter.setIgnition(true);
  await car.clock.advanceTime(2000);

  expect(car.getStatus()).toBe('engine-responding');
});

test.each([
  { voltage: 12.8, expectedProbeCount: 0 },
  { voltage: 12.9, expectedProbeCount: 3 },
])(
  'probes a silent car $expectedProbeCount times after a rise from 12.4 to $voltage V',
  async ({ voltage, expectedProbeCount }) => {
    const car = await connectToParkedCar();

    car.adapter.setVoltage(voltage);
    await car.clock.advanceTime(MS_PER_HOUR);

    expect(car.listBusRequests()).toHaveLength(expectedProbeCount);
  },
);

test('finds the engine by GPS movement when the adapter gives no voltage', async () => {
  const car = await connectToParkedCar();
  car.adapter.configure({ overrideReply: (command) => (command === 'ATRV' ? '?\r>' : undefined) });
  car.adapter.setIgnition(true);

  car.supervisor.reportMovement();
  await car.clock.advanceTime(2000);

  expect(car.getStatus()).toBe('engine-responding');
});

test('probes at most every 10 seconds while movement continues', async () => {
  const car = await startSupervisor(await createTestApp());
  car.adapter.clearCommands();

  for (let second = 0; second < 60; second += 1) {
    car.supervisor.reportMovement();
    await car.clock.advanceTime(1000);
  }

  expect(car.listBusRequests()).toHaveLength(6);
});

test('ignores movement from before the car was parked', async () => {
  const car = await connectToRunningCar();
  car.supervisor.reportMovement();
  car.adapter.setIgnition(false);
  await car.clock.advanceTime(3000);
  car.adapter.clearCommands();

  await car.clock.advanceTime(60_000);

  expect(car.listBusRequests()).toEqual([]);
});

test('sends the adapter nothing after a day parked', async () => {
  const car = await connectToParkedCar();

  car.clock.setTime(car.clock.getNow() + 24 * MS_PER_HOUR);
  await car.clock.advanceTime(60_000);

  expect(car.adapter.commands).toEqual([]);
});
