import type { BluetoothProblem } from '../../src/domain/obd/adapter-status';
import type {
  Bluetooth,
  BluetoothDevice,
  BluetoothState,
  ConnectionListener,
} from '../../src/ports/bluetooth';
import type { Clock } from '../../src/ports/clock';
import { createFakeElm327, type FakeElm327 } from './elm327';

export const FAKE_ADAPTER_ID = '00:1D:A5:68:98:8B';

interface Peripheral {
  device: BluetoothDevice;
  /** Null for a device that is not an adapter. */
  adapter: FakeElm327 | null;
  isInRange: boolean;
}

interface ConnectionRequest {
  deviceId: string;
  listener: ConnectionListener;
  isConnected: boolean;
}

export type FakeBluetooth = ReturnType<typeof createFakeBluetooth>;

function runInMicrotask(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** Starts ready, with one adapter in range. */
export function createFakeBluetooth(clock: Clock) {
  const peripherals = new Map<string, Peripheral>();
  const requests = new Set<ConnectionRequest>();
  const stateListeners = new Set<(state: BluetoothState) => void>();
  const scanListeners = new Set<(device: BluetoothDevice) => void>();
  const openedSettings: BluetoothProblem[] = [];
  let state: BluetoothState = 'ready';
  let hasBeenAccessed = false;

  function findReachablePeripheral(deviceId: string): Peripheral | undefined {
    const peripheral = peripherals.get(deviceId);
    return state === 'ready' && peripheral?.isInRange ? peripheral : undefined;
  }

  function updateRequest(request: ConnectionRequest) {
    const peripheral = findReachablePeripheral(request.deviceId);
    if (request.isConnected === Boolean(peripheral)) return;
    request.isConnected = Boolean(peripheral?.adapter);
    if (request.isConnected) {
      request.listener.onConnected();
    } else {
      requests.delete(request);
      request.listener.onClosed(peripheral ? 'incompatible' : 'disconnected');
    }
  }

  function notifyListeners() {
    requests.forEach(updateRequest);
    for (const { device } of peripherals.values()) {
      if (findReachablePeripheral(device.id)) scanListeners.forEach((onDevice) => onDevice(device));
    }
  }

  function addPeripheral(device: BluetoothDevice, adapter: FakeElm327 | null) {
    peripherals.set(device.id, { device, adapter, isInRange: true });
    runInMicrotask(notifyListeners);
  }

  function addAdapter(device: BluetoothDevice): FakeElm327 {
    const adapter = createFakeElm327(clock);
    addPeripheral(device, adapter);
    return adapter;
  }

  const bluetooth: Bluetooth = {
    async requestAccess() {
      hasBeenAccessed = true;
      return state;
    },
    async openSettings(problem) {
      openedSettings.push(problem);
    },
    watchState(onState) {
      hasBeenAccessed = true;
      stateListeners.add(onState);
      runInMicrotask(() => stateListeners.has(onState) && onState(state));
      return () => stateListeners.delete(onState);
    },
    startScan(onDevice) {
      hasBeenAccessed = true;
      scanListeners.add(onDevice);
      runInMicrotask(notifyListeners);
      return () => scanListeners.delete(onDevice);
    },
    connect(deviceId, listener) {
      hasBeenAccessed = true;
      const request = { deviceId, listener, isConnected: false };
      requests.add(request);
      runInMicrotask(notifyListeners);
      return {
        async write(text) {
          if (!request.isConnected) throw new Error(`Device ${deviceId} is not connected`);
          peripherals.get(deviceId)?.adapter?.receiveCommand(text, (chunk) => {
            if (request.isConnected) listener.onData(chunk);
          });
        },
        close() {
          request.isConnected = false;
          requests.delete(request);
        },
      };
    },
  };

  return {
    ...bluetooth,
    adapter: addAdapter({ id: FAKE_ADAPTER_ID, name: 'OBDII' }),
    addAdapter,
    /** Adds a device that has no serial service, such as headphones. */
    addOtherDevice: (device: BluetoothDevice) => addPeripheral(device, null),
    openedSettings,
    /** Whether a phone would have shown its permission prompt by now. */
    hasBeenAccessed: () => hasBeenAccessed,

    /** False drops the connection. True lets a pending request connect. */
    setInRange(isInRange: boolean, deviceId = FAKE_ADAPTER_ID) {
      const peripheral = peripherals.get(deviceId);
      if (!peripheral) throw new RangeError(`deviceId must name an added device, received ${deviceId}`);
      peripheral.isInRange = isInRange;
      notifyListeners();
    },

    setState(nextState: BluetoothState) {
      state = nextState;
      stateListeners.forEach((onState) => onState(state));
      notifyListeners();
    },
  };
}
