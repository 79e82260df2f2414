import { AppState, PermissionsAndroid, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createBackgroundExecution } from '../../src/platform/background-execution';
import { mockLocationAccess } from './mock-location-access';

jest.mock('expo-location');
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

/** The values of android.content.pm.ServiceInfo. */
const LOCATION_TYPE = 8;
const CONNECTED_DEVICE_TYPE = 16;

function mockPhone({
  appState = 'active',
  access = 'background',
  isOptimized = false,
  hasBluetooth = false,
} = {}) {
  AppState.currentState = appState;
  mockLocationAccess(access);
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(isOptimized);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(hasBluetooth);
}

function getRequestedServiceTypes() {
  return notifee.displayNotification.mock.calls.map(([{ android }]) => android.foregroundServiceTypes);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  mockPhone();
});

test('starts the service once, as a location service while Bluetooth is not permitted', async () => {
  const execution = createBackgroundExecution();

  await execution.start();
  await execution.start();

  expect(getRequestedServiceTypes()).toEqual([[LOCATION_TYPE]]);
});

test('adds the connected-device type once Bluetooth is permitted', async () => {
  const execution = createBackgroundExecution();
  await execution.start();

  mockPhone({ hasBluetooth: true });
  await execution.start();

  expect(getRequestedServiceTypes().at(-1)).toEqual([LOCATION_TYPE, CONNECTED_DEVICE_TYPE]);
});

test.each([
  { appState: 'active', access: 'foreground', isOptimized: true, startCount: 1 },
  { appState: 'active', access: 'denied', isOptimized: false, startCount: 0 },
  { appState: 'background', access: 'background', isOptimized: false, startCount: 1 },
  { appState: 'background', access: 'background', isOptimized: true, startCount: 0 },
  { appState: 'background', access: 'foreground', isOptimized: false, startCount: 0 },
])(
  'starts $startCount services when $appState, with $access access and optimization $isOptimized',
  async (phone) => {
    mockPhone(phone);

    await createBackgroundExecution().start();

    expect(notifee.displayNotification).toHaveBeenCalledTimes(phone.startCount);
  },
);

test.each([
  { apiLevel: 30, startCount: 1 },
  { apiLevel: 31, startCount: 0 },
])(
  'starts $startCount services from the background with optimization on API level $apiLevel',
  async ({ apiLevel, startCount }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    mockPhone({ appState: 'background', isOptimized: true });

    await createBackgroundExecution().start();

    expect(notifee.displayNotification).toHaveBeenCalledTimes(startCount);
  },
);

test('finishes the headless task when it stops the service', async () => {
  const execution = createBackgroundExecution();
  await execution.start();
  const [runServiceTask] = notifee.registerForegroundService.mock.lastCall;
  const serviceTask = runServiceTask();

  await execution.stop();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  await expect(serviceTask).resolves.toBeUndefined();
});

test('does not stop a service that is not running, which would start it', async () => {
  await createBackgroundExecution().stop();

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('needs no notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const execution = createBackgroundExecution();

  await execution.requestNotificationPermission();
  await execution.start();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('announces only the return to the foreground', () => {
  const listener = jest.fn();
  createBackgroundExecution().subscribeToForeground(listener);
  const [, onStateChange] = AppState.addEventListener.mock.calls.find(([type]) => type === 'change');

  ['background', 'active'].forEach(onStateChange);

  expect(listener).toHaveBeenCalledTimes(1);
});
