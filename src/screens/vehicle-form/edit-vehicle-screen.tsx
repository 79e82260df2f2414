import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { FormScreen } from '../../components/form/form-screen';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { VehicleDetails } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import { closeVehicleForm, useVehicleForm } from './use-vehicle-form';
import { VehicleActions } from './vehicle-actions';
import { VehicleFields } from './vehicle-fields';

export function EditVehicleScreen() {
  const { id: vehicleId } = useLocalSearchParams<{ id: string }>();
  const { vehicles } = useServices();
  // Read once, so that the form stays on screen while it closes after a delete.
  const [vehicle] = useState(useVehicles().find(({ id }) => id === vehicleId) ?? null);
  const form = useVehicleForm(vehicle);

  async function saveVehicle(details: VehicleDetails) {
    await vehicles.editVehicle(vehicleId, details);
    closeVehicleForm(form);
  }

  if (!vehicle) {
    return (
      <Screen title="Edit vehicle">
        <EmptyState icon="car-off" title="This vehicle was deleted" />
      </Screen>
    );
  }

  return (
    <FormScreen title="Edit vehicle" form={form} onSubmit={saveVehicle}>
      <VehicleFields form={form} />
      <Text variant="caption" tone="muted">
        Trips already logged keep their fuel and cost.
      </Text>
      <VehicleActions vehicle={vehicle} form={form} />
    </FormScreen>
  );
}
