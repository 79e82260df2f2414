import type Big from 'big.js';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { CardLine, SelectableCard } from '../../components/selectable-card';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import type { Formatter } from '../../domain/formatter';
import type { RankedRoute } from '../../domain/routes/rank-routes';
import { useFormatter } from '../../hooks/use-formatter';

function describeExtraCost(extraCost: Big, { formatMoney }: Formatter): string {
  if (extraCost.eq(0)) return 'Costs the same';
  return extraCost.lt(0) ? `Saves ${formatMoney(extraCost.abs())}` : `Costs ${formatMoney(extraCost)} more`;
}

function describeComparison(route: RankedRoute, formatter: Formatter): string {
  if (route.isFastest) return 'Fastest route';
  const time =
    route.extraMinutes === 0 ? 'Same time' : `${formatter.formatDuration(route.extraMinutes * 60)} slower`;
  if (route.extraCost) return `${describeExtraCost(route.extraCost, formatter)} · ${time}`;
  if (route.extraFuelCost) return `${describeExtraCost(route.extraFuelCost, formatter)} in fuel · ${time}`;
  return time;
}

/** With no fuel price, the fuel volume is the figure to compare. */
function describeTotal(
  { totalCost, fuelCost, fuelL }: RankedRoute,
  { formatMoney, formatVolume }: Formatter,
): string {
  if (totalCost) return formatMoney(totalCost);
  return fuelCost ? `${formatMoney(fuelCost)} + toll` : formatVolume(fuelL);
}

function describeFuel({ fuelCost, fuelL }: RankedRoute, { formatMoney, formatVolume }: Formatter): string {
  return fuelCost ? `Fuel ${formatMoney(fuelCost)} (${formatVolume(fuelL)})` : 'Fuel price needed';
}

function describeToll({ hasToll, tollPrice }: RankedRoute, { formatMoney }: Formatter): string {
  if (!hasToll) return 'No tolls';
  return tollPrice ? `Toll ${formatMoney(tollPrice)}` : 'Toll, price unknown';
}

/** A toll-free route that saves fuel is cheaper whatever the fastest route's unknown toll costs. */
function isCheaperThanFastest({ extraCost, extraFuelCost, hasToll }: RankedRoute): boolean {
  if (extraCost) return extraCost.lt(0);
  return !hasToll && extraFuelCost !== null && extraFuelCost.lt(0);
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
  return (
    <SelectableCard
      isSelected={isSelected}
      onSelect={onSelect}
      footer={
        onEditToll && (
          <Button
            label={route.tollPrice ? 'Change toll price' : 'Enter toll price'}
            variant="text"
            style={styles.tollButton}
            onPress={onEditToll}
          />
        )
      }
    >
      <CardLine>
        <Text variant="title">{describeTotal(route, formatter)}</Text>
        <Text variant="strong">{`${formatter.formatDuration(route.durationSeconds)} · ${formatter.formatDistance(route.distanceKm)}`}</Text>
      </CardLine>
      <CardLine>
        <Text variant="secondary" tone="muted">
          {describeFuel(route, formatter)}
        </Text>
        <Text variant="secondary" tone={route.hasToll && !route.tollPrice ? 'warning' : 'muted'}>
          {describeToll(route, formatter)}
        </Text>
      </CardLine>
      <Text variant="label" tone={isCheaperThanFastest(route) ? 'accent' : 'muted'}>
        {describeComparison(route, formatter)}
      </Text>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({ tollButton: { marginTop: -SPACING.sm } });
