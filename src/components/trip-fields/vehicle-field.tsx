import type { Vehicle } from '../../domain/vehicles/vehicle';
import { SelectField } from '../form/select-field';
import { listVehicleOptions } from '../options';
import type { TripControl } from './trip-control';

interface Props {
  control: TripControl;
  vehicles: readonly Vehicle[];
  /** Offered even if it is archived. */
  initialVehicleId: string;
}

/** Renders nothing if there is no other vehicle to choose. */
export function VehicleField({ control, vehicles, initialVehicleId }: Props) {
  const options = listVehicleOptions(vehicles, initialVehicleId);
  return (
    options.length > 1 && <SelectField control={control} name="vehicleId" label="Vehicle" options={options} />
  );
}
