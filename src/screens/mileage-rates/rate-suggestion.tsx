import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { describeDateRange } from '../../domain/date-range';
import type { RateSuggestion } from '../../domain/mileage-rates/published-rates';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import { RateRow } from './rate-row';

interface Props {
  suggestion: RateSuggestion;
  onDecline: () => void;
}

export function RateSuggestionView({
  suggestion: { authority, condition, taxYear, periods },
  onDecline,
}: Props) {
  const { mileageRates } = useServices();
  const formatter = useFormatter();
  const confirmRates = useMutation({
    mutationFn: () => mileageRates.addRates(periods.map((period) => period.rate)),
    onSuccess: () => router.back(),
  });

  return (
    <Screen
      title="Add rate"
      footer={
        <>
          <Button
            label={periods.length === 1 ? 'Use this rate' : 'Use these rates'}
            isBusy={confirmRates.isPending || confirmRates.isSuccess}
            onPress={confirmRates.mutate}
          />
          <Button label="Enter my own rate" variant="text" onPress={onDecline} />
        </>
      }
    >
      <Section title={`${authority} tax year, ${describeDateRange(formatter, taxYear)}`}>
        {periods.map((period) => (
          <RateRow key={period.startDate} period={period} />
        ))}
      </Section>
      <Text variant="secondary" tone="muted">
        {condition} This is a suggestion, not tax advice. Check it against {authority} guidance before you
        file.
      </Text>
    </Screen>
  );
}
