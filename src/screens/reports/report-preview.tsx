import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import { formatCount } from '../../domain/format-count';
import { MISSING_VALUE } from '../../domain/formatter';
import { isEmptyReport, type Report } from '../../domain/reports/report';
import { EmissionsSheet } from './emissions-sheet';
import { HeadlineCard } from './headline-card';
import { ReportNotices } from './report-notices';
import { useReportFormatter } from './use-report-formatter';

interface ExpenseRowProps {
  report: Report;
  category: ExpenseCategory;
  title: string;
  description?: string;
}

function ExpenseRow({ report, category, ...rowProps }: ExpenseRowProps) {
  const { formatTotals } = useReportFormatter(report);
  const totals = report.expenseTotals[category];
  const hasBothPurposes = report.filter.purpose === null && totals.length > 0;
  const businessPart = hasBothPurposes
    ? `${formatTotals(report.businessExpenseTotals[category])} business`
    : undefined;
  return <ListRow {...rowProps} value={formatTotals(totals)} valueCaption={businessPart} />;
}

function TravelSection({ report }: { report: Report }) {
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
      <ExpenseRow
        report={report}
        category="toll"
        title="Tolls"
        description={
          unassignedTotals.length > 0
            ? `Includes ${formatTotals(unassignedTotals)} not on these trips`
            : undefined
        }
      />
      <ExpenseRow report={report} category="parking" title="Parking" />
      {report.expenseTotals.other.length > 0 && (
        <ExpenseRow report={report} category="other" title="Other expenses" />
      )}
    </Section>
  );
}

function FuelSection({ report }: { report: Report }) {
  const { formatCo2, formatReportVolume, formatTotals } = useReportFormatter(report);
  const [isEmissionsOpen, setIsEmissionsOpen] = useState(false);
  const { emissions, unpricedTripCount, missingVolumeCount, fuelCostTotals } = report;
  const hasUnpricedTrips = unpricedTripCount > 0;
  const priceGap = hasUnpricedTrips ? ` · no price for ${formatCount(unpricedTripCount, 'trip')}` : '';
  const volumeGap =
    missingVolumeCount > 0 ? ` · no volume for ${formatCount(missingVolumeCount, 'fill-up')}` : '';

  return (
    <>
      <Section
        footnote={
          report.filter.purpose === 'personal'
            ? undefined
            : 'Tolls, parking and fuel are not added to the deduction.'
        }
      >
        <ListRow
          title="Fuel used on trips"
          description={formatReportVolume(emissions.burned.volume) + priceGap}
          value={
            hasUnpricedTrips && fuelCostTotals.length === 0 ? MISSING_VALUE : formatTotals(fuelCostTotals)
          }
          onPress={hasUnpricedTrips ? () => router.push('/fuel-prices') : undefined}
        />
        <ExpenseRow
          report={report}
          category="fuel"
          title="Fuel bought"
          description={formatReportVolume(emissions.bought.volume) + volumeGap}
        />
        <ListRow
          title="CO₂ from trips"
          description="Scope 1"
          value={formatCo2(emissions.burned.co2Kg)}
          onPress={report.vehicleEmissions.length > 0 ? () => setIsEmissionsOpen(true) : undefined}
        />
      </Section>
      {isEmissionsOpen && <EmissionsSheet report={report} onDismiss={() => setIsEmissionsOpen(false)} />}
    </>
  );
}

export function ReportPreview({ report }: { report: Report }) {
  const { filter } = report;
  if (isEmptyReport(report)) {
    const subject = filter.purpose ? `${filter.purpose} trips` : 'trips';
    return (
      <EmptyState
        icon="file-chart-outline"
        title="Nothing to report"
        message={`No ${subject} or expenses in this period. Add a trip, or change the filters above.`}
      />
    );
  }
  return (
    <>
      <HeadlineCard report={report} />
      <ReportNotices report={report} />
      <TravelSection report={report} />
      <FuelSection report={report} />
    </>
  );
}
