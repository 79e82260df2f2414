import { EmptyState } from '../../components/empty-state';
import { isEmptyReport, type Report } from '../../domain/reports/report';
import { FuelSection } from './fuel-section';
import { HeadlineCard } from './headline-card';
import { IncompleteTripsNotice } from './incomplete-trips-notice';
import { TravelSection } from './travel-section';

export function ReportPreview({ report, onShowAllTrips }: { report: Report; onShowAllTrips: () => void }) {
  const { filter, incompleteTripCount } = report;
  if (isEmptyReport(report)) {
    const subject = filter.purpose ? `${filter.purpose} trips` : 'trips';
    return (
      <EmptyState
        icon="file-chart-outline"
        title="Nothing to report"
        message={`No ${subject} or expenses in this period. Add a trip, or change the filters above.`}
        action={filter.purpose ? { label: 'Show all trips', onPress: onShowAllTrips } : undefined}
      />
    );
  }
  return (
    <>
      <HeadlineCard report={report} />
      {incompleteTripCount > 0 && <IncompleteTripsNotice tripCount={incompleteTripCount} filter={filter} />}
      <TravelSection report={report} />
      <FuelSection report={report} />
    </>
  );
}
