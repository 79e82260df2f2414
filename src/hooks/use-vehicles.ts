import type { Vehicle } from '../domain/vehicles/vehicle';
import { createRequiredContext } from './required-context';
import { useSettings } from './use-settings';

/** All vehicles, archived ones included, oldest first. */
export const [VehiclesContext, useVehicles] = createRequiredContext<Vehicle[]>('VehiclesContext');

export function useActiveVehicle(): Vehicle | null {
  const { activeVehicleId } = useSettings();
  return useVehicles().find((vehicle) => vehicle.id === activeVehicleId) ?? null;
}
