import { ListRow } from '../../components/list-row';
import { describeDateRange } from '../../domain/date-range';
import { describeRate, describeTier } from '../../domain/mileage-rates/describe-rate';
import type { RatePeriod } from '../../domain/mileage-rates/mileage-rate';
import { useFormatter } from '../../hooks/use-formatter';

export function RateRow({ period, onPress }: { period: RatePeriod; onPress?: () => void }) {
  const formatter = useFormatter();
  const amounts = [describeRate(formatter, period.rate), describeTier(formatter, period.rate)];
  return (
    <ListRow
      title={amounts.filter(Boolean).join('\n')}
      description={describeDateRange(formatter, period)}
      onPress={onPress}
    />
  );
}
