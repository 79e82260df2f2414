import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBluetooth } from '../../../src/platform/bluetooth/bluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function setUpPhone({ os = 'ios', apiLevel = 36, state = 'PoweredOn', permission = 'granted' } = {}) {
  const stateListeners = new Set();
  const manager = {
    onStateChange(listener, emitCurrentState) {
      stateListeners.add(listener);
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
  };
  jest.mocked(BleManager).mockReset().mockReturnValue(manager);
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(permission === 'granted');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, permission])));

  async function emitState(nextState) {
    stateListeners.forEach((listener) => listener(nextState));
    await waitForPendingPromises();
  }
  return { bluetooth: createBluetooth(), manager, emitState };
}

async function collectStates(bluetooth) {
  const states = [];
  const stopWatching = bluetooth.watchState((state) => states.push(state));
  await waitForPendingPromises();
  return { states, stopWatching };
}

afterEach(() => jest.restoreAllMocks());

test('creates no manager, and so shows no prompt, before first use', () => {
  setUpPhone();

  expect(BleManager).not.toHaveBeenCalled();
});

test('creates one manager, with both state restoration options', async () => {
  const { bluetooth } = setUpPhone();

  await bluetooth.requestAccess();
  await bluetooth.requestAccess();

  expect(BleManager.mock.calls).toEqual([
    [{ restoreStateIdentifier: 'obd-adapters', restoreStateFunction: expect.any(Function) }],
  ]);
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'bluetooth-off'],
  ['Resetting', 'bluetooth-off'],
  ['Unauthorized', 'bluetooth-denied'],
  ['Unsupported', 'bluetooth-unsupported'],
])('reports %s as %s', async (state, expected) => {
  expect(await setUpPhone({ state }).bluetooth.requestAccess()).toBe(expected);
});

test('waits for the answer to the iOS prompt', async () => {
  const { bluetooth, emitState } = setUpPhone({ state: 'Unknown' });
  const access = bluetooth.requestAccess();
  await waitForPendingPromises();

  await emitState('Unauthorized');

  expect(await access).toBe('bluetooth-denied');
});

test('reports each change of state until unsubscribed', async () => {
  const { bluetooth, emitState } = setUpPhone();
  const { states, stopWatching } = await collectStates(bluetooth);

  await emitState('PoweredOff');
  stopWatching();
  await emitState('PoweredOn');

  expect(states).toEqual(['ready', 'bluetooth-off']);
});

describe('on Android', () => {
  test.each([
    { apiLevel: 30, expected: ['android.permission.ACCESS_FINE_LOCATION'] },
    { apiLevel: 31, expected: ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'] },
  ])('requests the permissions of API level $apiLevel', async ({ apiLevel, expected }) => {
    await setUpPhone({ os: 'android', apiLevel }).bluetooth.requestAccess();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
  });

  test.each(['denied', 'never_ask_again'])('reports the answer %s as denied', async (permission) => {
    expect(await setUpPhone({ os: 'android', permission }).bluetooth.requestAccess()).toBe(
      'bluetooth-denied',
    );
  });

  test('watches the state without a prompt', async () => {
    await collectStates(setUpPhone({ os: 'android', permission: 'denied' }).bluetooth);

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('notices a permission granted in the system settings', async () => {
    const { states } = await collectStates(setUpPhone({ os: 'android', permission: 'denied' }).bluetooth);
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

    PermissionsAndroid.check.mockResolvedValue(true);
    onAppStateChange('active');
    await waitForPendingPromises();

    expect(states).toEqual(['bluetooth-denied', 'ready']);
  });

  test('opens the Bluetooth settings when Bluetooth is off', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    await setUpPhone({ os: 'android' }).bluetooth.openSettings('bluetooth-off');

    expect(sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });
});

describe('a scan', () => {
  function startScan() {
    const { bluetooth, manager } = setUpPhone();
    const [onDevice, onFailure] = [jest.fn(), jest.fn()];
    const stopScan = bluetooth.startScan(onDevice, onFailure);
    return { manager, onDevice, onFailure, stopScan, emitResult: manager.startDeviceScan.mock.lastCall[2] };
  }

  test('reports only named devices, by their advertised name', () => {
    const { onDevice, emitResult } = startScan();

    emitResult(null, { id: 'unnamed', name: null, localName: null });
    emitResult(null, { id: 'adapter', name: 'Cached name', localName: 'VEEPEAK' });

    expect(onDevice.mock.calls).toEqual([[{ id: 'adapter', name: 'VEEPEAK' }]]);
  });

  test('reports a failure', () => {
    const { onFailure, emitResult } = startScan();

    emitResult(new Error('Location services are disabled'), null);

    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('stops on request', () => {
    const { manager, stopScan } = startScan();

    stopScan();

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});
