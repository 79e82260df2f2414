import { router } from 'expo-router';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { getRatePeriods, type MileageRate } from '../../domain/mileage-rates/mileage-rate';
import { useMileageRates } from '../../hooks/use-mileage-rates';
import { RateRow } from './rate-row';

function RateList({ rates }: { rates: MileageRate[] }) {
  if (rates.length === 0) {
    return (
      <EmptyState
        icon="cash-multiple"
        title="No mileage rate yet"
        message="Add what you can claim for business driving, and reports will show your deduction."
      />
    );
  }
  return (
    <Section footnote="A rate ends with its tax year. Changing one changes the reports for its dates.">
      {getRatePeriods(rates)
        .reverse()
        .map((period) => (
          <RateRow
            key={period.startDate}
            period={period}
            onPress={() => router.push(`/mileage-rates/${period.startDate}`)}
          />
        ))}
    </Section>
  );
}

export function MileageRatesScreen() {
  return (
    <Screen
      title="Mileage rates"
      footer={<Button label="Add rate" onPress={() => router.push('/mileage-rates/new')} />}
    >
      <QueryView query={useMileageRates()}>{(rates) => <RateList rates={rates} />}</QueryView>
    </Screen>
  );
}
