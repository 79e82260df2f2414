import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { SPACING } from '../../components/theme';
import { getTaxYearStart } from '../../domain/mileage-rates/mileage-rate';
import type { MonthDay } from '../../domain/mileage-rates/tax-year';
import { isEmptyReport } from '../../domain/reports/report';
import { getPresetRanges } from '../../domain/reports/report-filter';
import type { Purpose } from '../../domain/trips/trip';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useMileageRates } from '../../hooks/use-mileage-rates';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';
import { ExportButtons } from './export-buttons';
import { PeriodFilter, type Period } from './period-filter';
import { PurposeFilter } from './purpose-filter';
import { ReportPreview } from './report-preview';
import { VehicleFilter } from './vehicle-filter';

const RATES_BUTTON = (
  <Button
    label="Rates"
    accessibilityLabel="Mileage rates"
    variant="text"
    onPress={() => router.push('/mileage-rates')}
  />
);

function FilteredReport({ taxYearStart }: { taxYearStart: MonthDay }) {
  const { reports } = useServices();
  const vehicles = useVehicles();
  const [period, setPeriod] = useState<Period>('this-month');
  const [checkedVehicleIds, setCheckedVehicleIds] = useState<string[]>([]);
  const [purpose, setPurpose] = useState<Purpose | null>('business');

  const presetRanges = getPresetRanges(useToday(), taxYearStart);
  const range = typeof period === 'string' ? presetRanges[period] : period;
  // A checked vehicle may have been deleted since.
  const selectedVehicles = vehicles.filter((vehicle) => checkedVehicleIds.includes(vehicle.id));
  const vehicleIds = selectedVehicles.length > 0 ? selectedVehicles.map((vehicle) => vehicle.id) : null;
  const filter = { ...range, vehicleIds, purpose };
  const query = useLocalQuery(['report', filter], () => reports.getReport(filter));

  return (
    <Screen
      title="Reports"
      headerRight={RATES_BUTTON}
      footer={query.data && !isEmptyReport(query.data) && <ExportButtons report={query.data} />}
    >
      <View style={styles.filters}>
        <PeriodFilter period={period} range={range} presetRanges={presetRanges} onChange={setPeriod} />
        <PurposeFilter purpose={purpose} onChange={setPurpose} />
        {vehicles.length > 1 && (
          <VehicleFilter selectedVehicles={selectedVehicles} onChange={setCheckedVehicleIds} />
        )}
      </View>
      <QueryView query={query}>
        {(report) => <ReportPreview report={report} onShowAllTrips={() => setPurpose(null)} />}
      </QueryView>
    </Screen>
  );
}

export function ReportsScreen() {
  const { country } = useSettings();
  return (
    <QueryView query={useMileageRates()}>
      {(rates) => <FilteredReport taxYearStart={getTaxYearStart(rates, country)} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
