import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ChoiceGroup } from '../../components/choice-group';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { PURPOSE_OPTIONS } from '../../components/options';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { REVIEW_COUNT_LIMIT } from '../../domain/trips/trip-filter';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { PURPOSE_ICONS } from './purpose-icons';
import { TripList } from './trip-list';

const EMPTY_STATES = {
  all: {
    icon: 'car-outline',
    title: 'No trips yet',
    message: 'Your drives appear here when they end. You can also add one by hand.',
  },
  'to-review': {
    icon: 'check-circle-outline',
    title: 'Nothing to review',
    message: 'New drives wait here until you mark them business or personal.',
  },
  business: {
    icon: PURPOSE_ICONS.business,
    title: 'No business trips',
    message: 'Swipe a trip to the right to mark it as business.',
  },
  personal: {
    icon: PURPOSE_ICONS.personal,
    title: 'No personal trips',
    message: 'Swipe a trip to the left to mark it as personal.',
  },
};

type FilterKind = keyof typeof EMPTY_STATES;

function describeReviewFilter(tripCount: number): string {
  if (tripCount === 0) return 'To review';
  return `To review (${tripCount < REVIEW_COUNT_LIMIT ? tripCount : `${REVIEW_COUNT_LIMIT - 1}+`})`;
}

export function TripsScreen() {
  const { trips } = useServices();
  const [kind, setKind] = useState<FilterKind>('all');
  const reviewCount = useLocalQuery(['review-count'], trips.countTripsToReview).data ?? 0;

  return (
    <Screen
      title="Trips"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="map-marker-outline"
          accessibilityLabel="Saved locations"
          onPress={() => router.push('/locations')}
        />
      }
      footer={
        kind !== 'to-review' && (
          <Button label="Add manual trip" icon="plus" onPress={() => router.push('/trip/new')} />
        )
      }
    >
      <View style={styles.filter}>
        <ChoiceGroup<FilterKind>
          accessibilityLabel="Show"
          options={[
            { value: 'all', label: 'All' },
            { value: 'to-review', label: describeReviewFilter(reviewCount) },
            ...PURPOSE_OPTIONS,
          ]}
          value={kind}
          onChange={setKind}
        />
        {kind === 'to-review' && reviewCount > 0 && (
          <Text variant="caption" tone="muted">
            Swipe right for business, left for personal.
          </Text>
        )}
      </View>
      <TripList key={kind} filter={{ kind }} emptyState={<EmptyState {...EMPTY_STATES[kind]} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
