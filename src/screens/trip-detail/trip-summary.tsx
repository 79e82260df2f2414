import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Figure } from '../../components/figure';
import { Text, type Tone } from '../../components/text';
import { SPACING } from '../../components/theme';
import { MS_PER_SECOND } from '../../domain/calendar-date';
import { MISSING_VALUE, type Formatter } from '../../domain/formatter';
import type { Trip } from '../../domain/trips/trip';
import { isVisibleSaving } from '../../domain/trips/trip-text';
import { calculateTripSavings } from '../../domain/trips/trip-totals';
import { useFormatter } from '../../hooks/use-formatter';
import { useVehicles } from '../../hooks/use-vehicles';

function describeTimes({ source, startAt, endAt }: Trip, { formatTime, formatDuration }: Formatter): string {
  if (source === 'manual') return 'Manual trip';
  return `${formatTime(startAt)} to ${formatTime(endAt)} · ${formatDuration((endAt - startAt) / MS_PER_SECOND)}`;
}

function Statistic({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function TripSummary({ trip }: { trip: Trip }) {
  const formatter = useFormatter();
  const vehicle = useVehicles().find(({ id }) => id === trip.vehicleId);
  const savings = calculateTripSavings(trip);
  return (
    <Card>
      <Figure
        label={vehicle?.nickname ?? 'Trip'}
        value={formatter.formatDistance(trip.distanceKm)}
        caption={describeTimes(trip, formatter)}
      />
      <View style={styles.statistics}>
        <Statistic
          label="Fuel cost"
          value={trip.cost && savings ? formatter.formatMoney(trip.cost, savings.currency) : MISSING_VALUE}
        />
        <Statistic
          label="Savings"
          value={savings ? formatter.formatMoney(savings.amount, savings.currency) : MISSING_VALUE}
          tone={savings && isVisibleSaving(savings) ? 'accent' : 'default'}
        />
        <Statistic label="CO₂" value={formatter.formatCo2(trip.co2Kg)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  statistic: { flexGrow: 1 },
});
