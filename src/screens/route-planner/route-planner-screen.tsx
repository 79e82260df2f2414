import { useState } from 'react';
import { ListRow } from '../../components/list-row';
import { LocationNotice } from '../../components/location-notice';
import { MissingPriceNotice } from '../../components/missing-price-notice';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { SwitchRow } from '../../components/switch-row';
import type { NamedLocation } from '../../domain/routes/route';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useCurrentFuelPrice } from '../../hooks/use-current-fuel-price';
import { useCurrentPosition } from '../../hooks/use-current-position';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { HandoffButton } from './handoff-button';
import { LocationSearch } from './location-search';
import { RouteResults } from './route-results';
import { useRoutePlan } from './use-route-plan';

const TITLE = 'Plan route';

function RoutePlanner({ vehicle }: { vehicle: Vehicle }) {
  const { fuelPrices } = useServices();
  const { currency } = useSettings();
  const fuelPrice = useCurrentFuelPrice(vehicle.fuelGrade);
  const { result: positionResult, position, locateDevice } = useCurrentPosition();
  const [searchedOrigin, setSearchedOrigin] = useState<NamedLocation | null>(null);
  const [destination, setDestination] = useState<NamedLocation | null>(null);
  const [avoidTolls, setAvoidTolls] = useState(false);
  const [openSearch, setOpenSearch] = useState<'origin' | 'destination' | null>(null);

  const origin = searchedOrigin?.location ?? position;
  const request = origin &&
    destination && { origin, destination: destination.location, avoidTolls, currency };
  const plan = useRoutePlan(request, vehicle);
  const isPositionMissing = positionResult !== undefined && position === null;

  function selectLocation(location: NamedLocation | null) {
    if (openSearch === 'origin') setSearchedOrigin(location);
    else setDestination(location);
    setOpenSearch(null);
  }

  return (
    <Screen
      title={TITLE}
      footer={
        request &&
        plan.selectedRoute && (
          <HandoffButton
            request={request}
            startsAtCurrentPosition={searchedOrigin === null}
            destinationLabel={destination.label}
            routes={plan.routes}
            selectedRoute={plan.selectedRoute}
          />
        )
      }
    >
      <Section>
        <EndpointRow
          name="From"
          icon="circle-double"
          label={searchedOrigin?.label ?? (isPositionMissing ? null : 'Current location')}
          prompt="Choose a starting point"
          onPress={() => setOpenSearch('origin')}
        />
        <EndpointRow
          name="To"
          icon="map-marker"
          label={destination?.label ?? null}
          prompt="Where to?"
          onPress={() => setOpenSearch('destination')}
        />
        <SwitchRow label="Avoid tolls" value={avoidTolls} onChange={setAvoidTolls} />
      </Section>
      {!origin && (
        <LocationNotice
          result={positionResult}
          reason="Use your location as the starting point, or search for one."
          onLocate={locateDevice}
        />
      )}
      {fuelPrice === null && <MissingPriceNotice grade={vehicle.fuelGrade} onSave={fuelPrices.addPrice} />}
      {request && <RouteResults plan={plan} destination={request.destination} />}
      {openSearch && (
        <LocationSearch
          title={openSearch === 'origin' ? 'Starting point' : 'Destination'}
          bias={origin}
          onSelect={selectLocation}
          onSelectCurrentPosition={
            openSearch === 'origin' && position ? () => selectLocation(null) : undefined
          }
          onDismiss={() => setOpenSearch(null)}
        />
      )}
    </Screen>
  );
}

interface EndpointRowProps {
  name: string;
  icon: string;
  label: string | null;
  prompt: string;
  onPress: () => void;
}

function EndpointRow({ name, label, prompt, ...rowProps }: EndpointRowProps) {
  const title = label ?? prompt;
  return (
    <ListRow
      {...rowProps}
      aria-label={`${name}, ${title}`}
      title={title}
      tone={label === null ? 'accent' : 'default'}
    />
  );
}

export function RoutePlannerScreen() {
  const vehicle = useActiveVehicle();
  if (vehicle) return <RoutePlanner vehicle={vehicle} />;
  return (
    <Screen title={TITLE}>
      <NoVehicleState />
    </Screen>
  );
}
