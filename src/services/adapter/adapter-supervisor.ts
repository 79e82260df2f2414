import { createEventEmitter } from '../../domain/event-emitter';
import type { AdapterStatus } from '../../domain/obd/adapter-status';
import type { BluetoothState } from '../../ports/bluetooth';
import type { VehicleSample, PairedAdapter } from './paired-adapter';
import {
  maintainConnection,
  type AdapterDependencies,
  type MaintainedConnection,
} from './maintain-connection';

export type AdapterSupervisor = ReturnType<typeof createAdapterSupervisor>;

/** Keeps one connection for each paired adapter while Bluetooth is ready. */
export function createAdapterSupervisor(dependencies: AdapterDependencies) {
  const samples = createEventEmitter<VehicleSample>();
  const statusChanges = createEventEmitter();
  const connectionByVehicleId = new Map<string, MaintainedConnection>();
  let adapterIdByVehicleId = new Map<string, string>();
  let bluetoothState: BluetoothState | null = null;
  let isWatchingState = false;

  function updateConnections() {
    for (const [vehicleId, connection] of connectionByVehicleId) {
      if (bluetoothState === 'ready' && connection.adapterId === adapterIdByVehicleId.get(vehicleId))
        continue;
      connectionByVehicleId.delete(vehicleId);
      connection.stop();
    }
    for (const [vehicleId, adapterId] of adapterIdByVehicleId) {
      if (bluetoothState !== 'ready' || connectionByVehicleId.has(vehicleId)) continue;
      const observer = { onVehicleSample: samples.emit, onStatusChange: statusChanges.emit };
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
    /** About one a second from each car that answers. */
    subscribeToSamples: samples.subscribe,
    subscribeToStatus: statusChanges.subscribe,

    /** Unchanged pairs keep their connection. Bluetooth is not accessed until `adapters` has an entry. */
    setPairedAdapters(adapters: readonly PairedAdapter[]) {
      adapterIdByVehicleId = new Map(adapters.map(({ vehicleId, adapterId }) => [vehicleId, adapterId]));
      if (adapters.length > 0 && !isWatchingState) {
        isWatchingState = true;
        dependencies.bluetooth.watchState(setBluetoothState);
      }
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
  };
}
