import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { LocationNotice } from '../../components/location-notice';
import { MissingPriceNotice } from '../../components/missing-price-notice';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { LoadingState } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { SPACING } from '../../components/theme';
import type { NamedLocation } from '../../domain/routes/route';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useCurrentPosition } from '../../hooks/use-current-position';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { HandoffButton } from './handoff-button';
import { LocationSearch } from './location-search';
import { RouteForm, type RouteEndpoint } from './route-form';
import { EndpointPreview } from './route-map';
import { RouteResults } from './route-results';
import { SortButton } from './sort-button';
import { OFFLINE_MESSAGE, useIsOffline } from './use-is-offline';
import { useRoutePlan } from './use-route-plan';

const TITLE = 'Plan route';

function RoutePlanner({ vehicle }: { vehicle: Vehicle }) {
  const { fuelPrices } = useServices();
  const { currency } = useSettings();
  const { result: positionResult, position, locateDevice } = useCurrentPosition();
  const isOffline = useIsOffline();
  const [searchedOrigin, setSearchedOrigin] = useState<NamedLocation | null>(null);
  const [destination, setDestination] = useState<NamedLocation | null>(null);
  const [avoidTolls, setAvoidTolls] = useState(false);
  const [openSearch, setOpenSearch] = useState<RouteEndpoint | null>(null);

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

  function renderResults() {
    if (request) return <RouteResults plan={plan} destination={request.destination} />;
    if (isOffline) return <EmptyState icon="cloud-off-outline" title={OFFLINE_MESSAGE} />;
    if (!origin && !isPositionMissing) return <LoadingState />;
    return <EndpointPreview origin={origin} destination={destination?.location ?? null} />;
  }

  function renderFooter() {
    if (!destination)
      return (
        <Button label="Choose destination" icon="magnify" onPress={() => setOpenSearch('destination')} />
      );
    if (!request || !plan.selectedRoute) return null;
    return (
      <HandoffButton
        request={request}
        startsAtCurrentPosition={searchedOrigin === null}
        destinationLabel={destination.label}
        routes={plan.routes}
        selectedRoute={plan.selectedRoute}
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      headerRight={plan.routes.length > 1 && <SortButton order={plan.order} onChange={plan.setOrder} />}
      footer={renderFooter()}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <RouteForm
          originLabel={searchedOrigin?.label ?? (isPositionMissing ? null : 'Current location')}
          destinationLabel={destination?.label ?? null}
          avoidTolls={avoidTolls}
          onEndpointPress={setOpenSearch}
          onAvoidTollsChange={setAvoidTolls}
        />
        {!origin && (
          <LocationNotice
            result={positionResult}
            reason="Use your location as the starting point, or search for one."
            onLocate={locateDevice}
          />
        )}
        {plan.isFuelPriceMissing && plan.routes.length > 0 && (
          <MissingPriceNotice grade={vehicle.fuelGrade} onSave={fuelPrices.addPrice} />
        )}
        {renderResults()}
      </ScrollView>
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

export function RoutePlannerScreen() {
  const vehicle = useActiveVehicle();
  if (vehicle) return <RoutePlanner vehicle={vehicle} />;
  return (
    <Screen title={TITLE}>
      <NoVehicleState />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
