import { useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { FormScreen } from '../../components/form/form-screen';
import { Screen } from '../../components/screen';
import { isAtVehicleLimit, VEHICLE_LIMIT_MESSAGE, type VehicleDetails } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import { closeVehicleForm, useVehicleForm } from './use-vehicle-form';
import { VehicleFields } from './vehicle-fields';

export function AddVehicleScreen() {
  const { vehicles } = useServices();
  const form = useVehicleForm(null);
  // Read once, so that saving the last allowed vehicle does not show the refusal while the screen closes.
  const [isRefused, setIsRefused] = useState(isAtVehicleLimit(useVehicles()));

  async function saveVehicle(details: VehicleDetails) {
    if ((await vehicles.addVehicle(details)) === 'saved') closeVehicleForm(form);
    else setIsRefused(true);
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
