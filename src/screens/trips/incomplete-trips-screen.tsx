import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { TripList } from './trip-list';

export function IncompleteTripsScreen() {
  const { startDate, endDate, vehicleIds } = useLocalSearchParams<{
    startDate?: string;
    endDate?: string;
    vehicleIds?: string;
  }>();
  return (
    <Screen title="Trips to complete" isScrollable={false}>
      <Text variant="secondary" tone="muted" style={styles.introduction}>
        A mileage log needs a destination and a reason for every business trip.
      </Text>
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

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
