import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Card } from '../../../components/card';
import { MissingPriceNotice } from '../../../components/missing-price-notice';
import type { FuelGrade } from '../../../domain/fuel/grades';
import { useCurrentFuelPrice } from '../../../hooks/use-current-fuel-price';
import { useServices } from '../../../hooks/use-services';
import { useRecorderSnapshot } from '../recording/use-recorder-snapshot';
import { LiveReadout } from './live-readout';
import { StopTripButton } from './stop-trip-button';

function LiveTripCard({ fuelGrade }: { fuelGrade: FuelGrade }) {
  const { fuelPrices, keepAwake } = useServices();
  const price = useCurrentFuelPrice(fuelGrade);
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  return (
    <>
      {price === null && <MissingPriceNotice grade={fuelGrade} onSave={fuelPrices.addPrice} />}
      <Card>
        <LiveReadout pricePerLitre={price?.pricePerLitre ?? null} action={<StopTripButton />} />
      </Card>
    </>
  );
}

export function LiveOverlay() {
  const fuelGrade = useRecorderSnapshot(({ liveTrip }) => liveTrip?.vehicle.fuelGrade);
  return fuelGrade ? <LiveTripCard fuelGrade={fuelGrade} /> : null;
}
