import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { formatCount } from '../../domain/format-count';
import type { Report } from '../../domain/reports/report';
import { ExpenseTotalRow } from './expense-total-row';
import { useReportFormatter } from './use-report-formatter';

export function TravelSection({ report }: { report: Report }) {
  const { formatReportDistance, formatTotals } = useReportFormatter(report);
  const { purpose } = report.filter;
  const { unassignedTotals } = report.tolls;
  return (
    <Section>
      {purpose === null && (
        <ListRow
          title="All distance"
          description={formatCount(report.trips.length, 'trip')}
          value={formatReportDistance(report.distance)}
        />
      )}
      {purpose !== 'personal' && (
        <ListRow
          title="Business distance"
          description={formatCount(report.businessTripCount, 'trip')}
          value={formatReportDistance(report.businessDistance)}
        />
      )}
      <ExpenseTotalRow
        report={report}
        category="toll"
        title="Tolls"
        description={
          unassignedTotals.length > 0
            ? `Includes ${formatTotals(unassignedTotals)} not on these trips`
            : undefined
        }
      />
      <ExpenseTotalRow report={report} category="parking" title="Parking" />
      {report.expenseTotals.other.length > 0 && (
        <ExpenseTotalRow report={report} category="other" title="Other expenses" />
      )}
    </Section>
  );
}
