import { router } from 'expo-router';
import { Notice } from '../../components/notice';
import { formatCount } from '../../domain/format-count';
import { describeDateRange } from '../../domain/date-range';
import type { Report } from '../../domain/reports/report';
import { useReportFormatter } from './use-report-formatter';

export function ReportNotices({ report }: { report: Report }) {
  const formatter = useReportFormatter(report);
  const { uncovered, incompleteTripCount } = report;

  function openIncompleteTrips() {
    const { startDate, endDate, vehicleIds } = report.filter;
    router.push({
      pathname: '/incomplete-trips',
      params: { startDate, endDate, vehicleIds: vehicleIds?.join(',') },
    });
  }

  return (
    <>
      {uncovered && (
        <Notice
          message={`No mileage rate for ${formatter.formatReportDistance(uncovered.distance)}\n${describeDateRange(formatter, uncovered)}`}
          action={{
            label: 'Set rate',
            onPress: () => router.push(`/mileage-rates/new?date=${uncovered.startDate}`),
          }}
        />
      )}
      {incompleteTripCount > 0 && (
        <Notice
          message={`${formatCount(incompleteTripCount, 'business trip')} missing a review, destination or reason`}
          action={{ label: 'Review', onPress: openIncompleteTrips }}
        />
      )}
    </>
  );
}
