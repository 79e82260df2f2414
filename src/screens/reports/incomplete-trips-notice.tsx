import { router } from 'expo-router';
import { Notice } from '../../components/notice';
import { formatCount } from '../../domain/format-count';
import type { ReportFilter } from '../../domain/reports/report-filter';

export function IncompleteTripsNotice({ tripCount, filter }: { tripCount: number; filter: ReportFilter }) {
  function openIncompleteTrips() {
    const { startDate, endDate, vehicleIds } = filter;
    router.push({
      pathname: '/incomplete-trips',
      params: { startDate, endDate, vehicleIds: vehicleIds?.join(',') },
    });
  }

  return (
    <Notice
      message={`${formatCount(tripCount, 'business trip')} to complete`}
      action={{ label: 'Review', onPress: openIncompleteTrips }}
    />
  );
}
