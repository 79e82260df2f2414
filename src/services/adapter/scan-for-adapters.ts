import type { BluetoothProblem } from '../../domain/obd/adapter-status';
import type { BluetoothDevice, BluetoothState } from '../../ports/bluetooth';
import type { ServiceContext } from '../service-context';

const SCAN_DURATION_MS = 15_000;
const ADAPTER_NAME_PATTERN = /obd|\belm|v-?link|vgate|icar|veepeak|lelink|carista|konnwei|viecar/i;

export interface ScannedDevice extends BluetoothDevice {
  /** Determined by name, because receipt printers advertise the same services. */
  isLikelyAdapter: boolean;
}

/** `devices` is in order of discovery. */
export type AdapterScan =
  | { kind: 'scanning' | 'finished'; devices: ScannedDevice[] }
  | { kind: 'blocked'; problem: BluetoothProblem }
  | { kind: 'failed' };

/** Asks for Bluetooth access, then scans. Writes to no device. Returns a function that cancels. */
export function scanForAdapters(
  { ports: { bluetooth, clock }, reportError }: Pick<ServiceContext, 'ports' | 'reportError'>,
  onChange: (scan: AdapterScan) => void,
): () => void {
  let devices: ScannedDevice[] = [];
  let isCancelled = false;
  let stopScan = () => {};
  let cancelTimer = () => {};

  function cancelScan() {
    if (isCancelled) return;
    isCancelled = true;
    stopScan();
    cancelTimer();
  }

  function finishScan(result: AdapterScan) {
    if (isCancelled) return;
    cancelScan();
    onChange(result);
  }

  function addDevice(device: BluetoothDevice) {
    if (devices.some(({ id }) => id === device.id)) return;
    devices = [...devices, { ...device, isLikelyAdapter: ADAPTER_NAME_PATTERN.test(device.name) }];
    onChange({ kind: 'scanning', devices });
  }

  function startScan(state: BluetoothState) {
    if (isCancelled) return;
    if (state !== 'ready') return finishScan({ kind: 'blocked', problem: state });
    cancelTimer = clock.startTimer(SCAN_DURATION_MS, () => finishScan({ kind: 'finished', devices }));
    stopScan = bluetooth.startScan(addDevice, () => finishScan({ kind: 'failed' }));
  }

  onChange({ kind: 'scanning', devices });
  bluetooth
    .requestAccess()
    .then(startScan)
    .catch((error: unknown) => {
      reportError(error);
      finishScan({ kind: 'failed' });
    });
  return cancelScan;
}
