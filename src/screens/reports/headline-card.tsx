import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Figure } from '../../components/figure';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { describeDateRange } from '../../domain/date-range';
import { describeRate } from '../../domain/mileage-rates/describe-rate';
import type { Report } from '../../domain/reports/report';
import { useReportFormatter } from './use-report-formatter';

/** The deduction, or the distance if every trip is personal or no rate covers any business trip. */
function HeadlineFigure({ report }: { report: Report }) {
  const formatter = useReportFormatter(report);
  const { formatReportDistance, formatTotals } = formatter;
  const dates = describeDateRange(formatter, report.filter);
  if (report.filter.purpose !== 'business' && report.businessTripCount === 0) {
    return <Figure label="Personal distance" value={formatReportDistance(report.distance)} caption={dates} />;
  }
  if (report.uncovered && report.rateBands.length === 0) {
    return (
      <Figure
        label="Business distance"
        value={formatReportDistance(report.businessDistance)}
        caption={dates}
      />
    );
  }
  return (
    <Figure
      label="Mileage deduction"
      value={formatTotals(report.mileageTotals)}
      caption={dates}
      tone="accent"
    />
  );
}

export function HeadlineCard({ report }: { report: Report }) {
  const formatter = useReportFormatter(report);
  const { formatMoney, formatReportDistance } = formatter;
  const { rateBands, uncovered } = report;
  return (
    <Card>
      <HeadlineFigure report={report} />
      {rateBands.map(({ distance, rate, amountPerUnit, amount }, bandIndex) => (
        <View key={bandIndex} accessible style={styles.band}>
          <Text variant="secondary">
            {formatReportDistance(distance, rate.unit)} × {describeRate(formatter, rate, amountPerUnit)}
          </Text>
          {rateBands.length > 1 && <Text variant="secondary">{formatMoney(amount, rate.currency)}</Text>}
        </View>
      ))}
      {uncovered && (
        <>
          <Text variant="secondary" tone="warning">
            {rateBands.length === 0
              ? 'Set a mileage rate to see your deduction.'
              : `Not included: ${formatReportDistance(uncovered.distance)} with no mileage rate, ${describeDateRange(formatter, uncovered)}.`}
          </Text>
          <Button
            label="Set rate"
            variant="secondary"
            onPress={() => router.push(`/mileage-rates/new?date=${uncovered.startDate}`)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
