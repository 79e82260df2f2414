import { selectVehicles } from '../database/vehicles';
import type { ServiceContext } from './service-context';

export function createVehicleService({ database }: ServiceContext) {
  return {
    listVehicles: () => selectVehicles(database),
  };
}
