import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { getFuelType } from '../../domain/fuel/grades';
import { joinMakeAndModel, type Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/use-formatter';
import { useActiveVehicle, useVehicles } from '../../hooks/use-vehicles';

const ACTIVE_VEHICLE_NOTE =
  'Routes, and drives without an adapter, use the active vehicle. Switch it on the Map.';

function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const { formatConsumption, formatFuelType } = useFormatter();
  const isActive = useActiveVehicle()?.id === vehicle.id;
  const makeAndModel = joinMakeAndModel(vehicle);
  const fuel = `${formatFuelType(getFuelType(vehicle.fuelGrade))} · ${formatConsumption(vehicle.ratedLPer100)}`;
  const description = vehicle.nickname.includes(makeAndModel)
    ? `${vehicle.year} · ${fuel}`
    : `${vehicle.year} ${makeAndModel}\n${fuel}`;
  return (
    <ListRow
      title={vehicle.nickname}
      description={description}
      value={isActive ? 'Active' : undefined}
      onPress={() => router.push({ pathname: '/vehicles/[id]', params: { id: vehicle.id } })}
    />
  );
}

/** After the first vehicle is saved, the next step is the Map and not a second vehicle. */
function FooterButtons() {
  const isMapNext = useLocalSearchParams<{ next?: string }>().next === 'map';
  return (
    <>
      {isMapNext && <Button label="Go to map" onPress={() => router.dismissTo('/')} />}
      <Button
        label="Add vehicle"
        variant={isMapNext ? 'text' : 'primary'}
        onPress={() => router.push('/vehicles/new')}
      />
    </>
  );
}

export function VehiclesScreen() {
  const vehicles = useVehicles();
  const currentVehicles = vehicles.filter((vehicle) => !vehicle.isArchived);
  const archivedVehicles = vehicles.filter((vehicle) => vehicle.isArchived);
  const hasCurrentVehicle = currentVehicles.length > 0;
  const renderRow = (vehicle: Vehicle) => <VehicleRow key={vehicle.id} vehicle={vehicle} />;

  return (
    <Screen title="Vehicles" footer={hasCurrentVehicle && <FooterButtons />}>
      {hasCurrentVehicle ? (
        <Section footnote={currentVehicles.length > 1 ? ACTIVE_VEHICLE_NOTE : undefined}>
          {currentVehicles.map(renderRow)}
        </Section>
      ) : (
        <NoVehicleState />
      )}
      {archivedVehicles.length > 0 && (
        <Section title="Archived" footnote="Their trips and expenses stay in your reports.">
          {archivedVehicles.map(renderRow)}
        </Section>
      )}
    </Screen>
  );
}
