import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { SPACING, useAppTheme, useIsTextLarge } from '../../components/theme';
import { PURPOSES, type Purpose, type Trip } from '../../domain/trips/trip';
import { isVisibleSaving } from '../../domain/trips/trip-text';
import { calculateTripSavings } from '../../domain/trips/trip-totals';
import { useFormatter } from '../../hooks/use-formatter';
import { useVehicleName } from '../../hooks/use-vehicle-name';
import { describeMissingFields, getTripStatus, getTripTitle } from './trip-row-text';

interface Props {
  trip: Trip;
  /** Shows the purpose as a suggestion. */
  isInReview: boolean;
  isDisabled: boolean;
  /** Called from a screen reader's actions menu, where swipes are not available. */
  onClassify: (purpose: Purpose) => void;
}

const ACCESSIBILITY_ACTIONS = PURPOSES.map((purpose) => ({ name: purpose, label: `Mark as ${purpose}` }));

export function TripRow({ trip, isInReview, isDisabled, onClassify }: Props) {
  const { colors } = useAppTheme();
  const { formatDate, formatDistance, formatMoney, formatTime } = useFormatter();
  const vehicleName = useVehicleName(trip.vehicleId);
  const layout = useIsTextLarge() ? undefined : twoColumnLayout;

  const savings = calculateTripSavings(trip);
  const status = getTripStatus(trip, isInReview);
  // In the order in which a screen reader reads them.
  const text = {
    date: formatDate(trip.date),
    time: trip.source === 'manual' ? null : formatTime(trip.startAt),
    title: getTripTitle(trip),
    distance: formatDistance(trip.distanceKm),
    status: status.label,
    cost: trip.cost && savings ? formatMoney(trip.cost, savings.currency) : 'No fuel price yet',
    savings: savings && `Savings ${formatMoney(savings.amount, savings.currency)}`,
    details: [trip.reason, vehicleName].filter(Boolean).join(' · '),
    missingFields: describeMissingFields(trip),
  };

  return (
    <Pressable
      role="button"
      aria-label={Object.values(text).filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const purpose = PURPOSES.find((name) => name === nativeEvent.actionName);
        if (purpose) onClassify(purpose);
      }}
      disabled={isDisabled}
      onPress={() => router.push(`/trip/${trip.id}`)}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={layout?.line}>
        <Text numberOfLines={2} style={layout?.firstColumn}>
          {text.title}
        </Text>
        <Text variant="strong">{text.distance}</Text>
      </View>
      <View style={layout?.line}>
        <Text variant="secondary" tone="muted" style={layout?.firstColumn}>
          {[text.time, text.cost].filter(Boolean).join(' · ')}
          {savings && (
            <Text variant="secondary" tone={isVisibleSaving(savings) ? 'accent' : 'muted'}>
              {` · ${text.savings}`}
            </Text>
          )}
        </Text>
        <Text variant="secondary" tone={status.tone}>
          {text.status}
        </Text>
      </View>
      {text.details !== '' && (
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {text.details}
        </Text>
      )}
      {text.missingFields !== null && (
        <Text variant="secondary" tone="warning">
          {text.missingFields}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs / 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm + SPACING.xs },
});

const twoColumnLayout = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  firstColumn: { flex: 1 },
});
