import { connectToRunningCar, startSupervisor } from '../../support/supervised-adapter';
import { createTestApp } from '../../support/test-app';

const CAR_STATE = {
  rpm: 1726,
  speedKmh: 88,
  fuelRateLph: 5.35,
  fuelRateGramsPerSecond: 1.1,
  airflowGramsPerSecond: 16.25,
  absoluteLoadPercent: 40,
  odometerKm: 123_456.7,
};
const ALL_SIGNALS = Object.keys(CAR_STATE);

test.each([
  { protocol: 'can11' },
  { protocol: 'can29' },
  { protocol: 'kwp' },
  { protocol: 'can11', ignoresSettings: true },
  { protocol: 'kwp', ignoresSettings: true },
  { multiPid: 'first-pid-only' },
  { multiPid: 'rejected' },
  { multiPid: 'hangs' },
  { multiPid: 'rejected', latencyMs: 390 },
])('reads the car with %j', async (options) => {
  const car = await connectToRunningCar({ supportedSignals: ALL_SIGNALS, ...options });

  car.adapter.setCarState(CAR_STATE);
  await car.clock.advanceTime(30_000);

  expect(car.listSamples()).toContainEqual(
    expect.objectContaining({ rpm: 1726, speedKmh: 88, fuelRateLph: 5.35, odometerKm: 123_456.7 }),
  );
});

test.each(ALL_SIGNALS)('reads %s when the car supports it', async (signal) => {
  const car = await connectToRunningCar({ supportedSignals: ['rpm', signal] });

  car.adapter.setCarState(CAR_STATE);
  await car.clock.advanceTime(1000);

  expect(car.listSamples().at(-1)[signal]).toBe(CAR_STATE[signal]);
});

test.each(['can11', 'can29'])('takes one round trip a sample on %s', async (protocol) => {
  const car = await connectToRunningCar({ protocol, supportedSignals: ALL_SIGNALS });
  car.adapter.clearCommands();
  car.vehicleSamples.length = 0;

  await car.clock.advanceTime(60_000);

  expect(car.listSamples()).toHaveLength(60);
  expect(car.adapter.commands).toEqual(Array(60).fill('010C0DA65E9D10'));
});

test('keeps one sample a second on a slow adapter', async () => {
  const car = await connectToRunningCar({ latencyMs: 390 });

  await car.clock.advanceTime(20_000);

  const samples = car.listSamples();
  expect(samples[10].recordedAt - samples[0].recordedAt).toBe(10_000);
});

test('requests only the best fuel signal when PIDs go singly', async () => {
  const car = await connectToRunningCar({ protocol: 'kwp', supportedSignals: ALL_SIGNALS });
  car.adapter.clearCommands();

  await car.clock.advanceTime(1000);

  expect(car.adapter.commands).toEqual(['010C', '010D', '015E']);
});

test.each(['can11', 'kwp'])(
  'gives the next fuel signal on %s when the best is unanswered',
  async (protocol) => {
    const car = await connectToRunningCar({ protocol, supportedSignals: ALL_SIGNALS });

    car.adapter.setCarState({ ...CAR_STATE, fuelRateLph: null });
    await car.clock.advanceTime(1000);

    expect(car.listSamples().at(-1)).toMatchObject({ fuelRateLph: null, fuelRateGramsPerSecond: 1.1 });
  },
);

test('keeps multi-PID requests for a car that announces a PID and never answers it', async () => {
  const app = await createTestApp();
  app.ports.bluetooth.adapter.setCarState({ fuelRateLph: null });
  app.ports.bluetooth.adapter.setIgnition(true);

  const car = await startSupervisor(app);

  expect(car.adapter.commands.at(-1)).toBe('010C0D5E');
});

test('merges the support bitmaps of two ECUs', async () => {
  const car = await connectToRunningCar({
    supportedSignals: ['rpm', 'speedKmh', 'fuelRateLph'],
    overrideReply: (command) => (command === '0140' ? '414040000000\r414000000004\r>' : undefined),
  });

  expect(car.listSamples()).toMatchObject([{ fuelRateLph: 0.8 }]);
});

test.each([
  { silenceMs: 2000, expectedStatus: 'engine-responding' },
  { silenceMs: 3000, expectedStatus: 'adapter-connected' },
])('is $expectedStatus after $silenceMs ms of unanswered polls', async ({ silenceMs, expectedStatus }) => {
  const car = await connectToRunningCar();

  car.adapter.setIgnition(false);
  await car.clock.advanceTime(silenceMs);

  expect(car.getStatus()).toBe(expectedStatus);
});

test.each([
  { speedKmh: 0, durationMs: 329_000, expectedStatus: 'engine-responding' },
  { speedKmh: 0, durationMs: 330_000, expectedStatus: 'adapter-connected' },
  { speedKmh: 255, durationMs: 330_000, expectedStatus: 'adapter-connected' },
  { speedKmh: 30, durationMs: 400_000, expectedStatus: 'engine-responding' },
])(
  'is $expectedStatus after $durationMs ms at 0 rpm and $speedKmh km/h',
  async ({ speedKmh, durationMs, expectedStatus }) => {
    const car = await connectToRunningCar();

    car.adapter.setCarState({ rpm: 0, speedKmh });
    await car.clock.advanceTime(durationMs);

    expect(car.getStatus()).toBe(expectedStatus);
  },
);
