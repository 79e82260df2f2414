import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Figure } from '../../components/figure';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { MISSING_VALUE } from '../../domain/formatter';
import { describeDateRange } from '../../domain/date-range';
import { describeRate } from '../../domain/mileage-rates/describe-rate';
import type { Report } from '../../domain/reports/report';
import { useReportFormatter } from './use-report-formatter';

/** The mileage deduction with its rate bands, or the distance of a personal report. */
export function HeadlineCard({ report }: { report: Report }) {
  const formatter = useReportFormatter(report);
  const dates = describeDateRange(formatter, report.filter);

  if (report.filter.purpose === 'personal') {
    return (
      <Card>
        <Figure
          label="Personal distance"
          value={formatter.formatReportDistance(report.distance)}
          caption={dates}
        />
      </Card>
    );
  }

  const isUnknown = report.uncovered !== null && report.rateBands.length === 0;
  return (
    <Card>
      <Figure
        label="Mileage deduction"
        value={isUnknown ? MISSING_VALUE : formatter.formatTotals(report.mileageTotals)}
        caption={dates}
        tone={isUnknown ? 'muted' : 'accent'}
      />
      {report.rateBands.map(({ distance, rate, amountPerUnit, amount }, bandIndex) => (
        <View key={bandIndex} accessible style={styles.band}>
          <Text variant="secondary">
            {formatter.formatReportDistance(distance, rate.unit)} ×{' '}
            {describeRate(formatter, rate, amountPerUnit)}
          </Text>
          {report.rateBands.length > 1 && (
            <Text variant="secondary">{formatter.formatMoney(amount, rate.currency)}</Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
