import { Fragment } from 'react';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import type { FuelType } from '../../domain/fuel/grades';
import { getCo2Factor, type Emissions } from '../../domain/reports/emissions';
import type { Report } from '../../domain/reports/report';
import { useReportFormatter } from './use-report-formatter';

export function EmissionsSheet({ report, onDismiss }: { report: Report; onDismiss: () => void }) {
  const { formatCo2, formatFuelType, formatReportVolume, volumeName } = useReportFormatter(report);
  const { vehicleEmissions } = report;

  function renderEmissions(title: string, { burned, bought }: Emissions, footnote?: string) {
    return (
      <Section title={title} footnote={footnote}>
        <ListRow
          title="From fuel used"
          description={formatReportVolume(burned.volume)}
          value={formatCo2(burned.co2Kg)}
        />
        <ListRow
          title="From fuel bought"
          description={formatReportVolume(bought.volume)}
          value={formatCo2(bought.co2Kg)}
        />
      </Section>
    );
  }

  function describeFactor(fuelType: FuelType): string {
    return `${formatFuelType(fuelType)}: ${formatCo2(getCo2Factor(fuelType, report.units.volume))} per ${volumeName}`;
  }

  return (
    <Sheet title="Scope 1 emissions" onDismiss={onDismiss}>
      <Text variant="secondary" tone="muted">
        Two ways to count the same CO₂. Report one of them, not their sum.
      </Text>
      {vehicleEmissions.length > 1 && renderEmissions('Total', report.emissions)}
      {vehicleEmissions.map(({ vehicle, fuelType, ...emissions }) => (
        <Fragment key={vehicle.id + fuelType}>
          {renderEmissions(vehicle.nickname, emissions, describeFactor(fuelType))}
        </Fragment>
      ))}
    </Sheet>
  );
}
