import Big from 'big.js';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import type { FuelMethod, Trip } from '../../domain/trips/trip';
import { calculateTripSavings } from '../../domain/trips/trip-totals';
import { useFormatter } from '../../hooks/use-formatter';

const FUEL_METHOD_LABELS: Record<FuelMethod, string> = {
  measured: 'Measured by the car',
  estimated: 'Estimated from engine data',
  rated: 'Estimated from rated consumption',
};

export function FuelSection({ trip }: { trip: Trip }) {
  const formatter = useFormatter();
  const { fuelL, pricePerLitre, baselineCost, engineOnSeconds } = trip;
  const savings = calculateTripSavings(trip);
  const hasEngineData = trip.fuelMethod !== 'rated';
  return (
    <Section title="Fuel">
      <ListRow
        title="Fuel used"
        description={FUEL_METHOD_LABELS[trip.fuelMethod]}
        value={formatter.formatVolume(fuelL)}
      />
      <ListRow
        title="Consumption"
        description={hasEngineData ? `Rated ${formatter.formatConsumption(trip.ratedLPer100)}` : undefined}
        value={formatter.formatConsumption(fuelL.times(100).div(trip.distanceKm))}
      />
      {engineOnSeconds > 0 && (
        <ListRow
          title="Time in the green band"
          value={formatter.formatPercent(new Big(trip.greenBandSeconds).times(100).div(engineOnSeconds))}
        />
      )}
      {savings && pricePerLitre && (
        <ListRow title="Fuel price" value={formatter.formatUnitPrice(pricePerLitre, savings.currency)} />
      )}
      {savings && baselineCost && hasEngineData && (
        <ListRow
          title="Baseline cost"
          description="At rated consumption"
          value={formatter.formatMoney(baselineCost, savings.currency)}
          valueCaption={`Savings ${formatter.formatPercent(savings.percent)}`}
        />
      )}
    </Section>
  );
}
