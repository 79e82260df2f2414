import type { BluetoothProblem } from '../domain/obd/adapter-status';

export type BluetoothState = 'ready' | BluetoothProblem;

export interface BluetoothDevice {
  id: string;
  name: string;
}

export interface ConnectionListener {
  onConnected(): void;
  /** One character is one byte. A chunk can end anywhere in a reply. */
  onData(chunk: string): void;
  /** Called at most once, and not after `close`. `incompatible`: the device has no serial service. */
  onClosed(reason: 'disconnected' | 'incompatible'): void;
}

export interface BluetoothConnection {
  /** Rejects unless connected. */
  write(text: string): Promise<void>;
  /** Disconnects, or cancels the request while it is pending. */
  close(): void;
}

/** On iOS the first call of any method shows the permission prompt, so call none before the user pairs. */
export interface Bluetooth {
  /** Asks for the permission if it is undecided. */
  requestAccess(): Promise<BluetoothState>;
  /** Opens the system screen on which the user can resolve `problem`. */
  openSettings(problem: BluetoothProblem): Promise<void>;
  /** Reports the current state asynchronously, then each change. Returns a function that unsubscribes. */
  watchState(onState: (state: BluetoothState) => void): () => void;
  /** Reports named devices, each possibly several times. Returns a function that stops the scan. */
  startScan(onDevice: (device: BluetoothDevice) => void, onFailure: () => void): () => void;
  /** Stays pending, with no timeout, until the device is in range. `listener` is called asynchronously. */
  connect(deviceId: string, listener: ConnectionListener): BluetoothConnection;
}
