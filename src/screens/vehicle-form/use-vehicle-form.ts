import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { closeFormScreen } from '../../components/form/form-screen';
import type { Vehicle, VehicleDetails } from '../../domain/vehicles/vehicle';
import { createVehicleFormSchema } from '../../domain/vehicles/vehicle-form-schema';
import {
  createEmptyFormValues,
  toFormValues,
  type VehicleFormValues,
  type VehicleIdentity,
} from '../../domain/vehicles/vehicle-form-values';
import { useFormatter } from '../../hooks/use-formatter';
import { useSettings } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleDetails>;

/** Next year's models are on sale this year. */
export function useLatestModelYear(): number {
  return new Date(useToday()).getUTCFullYear() + 1;
}

/** `vehicle` is null for a new vehicle, which starts empty or as a copy of `template`. */
export function useVehicleForm(vehicle: Vehicle | null, template?: Vehicle): VehicleForm {
  const { country } = useSettings();
  const { units } = useFormatter();
  const latestYear = useLatestModelYear();
  const otherNicknames = useVehicles()
    .filter(({ id }) => id !== vehicle?.id)
    .map(({ nickname }) => nickname);

  function createDefaultValues(): VehicleFormValues {
    if (vehicle) return toFormValues(vehicle, country, units);
    if (template) return { ...toFormValues(template, country, units), nickname: '' };
    return createEmptyFormValues(country);
  }

  return useForm({
    defaultValues: createDefaultValues(),
    resolver: zodResolver(createVehicleFormSchema({ units, latestYear, vehicle, otherNicknames })),
  });
}

/** The fields that identify the vehicle. A change to any other field does not render the caller. */
export function useVehicleIdentity({ control }: VehicleForm): VehicleIdentity {
  const [source, year, make, model, trim] = useWatch({
    control,
    name: ['source', 'year', 'make', 'model', 'trim'],
  });
  return { source, year, make, model, trim };
}

/** Replaces all values and clears the errors. The form still counts as changed. */
export function replaceFormValues(form: VehicleForm, values: VehicleFormValues): void {
  form.reset(values, { keepDefaultValues: true });
}

/** Leads to Vehicles, also when the form was opened from another screen. */
export function closeVehicleForm(form: VehicleForm, { isFirstVehicle = false } = {}): void {
  closeFormScreen(form, () => router.dismissTo(isFirstVehicle ? '/vehicles?next=map' : '/vehicles'));
}
