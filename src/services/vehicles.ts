import {
  countVehicleRecords,
  deleteVehicle,
  ensureActiveVehicle,
  insertVehicle,
  requireVehicle,
  selectVehiclePhotoPaths,
  selectVehicles,
  updateVehicle,
} from '../database/vehicles';
import { getFuelType } from '../domain/fuel/grades';
import {
  ENGINE_DEFAULTS,
  isAtVehicleLimit,
  type Vehicle,
  type VehicleDetails,
} from '../domain/vehicles/vehicle';
import { writeAndReleasePhotos } from './expenses/receipt-photos';
import type { ServiceContext } from './service-context';

type SaveResult = 'saved' | 'limit-reached';

export function createVehicleService(context: ServiceContext) {
  const { database, ports, write } = context;
  return {
    listVehicles: () => selectVehicles(database),
    countRecords: (vehicleId: string) => countVehicleRecords(database, vehicleId),

    /** The new vehicle becomes active only if no other is. */
    addVehicle: async (details: VehicleDetails): Promise<SaveResult> => {
      if (isAtVehicleLimit(await selectVehicles(database))) return 'limit-reached';
      const vehicle: Vehicle = {
        ...details,
        ...ENGINE_DEFAULTS[getFuelType(details.fuelGrade)],
        id: ports.createId(),
        adapterId: null,
        adapterName: null,
        isArchived: false,
        createdAt: ports.clock.getNow(),
      };
      await write([insertVehicle(database, vehicle), ensureActiveVehicle(database)]);
      return 'saved';
    },

    /** Stored trips keep their rating and grade. A change of fuel type resets the engine settings. */
    editVehicle: async (vehicleId: string, details: VehicleDetails): Promise<void> => {
      const vehicle = await requireVehicle(database, vehicleId);
      const fuelType = getFuelType(details.fuelGrade);
      const engineChanges = fuelType === getFuelType(vehicle.fuelGrade) ? {} : ENGINE_DEFAULTS[fuelType];
      await write([updateVehicle(database, vehicleId, { ...details, ...engineChanges })]);
    },

    archiveVehicle: (vehicleId: string) =>
      write([updateVehicle(database, vehicleId, { isArchived: true }), ensureActiveVehicle(database)]),

    restoreVehicle: async (vehicleId: string): Promise<SaveResult> => {
      if (isAtVehicleLimit(await selectVehicles(database))) return 'limit-reached';
      await write([updateVehicle(database, vehicleId, { isArchived: false }), ensureActiveVehicle(database)]);
      return 'saved';
    },

    /** Deletes the vehicle with its trips, its expenses and their photos. */
    deleteVehicle: async (vehicleId: string): Promise<void> => {
      const photoPaths = await selectVehiclePhotoPaths(database, vehicleId);
      const statements = [deleteVehicle(database, vehicleId), ensureActiveVehicle(database)];
      await writeAndReleasePhotos(context, statements, photoPaths);
    },
  };
}
