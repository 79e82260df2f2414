import { useVehicles } from './use-vehicles';

/** The nickname for a list row. Returns null if there is only one vehicle, whose name would add nothing. */
export function useVehicleName(vehicleId: string): string | null {
  const vehicles = useVehicles();
  if (vehicles.length < 2) return null;
  return vehicles.find((vehicle) => vehicle.id === vehicleId)?.nickname ?? null;
}
