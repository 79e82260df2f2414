import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { FormScreen } from '../../components/form/form-screen';
import { Screen } from '../../components/screen';
import { isAtVehicleLimit, VEHICLE_LIMIT_MESSAGE, type VehicleDetails } from '../../domain/vehicles/vehicle';
import { LOCAL_QUERY_KEY } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import { closeVehicleForm, useVehicleForm } from './use-vehicle-form';
import { VehicleFields } from './vehicle-fields';

export function AddVehicleScreen() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const services = useServices();
  const queryClient = useQueryClient();
  const vehicles = useVehicles();
  const template = vehicles.find(({ id }) => id === templateId);
  const form = useVehicleForm(null, template);
  // Read once, so that saving the last allowed vehicle does not show the refusal while the screen closes.
  const [isRefused, setIsRefused] = useState(isAtVehicleLimit(vehicles));

  async function saveVehicle(details: VehicleDetails) {
    const isFirstVehicle = vehicles.length === 0;
    if ((await services.vehicles.addVehicle(details)) !== 'saved') {
      setIsRefused(true);
      return;
    }
    // Without the reload, Vehicles would open on its empty state.
    await queryClient.refetchQueries({ queryKey: [LOCAL_QUERY_KEY] });
    closeVehicleForm(form, { isFirstVehicle });
  }

  if (isRefused) {
    return (
      <Screen title="Add vehicle">
        <EmptyState
          icon="car-multiple"
          title="Vehicle limit reached"
          message={VEHICLE_LIMIT_MESSAGE}
          action={{ label: 'See your vehicles', onPress: () => closeVehicleForm(form) }}
        />
      </Screen>
    );
  }

  return (
    <FormScreen title="Add vehicle" form={form} onSubmit={saveVehicle}>
      <VehicleFields form={form} />
    </FormScreen>
  );
}
