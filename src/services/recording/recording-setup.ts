import type { Database } from '../../database/database';
import { selectSettings } from '../../database/settings';
import { selectVehicles } from '../../database/vehicles';
import { toRecordingVehicle, type RecordingVehicle } from '../../domain/recording/recording-vehicle';
import type { PairedAdapter } from '../adapter/paired-adapter';

/** The vehicles and settings that recording depends on, kept in memory so that a sample needs no query. */
export interface RecordingSetup {
  /** False also while there is no vehicle to record. */
  autoConnect: boolean;
  activeVehicle: RecordingVehicle | null;
  /** Excludes archived vehicles. */
  vehicles: RecordingVehicle[];
  pairedAdapters: PairedAdapter[];
}

export const EMPTY_SETUP: RecordingSetup = {
  autoConnect: false,
  activeVehicle: null,
  vehicles: [],
  pairedAdapters: [],
};

export async function loadRecordingSetup(database: Database): Promise<RecordingSetup> {
  const settings = await selectSettings(database);
  const storedVehicles = (await selectVehicles(database)).filter((vehicle) => !vehicle.isArchived);
  const vehicles = storedVehicles.map(toRecordingVehicle);
  const activeVehicle = vehicles.find(({ id }) => id === settings?.activeVehicleId) ?? vehicles[0];
  if (!settings || !activeVehicle) return EMPTY_SETUP;

  return {
    autoConnect: settings.autoConnect,
    activeVehicle,
    vehicles,
    pairedAdapters: storedVehicles.flatMap(({ id, adapterId }) =>
      adapterId ? [{ vehicleId: id, adapterId }] : [],
    ),
  };
}

export function findVehicle({ vehicles }: RecordingSetup, vehicleId: string): RecordingVehicle | undefined {
  return vehicles.find(({ id }) => id === vehicleId);
}
