import { deleteAdapterProfile } from '../../database/adapter-profiles';
import type { Statement } from '../../database/database';
import { selectVehicles, updateVehicle } from '../../database/vehicles';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { BluetoothProblem } from '../../domain/obd/adapter-status';
import type { BluetoothDevice } from '../../ports/bluetooth';
import type { ServiceContext } from '../service-context';
import { scanForAdapters, type AdapterScan } from './scan-for-adapters';

type EngineSettings = Pick<Vehicle, 'greenMinRpm' | 'greenMaxRpm' | 'fuelCorrectionFactor'>;

export function createAdapterSettingsService({ database, ports, write, reportError }: ServiceContext) {
  function buildPairingStatements(vehicleId: string, device: BluetoothDevice | null): Statement[] {
    return [
      updateVehicle(database, vehicleId, {
        adapterId: device?.id ?? null,
        adapterName: device?.name ?? null,
      }),
      deleteAdapterProfile(database, vehicleId),
    ];
  }

  return {
    scanForAdapters: (onChange: (scan: AdapterScan) => void) =>
      scanForAdapters({ ports, reportError }, onChange),
    openBluetoothSettings: (problem: BluetoothProblem) => ports.bluetooth.openSettings(problem),

    /** An adapter identifies one vehicle, so it is taken from any other that has it. */
    async pairAdapter(vehicleId: string, device: BluetoothDevice): Promise<void> {
      const formerVehicle = (await selectVehicles(database)).find(({ adapterId }) => adapterId === device.id);
      await write([
        ...(formerVehicle ? buildPairingStatements(formerVehicle.id, null) : []),
        ...buildPairingStatements(vehicleId, device),
      ]);
    },

    unpairAdapter: (vehicleId: string) => write(buildPairingStatements(vehicleId, null)),
    saveEngineSettings: (vehicleId: string, settings: Partial<EngineSettings>) =>
      write([updateVehicle(database, vehicleId, settings)]),
  };
}
