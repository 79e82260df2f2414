import type { FieldValues } from 'react-hook-form';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { listVehicleOptions } from '../options';
import { SelectField } from './select-field';
import type { FormFieldProps } from './text-field';

interface Props<Input extends FieldValues, Output> extends Omit<
  FormFieldProps<Input, Output, string | number | null>,
  'label'
> {
  vehicles: readonly Vehicle[];
  /** Offered even if it is archived. */
  initialVehicleId: string;
}

/** Renders nothing if there is no other vehicle to choose. */
export function VehicleField<Input extends FieldValues, Output>({
  vehicles,
  initialVehicleId,
  ...fieldProps
}: Props<Input, Output>) {
  const options = listVehicleOptions(vehicles, initialVehicleId);
  return options.length > 1 && <SelectField {...fieldProps} label="Vehicle" options={options} />;
}
