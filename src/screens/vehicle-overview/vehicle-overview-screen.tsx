import { ListRow } from '../../components/list-row';
import { MissingPriceNotice } from '../../components/missing-price-notice';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { MISSING_VALUE } from '../../domain/formatter';
import { formatTripTotal } from '../../domain/trips/trip-text';
import type { TripTotals } from '../../domain/trips/trip-totals';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useCurrentFuelPrice } from '../../hooks/use-current-fuel-price';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { MeasuredConsumptionSection } from './measured-consumption-section';
import { SavingsSection } from './savings-section';
import { WeeklyChart } from './weekly-chart';

function AllTripsSection({ totals }: { totals: TripTotals }) {
  const formatter = useFormatter();
  const { averageLPer100 } = totals;
  return (
    <Section title="All trips">
      <ListRow
        title="Average consumption"
        value={averageLPer100 ? formatter.formatConsumption(averageLPer100) : MISSING_VALUE}
      />
      <ListRow title="Distance" value={formatter.formatDistance(totals.distanceKm)} />
      <ListRow title="Fuel cost" value={formatTripTotal(totals, 'costs', formatter)} />
      <ListRow title="CO₂ emissions" value={formatter.formatCo2(totals.co2Kg)} />
    </Section>
  );
}

function VehicleFigures({ vehicle }: { vehicle: Vehicle }) {
  const { fuelPrices, trips } = useServices();
  const today = useToday();
  const price = useCurrentFuelPrice(vehicle.fuelGrade);
  const query = useLocalQuery(['vehicle-overview', vehicle.id, today], () =>
    trips.getVehicleOverview(vehicle.id, today),
  );
  return (
    <QueryView query={query}>
      {(overview) => (
        <>
          {price === null && <MissingPriceNotice grade={vehicle.fuelGrade} onSave={fuelPrices.addPrice} />}
          <SavingsSection overview={overview} vehicle={vehicle} />
          <WeeklyChart weeks={overview.weeks} />
          <AllTripsSection totals={overview.allTime} />
          <MeasuredConsumptionSection vehicle={vehicle} />
        </>
      )}
    </QueryView>
  );
}

export function VehicleOverviewScreen() {
  const vehicle = useActiveVehicle();
  return (
    <Screen title={vehicle?.nickname ?? 'Vehicle overview'}>
      {vehicle ? <VehicleFigures vehicle={vehicle} /> : <NoVehicleState />}
    </Screen>
  );
}
