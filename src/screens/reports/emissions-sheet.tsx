import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { getCo2Factor } from '../../domain/reports/emissions';
import type { Report } from '../../domain/reports/report';
import { useReportFormatter } from './use-report-formatter';

export function EmissionsSheet({ report, onDismiss }: { report: Report; onDismiss: () => void }) {
  const { formatCo2, formatFuelType, formatReportVolume, volumeName } = useReportFormatter(report);
  return (
    <Sheet title="Scope 1 emissions" onDismiss={onDismiss}>
      <Text variant="secondary" tone="muted">
        Two ways to count the same CO₂. Report one of them, not their sum.
      </Text>
      {report.vehicleEmissions.map(({ vehicle, fuelType, burned, bought }) => (
        <Section
          key={vehicle.id + fuelType}
          title={vehicle.nickname}
          footnote={`${formatFuelType(fuelType)}: ${formatCo2(getCo2Factor(fuelType, report.units.volume))} per ${volumeName}`}
        >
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
      ))}
    </Sheet>
  );
}
