import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import { formatCount } from '../../domain/format-count';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import type { Calibration, MeasuredConsumption } from '../../services/fill-ups';

const TITLE = 'Measured consumption';

function RatingComparison({ vehicle, measurement }: { vehicle: Vehicle; measurement: MeasuredConsumption }) {
  const { fillUps } = useServices();
  const { formatConsumption, formatDistance } = useFormatter();
  const showToast = useToast();
  const { mutate: calibrateVehicle } = useMutation({
    mutationFn: (calibration: Calibration) => fillUps.calibrateVehicle(vehicle.id, calibration),
  });

  const measuredText = formatConsumption(measurement.lPer100);
  const ratingText = formatConsumption(vehicle.ratedLPer100);
  const fuelCorrectionFactor = measurement.correctionFactor ?? vehicle.fuelCorrectionFactor;
  const hasNewRating = measuredText !== ratingText;
  const hasNewFactor = !fuelCorrectionFactor.eq(vehicle.fuelCorrectionFactor);

  function applyMeasurement() {
    const undoAction = { label: 'Undo', onPress: () => calibrateVehicle(vehicle) };
    calibrateVehicle(
      { ratedLPer100: measurement.lPer100, fuelCorrectionFactor },
      { onSuccess: () => showToast('New trips will use your measured consumption', undoAction) },
    );
  }

  return (
    <Section title={TITLE}>
      <ListRow
        title="From fill-ups"
        description={`${formatCount(measurement.intervalCount, 'tank')} · ${formatDistance(measurement.distanceKm)}`}
        value={measuredText}
      />
      <ListRow title="Rated consumption" value={ratingText} />
      {(hasNewRating || hasNewFactor) && (
        <Card>
          <Text variant="secondary" tone="muted">
            {hasNewRating && 'Savings are measured against the rating. '}
            {hasNewFactor && 'The adapter’s fuel estimate will be matched to your fill-ups. '}
            Past trips don’t change.
          </Text>
          <Button
            label={hasNewRating ? `Use ${measuredText} as rating` : 'Calibrate adapter'}
            variant="secondary"
            onPress={applyMeasurement}
          />
        </Card>
      )}
    </Section>
  );
}

export function MeasuredConsumptionSection({ vehicle }: { vehicle: Vehicle }) {
  const { fillUps } = useServices();
  const query = useLocalQuery(['measured-consumption', vehicle.id], () =>
    fillUps.measureConsumption(vehicle.id),
  );

  function renderMeasurement(measurement: MeasuredConsumption | null) {
    if (measurement) return <RatingComparison vehicle={vehicle} measurement={measurement} />;
    return (
      <Section title={TITLE}>
        <ListRow
          title="Add a fill-up"
          description="Save two full tanks with the volume and, under More details, the odometer."
          onPress={() => router.push('/expense/new')}
        />
      </Section>
    );
  }

  return <QueryView query={query}>{renderMeasurement}</QueryView>;
}
