import { router } from 'expo-router';
import { useState } from 'react';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { formatCount } from '../../domain/format-count';
import { MISSING_VALUE } from '../../domain/formatter';
import type { Report } from '../../domain/reports/report';
import { EmissionsSheet } from './emissions-sheet';
import { ExpenseTotalRow } from './expense-total-row';
import { useReportFormatter } from './use-report-formatter';

export function FuelSection({ report }: { report: Report }) {
  const { formatCo2, formatReportVolume, formatTotals } = useReportFormatter(report);
  const [isEmissionsOpen, setIsEmissionsOpen] = useState(false);
  const { emissions, unpricedTripCount, missingVolumeCount, fuelCostTotals } = report;
  const hasUnpricedTrips = unpricedTripCount > 0;
  const missingPriceText = hasUnpricedTrips
    ? ` · no price for ${formatCount(unpricedTripCount, 'trip')}`
    : '';
  const missingVolumeText =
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
          description={formatReportVolume(emissions.burned.volume) + missingPriceText}
          value={
            hasUnpricedTrips && fuelCostTotals.length === 0 ? MISSING_VALUE : formatTotals(fuelCostTotals)
          }
          onPress={hasUnpricedTrips ? () => router.push('/fuel-prices') : undefined}
        />
        <ExpenseTotalRow
          report={report}
          category="fuel"
          title="Fuel bought"
          description={formatReportVolume(emissions.bought.volume) + missingVolumeText}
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
