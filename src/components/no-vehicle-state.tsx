import { router } from 'expo-router';
import { EmptyState } from './empty-state';

export function NoVehicleState() {
  return (
    <EmptyState
      icon="car-outline"
      title="Add your vehicle"
      message="Costs and savings are worked out from its fuel consumption."
      action={{ label: 'Add vehicle', onPress: () => router.push('/vehicles/new') }}
    />
  );
}
