import { createTestPorts } from '../../support/test-ports';
import {
  PAIRED_VEHICLE,
  selectStoredTrips,
  startPairedApp,
  startRecordingApp,
} from '../../support/recording-app';

function startWithAccess(access, data = {}) {
  const ports = createTestPorts();
  ports.locationTracker.setAccess(access);
  return startRecordingApp(data, ports);
}

function getHardwareUse({ ports, services }) {
  return {
    accuracy: ports.locationTracker.getAccuracy(),
    runsInBackground: ports.backgroundExecution.isRunning(),
    usesAdapter: services.adapterSupervisor.getStatus(PAIRED_VEHICLE.id) !== 'inactive',
  };
}

const NO_HARDWARE_USE = { accuracy: 'off', runsInBackground: false, usesAdapter: false };

test('runs high-accuracy GPS only while driving', async () => {
  const { ports, driveCar, parkCar } = await startRecordingApp();
  const accuracies = [ports.locationTracker.getAccuracy()];

  await driveCar(40);
  accuracies.push(ports.locationTracker.getAccuracy());
  await parkCar(300);
  accuracies.push(ports.locationTracker.getAccuracy());

  expect(accuracies).toEqual(['low-power', 'high', 'low-power']);
});

test('sets the geofence where the trip ended', async () => {
  const app = await startRecordingApp();

  await app.driveCar(40);
  await app.parkCar(300);

  const [trip] = await selectStoredTrips(app);
  expect(app.ports.locationTracker.getGeofenceCenter()).toEqual({ lat: trip.endLat, lng: trip.endLng });
});

test.each([
  { elapsedMs: 119_000, expectedAccuracy: 'high' },
  { elapsedMs: 120_000, expectedAccuracy: 'low-power' },
])('GPS is $expectedAccuracy $elapsedMs ms after a geofence exit with no drive', async (testCase) => {
  const { ports, parkCar } = await startRecordingApp();
  await parkCar(1);

  await ports.locationTracker.emitGeofenceExit();
  await ports.clock.advanceTime(testCase.elapsedMs);

  expect(ports.locationTracker.getAccuracy()).toBe(testCase.expectedAccuracy);
});

test('GPS movement makes the adapter probe a car whose voltage did not rise', async () => {
  const app = await startPairedApp();
  app.ports.bluetooth.adapter.configure({
    overrideReply: (command) => (command === 'ATRV' ? '12.4V\r>' : undefined),
  });
  await app.parkCar(60);

  await app.driveCar(10);

  expect(app.services.adapterSupervisor.getStatus(PAIRED_VEHICLE.id)).toBe('engine-responding');
});

test('a location event restarts background execution', async () => {
  const { ports, parkCar } = await startRecordingApp();
  await ports.backgroundExecution.stop();

  await parkCar(1);

  expect(ports.backgroundExecution.isRunning()).toBe(true);
});

test('repeats a rejected GPS request when the app returns to the screen', async () => {
  const ports = createTestPorts();
  jest.spyOn(ports.locationTracker, 'setAccuracy').mockRejectedValueOnce(new Error('Not in the foreground'));
  await startRecordingApp({}, ports);

  ports.backgroundExecution.enterForeground();
  await ports.clock.advanceTime(0);

  expect(ports.locationTracker.getAccuracy()).toBe('low-power');
});

test('uses no hardware without a vehicle', async () => {
  expect(getHardwareUse(await startRecordingApp({ vehicles: [] }))).toEqual(NO_HARDWARE_USE);
});

test('uses no hardware once deactivated', async () => {
  const app = await startPairedApp();
  await app.driveCar(5);

  await app.recorder.deactivate();

  expect(getHardwareUse(app)).toEqual(NO_HARDWARE_USE);
  expect(app.ports.locationTracker.getGeofenceCenter()).toBeNull();
});

describe('with auto-connect off', () => {
  async function startWithoutAutoConnect(access) {
    const app = await startWithAccess(access, { vehicles: [PAIRED_VEHICLE] });
    await app.services.settings.updateSettings({ autoConnect: false });
    await app.parkCar(1);
    return app;
  }

  test('uses no hardware', async () => {
    expect(getHardwareUse(await startWithoutAutoConnect('background'))).toEqual(NO_HARDWARE_USE);
  });

  test('Start turns on GPS and the adapter', async () => {
    const app = await startWithoutAutoConnect('foreground');

    await app.recorder.startTrip();
    await app.driveCar(1);

    expect(getHardwareUse(app)).toEqual({ accuracy: 'high', runsInBackground: true, usesAdapter: true });
  });

  test('missing location access is no problem', async () => {
    expect((await startWithoutAutoConnect('denied')).recorder.getSnapshot().problem).toBeNull();
  });
});

describe('with location switched off', () => {
  async function startAndDisableLocation() {
    const app = await startRecordingApp();
    app.ports.locationTracker.setAccess('disabled');
    app.ports.backgroundExecution.enterForeground();
    await app.ports.clock.advanceTime(0);
    return app;
  }

  test('records the next drive once location is on again, without the app being opened', async () => {
    const app = await startAndDisableLocation();

    app.ports.locationTracker.setAccess('background');
    await app.driveCar(40);

    expect(app.recorder.getSnapshot().liveTrip).not.toBeNull();
    expect(app.ports.locationTracker.getAccuracy()).toBe('high');
  });

  test('a launch does not change the GPS request of the previous process', async () => {
    const ports = createTestPorts();
    await ports.locationTracker.setAccuracy('low-power');
    ports.locationTracker.setAccess('disabled');

    await startRecordingApp({}, ports);

    expect(ports.locationTracker.getAccuracy()).toBe('low-power');
  });

  test('switching auto-connect off still stops the hardware', async () => {
    const app = await startAndDisableLocation();

    await app.services.settings.updateSettings({ autoConnect: false });
    await app.ports.clock.advanceTime(0);

    expect(getHardwareUse(app)).toEqual(NO_HARDWARE_USE);
  });
});

test('detects no drive without background access', async () => {
  expect(getHardwareUse(await startWithAccess('foreground'))).toEqual(NO_HARDWARE_USE);
});

test.each([
  ['disabled', 'location-disabled'],
  ['approximate', 'location-approximate'],
  ['denied', 'background-denied'],
  ['foreground', 'background-denied'],
  ['background', null],
])('location access %s is the problem %s', async (access, expectedProblem) => {
  expect((await startWithAccess(access)).recorder.getSnapshot().problem).toBe(expectedProblem);
});

test('finds a battery restriction when the app returns to the screen', async () => {
  const { ports, recorder } = await startRecordingApp();

  ports.backgroundExecution.restrictBattery();
  ports.backgroundExecution.enterForeground();
  await ports.clock.advanceTime(0);

  expect(recorder.getSnapshot().problem).toBe('battery-restricted');
});

test('asks for the notification once background access is granted', async () => {
  const { ports, recorder } = await startWithAccess('denied');

  await recorder.fixProblem('background-denied');

  expect(ports.backgroundExecution.hasNotificationPermission()).toBe(true);
});
