import { AppState, Linking, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import { createEventEmitter } from '../../domain/event-emitter';
import type { Bluetooth, BluetoothState } from '../../ports/bluetooth';
import { hasConnectPermission, requestScanPermissions } from './android-permissions';
import { connectDevice } from './connect-device';

/** iOS reports Unknown until its manager has started and the permission prompt is answered. */
const BLUETOOTH_STATES: Record<State, BluetoothState | null> = {
  [State.Unknown]: null,
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'bluetooth-off',
  [State.Resetting]: 'bluetooth-off',
  [State.Unauthorized]: 'bluetooth-denied',
  [State.Unsupported]: 'bluetooth-unsupported',
};

export function createBluetooth(): Bluetooth {
  const permissionRequests = createEventEmitter();
  let manager: BleManager | undefined;

  /** Created on first use, because on iOS creating it shows the permission prompt. */
  function getManager(): BleManager {
    manager ??= new BleManager({
      // These let iOS relaunch the app for a pending connection. Connecting to a restored device resolves at
      // once, so the restored state is not needed.
      restoreStateIdentifier: 'obd-adapters',
      restoreStateFunction: () => undefined,
    });
    return manager;
  }

  function watchState(onState: (state: BluetoothState) => void): () => void {
    let radioState: BluetoothState | null = null;
    let isWatching = true;

    async function reportState() {
      const isPermitted = await hasConnectPermission();
      if (isWatching && radioState) onState(isPermitted ? radioState : 'bluetooth-denied');
    }

    const stateSubscription = getManager().onStateChange((state) => {
      radioState = BLUETOOTH_STATES[state] ?? radioState;
      void reportState();
    }, true);
    // Android has no event for a granted permission, whether in the prompt or in the system settings.
    const appStateSubscription = AppState.addEventListener('change', () => void reportState());
    const unsubscribeFromRequests = permissionRequests.subscribe(() => void reportState());

    return () => {
      isWatching = false;
      stateSubscription.remove();
      appStateSubscription.remove();
      unsubscribeFromRequests();
    };
  }

  return {
    watchState,

    async requestAccess() {
      const isPermitted = await requestScanPermissions();
      permissionRequests.emit();
      if (!isPermitted) return 'bluetooth-denied';
      return new Promise((resolve) => {
        const stopWatching = watchState((state) => {
          stopWatching();
          resolve(state);
        });
      });
    },

    // iOS has no public URL for its Bluetooth settings.
    openSettings: (problem) =>
      Platform.OS === 'android' && problem === 'bluetooth-off'
        ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : Linking.openSettings(),

    startScan(onDevice, onFailure) {
      // No service filter: many adapters do not advertise their serial service.
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) return onFailure();
          const name = device?.localName ?? device?.name;
          if (device && name) onDevice({ id: device.id, name });
        })
        .catch(onFailure);
      return () => void getManager().stopDeviceScan();
    },

    connect: (deviceId, listener) => connectDevice(getManager(), deviceId, listener),
  };
}
