import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { FuelPriceSheet } from '../../../components/fuel-price-sheet';
import type { FuelGrade } from '../../../domain/fuel/grades';
import { useFormatter } from '../../../hooks/use-formatter';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useServices } from '../../../hooks/use-services';
import { useRecorderSnapshot } from '../recording/use-recorder-status';
import { LiveReadout } from './live-readout';
import { StopTripButton } from './stop-trip-button';

function LiveTripCard({ fuelGrade }: { fuelGrade: FuelGrade }) {
  const { fuelPrices, keepAwake } = useServices();
  const { formatFuel } = useFormatter();
  const { data: price } = useLocalQuery(['current-price', fuelGrade], () =>
    fuelPrices.getCurrentPrice(fuelGrade),
  );
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  return (
    <Card>
      <LiveReadout pricePerLitre={price?.pricePerLitre ?? null} action={<StopTripButton />} />
      {price === null && (
        <Button
          label="Enter a fuel price to see costs"
          variant="text"
          onPress={() => setIsPriceSheetOpen(true)}
        />
      )}
      {isPriceSheetOpen && (
        <FuelPriceSheet
          title={formatFuel(fuelGrade)}
          onSave={(pricePerLitre) => fuelPrices.addPrice(fuelGrade, pricePerLitre)}
          onDismiss={() => setIsPriceSheetOpen(false)}
        />
      )}
    </Card>
  );
}

export function LiveOverlay() {
  const fuelGrade = useRecorderSnapshot(({ liveTrip }) => liveTrip?.vehicle.fuelGrade);
  return fuelGrade ? <LiveTripCard fuelGrade={fuelGrade} /> : null;
}
