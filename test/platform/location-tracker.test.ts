import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createLocationTracker } from '../../src/platform/location-tracker';
import { mockLocationAccess } from './mock-location-access';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const isAndroid = Platform.OS === 'android';
const LOCATION_DATA = {
  locations: [{ timestamp: 1000.4, coords: { latitude: 51, longitude: -1, accuracy: 5, speed: 10 } }],
};

async function runTask(taskName, body) {
  const [, executeTask] = TaskManager.defineTask.mock.calls.find(([name]) => name === taskName);
  const task = { isSettled: false };
  executeTask({ error: null, ...body }).then(() => (task.isSettled = true));
  await waitForPendingPromises();
  return task;
}

function createListeningTracker() {
  const tracker = createLocationTracker();
  const listener = jest.fn(async () => undefined);
  tracker.setListener(listener);
  return { tracker, listener };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLocationAccess('background');
});

test('delivers the fixes that woke the process once there is a listener', async () => {
  const tracker = createLocationTracker();
  const listener = jest.fn();
  await runTask('trip-location', { data: LOCATION_DATA });

  tracker.setListener(listener);
  await waitForPendingPromises();

  expect(listener).toHaveBeenCalledWith({
    kind: 'fixes',
    fixes: [{ recordedAt: 1000, lat: 51, lng: -1, accuracyMeters: 5, speedKmh: 36 }],
  });
});

test('ignores a task error', async () => {
  const { listener } = createListeningTracker();

  await runTask('trip-location', { data: {}, error: { code: 0, message: 'Location unknown' } });

  expect(listener).not.toHaveBeenCalled();
});

test('reports a geofence exit and no entry', async () => {
  const { listener } = createListeningTracker();

  await runTask('parked-geofence', { data: { eventType: Location.GeofencingEventType.Enter } });
  await runTask('parked-geofence', { data: { eventType: Location.GeofencingEventType.Exit } });

  expect(listener.mock.calls).toEqual([[{ kind: 'geofence-exit' }]]);
});

test('holds one task callback on Android only', async () => {
  createListeningTracker();

  const firstTask = await runTask('trip-location', { data: LOCATION_DATA });
  const secondTask = await runTask('trip-location', { data: LOCATION_DATA });

  expect([firstTask.isSettled, secondTask.isSettled]).toEqual([!isAndroid, true]);
});

test.each(['trip-location', 'parked-geofence'])(
  'holds the callback of a %s error too, which may have started the runtime',
  async (taskName) => {
    createListeningTracker();

    const task = await runTask(taskName, { data: {}, error: { message: 'Not available' } });

    expect(task.isSettled).toBe(!isAndroid);
  },
);

test('holds no task callback once tracking is off', async () => {
  const { tracker } = createListeningTracker();
  const task = await runTask('trip-location', { data: LOCATION_DATA });

  await tracker.setAccuracy('off');
  await waitForPendingPromises();

  expect(task.isSettled).toBe(true);
});

test.each([
  ['high', { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 3000 }],
  ['low-power', { accuracy: Location.Accuracy.Balanced, distanceInterval: 100 }],
])('requests %s updates that never pause', async (accuracy, expectedOptions) => {
  await createLocationTracker().setAccuracy(accuracy);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'trip-location',
    expect.objectContaining({ ...expectedOptions, pausesUpdatesAutomatically: false }),
  );
});

test.each([
  { access: 'background', usesService: false },
  { access: 'foreground', usesService: isAndroid },
])(
  'with $access access, use of the service of expo-location is $usesService',
  async ({ access, usesService }) => {
    mockLocationAccess(access);

    await createLocationTracker().setAccuracy('high');

    const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect('foregroundService' in options).toBe(usesService);
  },
);

test('sets a geofence of 150 m', async () => {
  await createLocationTracker().setGeofence({ lat: 51, lng: -1 });

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith('parked-geofence', [
    expect.objectContaining({ latitude: 51, longitude: -1, radius: 150 }),
  ]);
});

test('unregisters only a registered task', async () => {
  TaskManager.isTaskRegisteredAsync.mockImplementation(async (taskName) => taskName === 'parked-geofence');
  const tracker = createLocationTracker();

  await tracker.setAccuracy('off');
  await tracker.setGeofence(null);

  expect(TaskManager.unregisterTaskAsync.mock.calls).toEqual([['parked-geofence']]);
});
