import { useState } from 'react';
import { Card } from '../../components/card';
import { ChoiceGroup } from '../../components/choice-group';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { formatTripTotal } from '../../domain/trips/trip-text';
import type { WeekTotals } from '../../domain/trips/trip-totals';
import { useFormatter } from '../../hooks/use-formatter';
import { BarChart, type Bar } from './bar-chart';

const METRIC_OPTIONS = [
  { value: 'savings', label: 'Savings' },
  { value: 'costs', label: 'Fuel cost' },
  { value: 'distance', label: 'Distance' },
] as const;

type Metric = (typeof METRIC_OPTIONS)[number]['value'];

export function WeeklyChart({ weeks }: { weeks: readonly WeekTotals[] }) {
  const formatter = useFormatter();
  // Without engine data every savings bar is 0.
  const [metric, setMetric] = useState<Metric>(
    weeks.some((week) => week.adapterTripCount > 0) ? 'savings' : 'distance',
  );
  const hasOtherCurrency =
    metric !== 'distance' &&
    weeks.some((week) => week.costs.some(({ currency }) => currency !== formatter.currency));

  function toBar(week: WeekTotals): Bar {
    const label = formatter.formatShortDate(week.weekStart);
    if (metric === 'distance')
      return {
        label,
        value: week.distanceKm.toNumber(),
        valueLabel: formatter.formatDistance(week.distanceKm),
      };
    const homeTotal = week[metric].find(({ currency }) => currency === formatter.currency);
    return {
      label,
      value: homeTotal?.amount.toNumber() ?? 0,
      valueLabel: formatTripTotal(week, metric, formatter),
    };
  }

  return (
    <Section
      title={`Last ${weeks.length} weeks`}
      footnote={hasOtherCurrency ? `The bars show ${formatter.currency} only.` : undefined}
    >
      <Card>
        {weeks.some((week) => week.tripCount > 0) ? (
          <>
            <ChoiceGroup
              accessibilityLabel="Chart"
              options={METRIC_OPTIONS}
              value={metric}
              onChange={setMetric}
            />
            <BarChart bars={weeks.map(toBar)} />
          </>
        ) : (
          <Text tone="muted">Drive or add a trip to start the weekly chart.</Text>
        )}
      </Card>
    </Section>
  );
}
