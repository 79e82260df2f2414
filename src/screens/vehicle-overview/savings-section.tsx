import { router } from 'expo-router';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { WeekSavingsFigure } from '../../components/week-savings-figure';
import { MISSING_VALUE } from '../../domain/formatter';
import { explainZeroSavings, formatTripTotal } from '../../domain/trips/trip-text';
import type { TripTotals, VehicleOverview } from '../../domain/trips/trip-totals';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/use-formatter';

export function SavingsSection({ overview, vehicle }: { overview: VehicleOverview; vehicle: Vehicle }) {
  const formatter = useFormatter();
  const zeroSavingsText = explainZeroSavings(overview.allTime, vehicle);

  /** One percentage per currency, in the order of the amounts. */
  function formatPercents({ savings }: TripTotals): string {
    return savings.map(({ percent }) => formatter.formatPercent(percent)).join(' and ') || MISSING_VALUE;
  }

  function renderPeriod(title: string, totals: TripTotals) {
    return (
      <ListRow
        title={title}
        value={formatTripTotal(totals, 'savings', formatter)}
        valueCaption={formatPercents(totals)}
      />
    );
  }

  return (
    <Section footnote="Savings are measured against the baseline: what the same trips would cost at the vehicle’s rated consumption.">
      <Card>
        <WeekSavingsFigure
          totals={overview.thisWeek}
          caption={`Share of baseline cost: ${formatPercents(overview.thisWeek)}`}
        />
      </Card>
      {renderPeriod('This month', overview.thisMonth)}
      {renderPeriod('All time', overview.allTime)}
      {zeroSavingsText !== null && (
        <ListRow
          title="Set up an adapter"
          description={zeroSavingsText}
          tone="accent"
          onPress={() => router.push({ pathname: '/adapter-settings', params: { vehicleId: vehicle.id } })}
        />
      )}
    </Section>
  );
}
