import { buildVehicle } from './builders';

/** Ids are `vehicle-1`…, oldest first. */
export function buildFleet(vehicleCount: number) {
  return Array.from({ length: vehicleCount }, (_, index) =>
    buildVehicle({ id: `vehicle-${index + 1}`, nickname: `Van ${index + 1}`, createdAt: index }),
  );
}
