import { createEventEmitter } from '../../domain/event-emitter';
import type { AdapterStatus } from '../../domain/obd/adapter-status';
import type { BluetoothState } from '../../ports/bluetooth';
import type { AdapterEvent, PairedAdapter } from './adapter-events';
import {
  maintainConnection,
  type AdapterDependencies,
  type MaintainedConnection,
} from './maintain-connection';

export type AdapterSupervisor = ReturnType<typeof createAdapterSupervisor>;

/** Keeps one connection for each paired adapter while Bluetooth is ready. */
export function createAdapterSupervisor(dependencies: AdapterDependencies) {
  const events = createEventEmitter<AdapterEvent>();
  const statusChanges = createEventEmitter();
  const connectionByVehicleId = new Map<string, MaintainedConnection>();
  let adapterIdByVehicleId = new Map<string, string>();
  let bluetoothState: BluetoothState | null = null;
  let stopWatchingState: (() => void) | null = null;
  let isStopped = false;

  function emitEvent(event: AdapterEvent) {
    if (!isStopped) events.emit(event);
  }

  function updateConnections() {
    for (const [vehicleId, connection] of connectionByVehicleId) {
      if (bluetoothState === 'ready' && connection.adapterId === adapterIdByVehicleId.get(vehicleId))
        continue;
      connectionByVehicleId.delete(vehicleId);
      connection.stop();
    }
    for (const [vehicleId, adapterId] of adapterIdByVehicleId) {
      if (bluetoothState !== 'ready' || connectionByVehicleId.has(vehicleId)) continue;
      const observer = { onEvent: emitEvent, onStatusChange: () => statusChanges.emit() };
      connectionByVehicleId.set(
        vehicleId,
        maintainConnection(dependencies, { vehicleId, adapterId }, observer),
      );
    }
    statusChanges.emit();
  }

  function setBluetoothState(state: BluetoothState) {
    bluetoothState = state;
    updateConnections();
  }

  return {
    subscribeToEvents: events.subscribe,
    subscribeToStatus: statusChanges.subscribe,

    /** Unchanged pairs keep their connection. Bluetooth is not accessed until `adapters` has an entry. */
    setPairedAdapters(adapters: readonly PairedAdapter[]) {
      if (isStopped) return;
      adapterIdByVehicleId = new Map(adapters.map(({ vehicleId, adapterId }) => [vehicleId, adapterId]));
      if (adapters.length > 0) stopWatchingState ??= dependencies.bluetooth.watchState(setBluetoothState);
      updateConnections();
    },

    /** Lets each connected adapter probe its silent car. */
    reportMovement() {
      connectionByVehicleId.forEach((connection) => connection.reportMovement());
    },

    getStatus(vehicleId: string): AdapterStatus {
      if (!adapterIdByVehicleId.has(vehicleId) || bluetoothState === null) return 'inactive';
      if (bluetoothState !== 'ready') return bluetoothState;
      return connectionByVehicleId.get(vehicleId)?.getStatus() ?? 'inactive';
    },

    /** Closes every connection for good, and emits no further event. */
    stop() {
      isStopped = true;
      stopWatchingState?.();
      adapterIdByVehicleId.clear();
      updateConnections();
    },
  };
}
