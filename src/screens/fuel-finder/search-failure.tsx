import Big from 'big.js';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { SEARCH_RADIUS_KM } from '../../domain/stations/station';
import { useFormatter } from '../../hooks/use-formatter';
import type { StationSearchFailure } from '../../services/stations';

const SAVED_PRICES_MESSAGE = 'Your saved fuel prices are still used for trip costs.';

export function SearchFailure({ failure, onRetry }: { failure: StationSearchFailure; onRetry: () => void }) {
  const { formatDistance } = useFormatter();
  const retry = { label: 'Try again', onPress: onRetry };
  const content = {
    offline: {
      icon: 'cloud-off-outline',
      title: 'Fuel search needs a connection',
      message: SAVED_PRICES_MESSAGE,
      action: retry,
    },
    unavailable: {
      icon: 'alert-circle-outline',
      title: 'Stations unavailable, try later',
      message: SAVED_PRICES_MESSAGE,
      action: retry,
    },
    'no-stations': {
      icon: 'gas-station-off-outline',
      title: `No stations within ${formatDistance(new Big(SEARCH_RADIUS_KM))}`,
      message: 'Search again closer to a town or a main road.',
    },
    'no-coverage': {
      icon: 'map-marker-question-outline',
      title: 'No station data for this area',
      message: 'There may be stations nearby that the app can’t list. You can enter your fuel price by hand.',
      action: { label: 'Enter fuel price', onPress: () => router.push('/fuel-prices') },
    },
  }[failure];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...content} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
