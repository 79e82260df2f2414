import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QueryView } from '../../components/query-view';
import type { MileageRate } from '../../domain/mileage-rates/mileage-rate';
import { useMileageRates } from '../../hooks/use-mileage-rates';
import { useServices } from '../../hooks/use-services';
import { RateForm } from './rate-form';

function EditRate({ rates }: { rates: MileageRate[] }) {
  const { mileageRates } = useServices();
  const { startDate } = useLocalSearchParams();
  // Held in state, because the rate leaves `rates` before the screen closes after a delete or a new start date.
  const [savedRate] = useState(rates.find((rate) => rate.startDate === startDate));
  if (!savedRate) return <Redirect href="/mileage-rates" />;

  return (
    <RateForm
      title="Edit rate"
      draft={savedRate}
      otherRates={rates.filter((rate) => rate.startDate !== startDate)}
      onSave={(rate) => mileageRates.replaceRate(savedRate, rate)}
      onDelete={() => mileageRates.deleteRate(savedRate)}
    />
  );
}

export function EditRateScreen() {
  return <QueryView query={useMileageRates()}>{(rates) => <EditRate rates={rates} />}</QueryView>;
}
