import { router, useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { TripList } from './trip-list';

export function IncompleteTripsScreen() {
  const { startDate, endDate, vehicleIds } = useLocalSearchParams<{
    startDate?: string;
    endDate?: string;
    vehicleIds?: string;
  }>();
  return (
    <Screen title="Trips to complete" isScrollable={false}>
      <TripList
        filter={{
          kind: 'incomplete',
          startDate,
          endDate,
          vehicleIds: vehicleIds ? vehicleIds.split(',') : undefined,
        }}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title="All complete"
            message="These business trips are ready to report."
            action={{ label: 'Done', onPress: () => router.back() }}
          />
        }
      />
    </Screen>
  );
}
