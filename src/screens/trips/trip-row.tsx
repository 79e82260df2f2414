import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Text } from '../../components/text';
import { SPACING, useAppTheme } from '../../components/theme';
import type { CalendarDate } from '../../domain/calendar-date';
import { PURPOSES, type Purpose, type Trip } from '../../domain/trips/trip';
import { describeTripRoute, isVisibleSaving } from '../../domain/trips/trip-text';
import { calculateTripSavings } from '../../domain/trips/trip-totals';
import { useFormatter } from '../../hooks/use-formatter';
import { useVehicles } from '../../hooks/use-vehicles';
import { PURPOSE_ICONS } from './purpose-icons';
import { describeMissingFields, describeTripStart, describeTripStatus } from './trip-row-text';

interface Props {
  trip: Trip;
  today: CalendarDate;
  isDisabled: boolean;
  /** Called from a screen reader's actions menu, where swipes are not available. */
  onClassify: (purpose: Purpose) => void;
}

const ACCESSIBILITY_ACTIONS = PURPOSES.map((purpose) => ({ name: purpose, label: `Mark as ${purpose}` }));

export function TripRow({ trip, today, isDisabled, onClassify }: Props) {
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const vehicles = useVehicles();
  const vehicleName =
    vehicles.length > 1 && vehicles.find((vehicle) => vehicle.id === trip.vehicleId)?.nickname;
  const savings = calculateTripSavings(trip);
  const text = {
    start: describeTripStart(trip, today, formatter),
    distance: formatter.formatDistance(trip.distanceKm),
    description: [describeTripRoute(trip), trip.reason, vehicleName].filter(Boolean).join(' · '),
    status: describeTripStatus(trip),
    cost: trip.cost && savings ? formatter.formatMoney(trip.cost, savings.currency) : 'No fuel price yet',
    savings: savings && `Saved ${formatter.formatMoney(savings.amount, savings.currency)}`,
    missingFields: describeMissingFields(trip),
  };
  const { icon, color } =
    trip.reviewState === 'unconfirmed'
      ? { icon: 'help-circle-outline', color: colors.warning }
      : {
          icon: PURPOSE_ICONS[trip.purpose],
          color: trip.purpose === 'business' ? colors.primary : colors.onSurfaceVariant,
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
      <View style={styles.line}>
        <Text variant="strong">{text.start}</Text>
        <Text variant="strong">{text.distance}</Text>
      </View>
      {text.description !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {text.description}
        </Text>
      )}
      <View style={styles.line}>
        <View style={styles.status}>
          <Icon source={icon} size={16} color={color} />
          <Text variant="secondary" style={{ color }}>
            {text.status}
          </Text>
        </View>
        <Text variant="secondary" tone="muted">
          {text.cost}
          {savings && (
            <Text variant="secondary" tone={isVisibleSaving(savings) ? 'accent' : 'muted'}>
              {` · ${text.savings}`}
            </Text>
          )}
        </Text>
      </View>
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
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
