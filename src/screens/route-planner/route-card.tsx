import type Big from 'big.js';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { CORNER_RADIUS, SPACING, useAppTheme } from '../../components/theme';
import { MISSING_VALUE, type Formatter } from '../../domain/formatter';
import type { RankedRoute } from '../../domain/routes/rank-routes';
import { useFormatter } from '../../hooks/use-formatter';

function describeExtraCost(extraCost: Big, { formatMoney }: Formatter): string {
  if (extraCost.eq(0)) return 'Costs the same';
  return extraCost.lt(0) ? `Saves ${formatMoney(extraCost.abs())}` : `Costs ${formatMoney(extraCost)} more`;
}

function describeComparison(route: RankedRoute, formatter: Formatter): string {
  if (route.isFastest) return 'Fastest route';
  const time =
    route.extraMinutes === 0 ? 'same time' : `${formatter.formatDuration(route.extraMinutes * 60)} slower`;
  if (route.extraCost) return `${describeExtraCost(route.extraCost, formatter)} · ${time}`;
  if (route.extraFuelCost) return `${describeExtraCost(route.extraFuelCost, formatter)} in fuel · ${time}`;
  return time;
}

function describeTotal({ totalCost, fuelCost }: RankedRoute, { formatMoney }: Formatter): string {
  if (totalCost) return formatMoney(totalCost);
  return fuelCost ? `${formatMoney(fuelCost)} + toll` : MISSING_VALUE;
}

function describeToll({ hasToll, tollPrice }: RankedRoute, { formatMoney }: Formatter): string {
  if (!hasToll) return 'No tolls';
  return tollPrice ? `Toll ${formatMoney(tollPrice)}` : 'Toll, price unknown';
}

interface Props {
  route: RankedRoute;
  isSelected: boolean;
  onSelect: () => void;
  /** Set for a toll that the backend could not price. */
  onEditToll?: () => void;
}

export function RouteCard({ route, isSelected, onSelect, onEditToll }: Props) {
  const formatter = useFormatter();
  const { colors } = useAppTheme();
  const volume = formatter.formatVolume(route.fuelL);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <View style={styles.line}>
          <Text variant="title">{describeTotal(route, formatter)}</Text>
          <Text variant="strong">{`${formatter.formatDuration(route.durationSeconds)} · ${formatter.formatDistance(route.distanceKm)}`}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" tone="muted">
            {route.fuelCost ? `Fuel ${formatter.formatMoney(route.fuelCost)} (${volume})` : `Fuel ${volume}`}
          </Text>
          <Text variant="secondary" tone={route.hasToll && !route.tollPrice ? 'warning' : 'muted'}>
            {describeToll(route, formatter)}
          </Text>
        </View>
        <Text variant="label" tone={route.extraCost?.lt(0) ? 'accent' : 'muted'}>
          {describeComparison(route, formatter)}
        </Text>
      </Pressable>
      {onEditToll && (
        <Button
          label={route.tollPrice ? 'Change toll price' : 'Enter toll price'}
          variant="text"
          style={styles.tollButton}
          onPress={onEditToll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, borderWidth: 2 },
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  pressed: { opacity: 0.55 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  tollButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
