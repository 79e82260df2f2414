import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { QueryView } from '../../components/query-view';
import type { CalendarDate } from '../../domain/calendar-date';
import { getTaxYearStart, suggestStartDate, type MileageRate } from '../../domain/mileage-rates/mileage-rate';
import { suggestRates } from '../../domain/mileage-rates/published-rates';
import { UNITS } from '../../domain/units';
import { useMileageRates } from '../../hooks/use-mileage-rates';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { RateForm } from './rate-form';
import { RateSuggestionView } from './rate-suggestion';

function NewRate({ date, rates }: { date: CalendarDate; rates: MileageRate[] }) {
  const { mileageRates } = useServices();
  const { country, currency, units } = useSettings();
  const [suggestion, setSuggestion] = useState(() => suggestRates(country, date, rates));
  if (suggestion) return <RateSuggestionView suggestion={suggestion} onDecline={() => setSuggestion(null)} />;

  const taxYearStart = getTaxYearStart(rates, country);
  const startDate = suggestStartDate(rates, date, taxYearStart);
  return (
    <RateForm
      title="Add rate"
      draft={{ startDate, taxYearStart, unit: UNITS[units].distance, currency, tier: null }}
      otherRates={rates}
      onSave={(rate) => mileageRates.addRates([rate])}
    />
  );
}

/** The `date` parameter is a day that needs a rate, and defaults to today. */
export function NewRateScreen() {
  const date = z.iso.date().catch(useToday()).parse(useLocalSearchParams().date);
  return <QueryView query={useMileageRates()}>{(rates) => <NewRate date={date} rates={rates} />}</QueryView>;
}
