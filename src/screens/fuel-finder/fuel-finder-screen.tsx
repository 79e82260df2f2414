import { useQuery } from '@tanstack/react-query';
import { EmptyState } from '../../components/empty-state';
import { describeMissingPosition } from '../../components/location-notice';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { LoadingState, QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useCurrentPosition } from '../../hooks/use-current-position';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { SearchFailure } from './search-failure';
import { StationResults } from './station-results';

function StationSearch({ vehicle }: { vehicle: Vehicle }) {
  const { stations } = useServices();
  const { result: positionResult, position, locateDevice } = useCurrentPosition();
  const favouritesQuery = useLocalQuery(['favourite-stations'], stations.getFavourites);
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['stations', position],
    queryFn: () => stations.findNearbyStations(position),
    refetchOnWindowFocus: (query) => query.state.data?.kind !== 'found',
    structuralSharing: false,
  });

  if (isFetching) return <LoadingState />;

  switch (result?.kind) {
    case 'found':
      return (
        <QueryView query={favouritesQuery}>
          {(favourites) => <StationResults result={result} favourites={favourites} vehicle={vehicle} />}
        </QueryView>
      );
    case 'no-position': {
      const content = describeMissingPosition({
        result: positionResult,
        reason: 'Use your location to find stations near you.',
        onLocate: locateDevice,
      });
      if (!content) return <LoadingState />;
      return <EmptyState icon="crosshairs-question" title="Location needed" {...content} />;
    }
    default:
      return <SearchFailure failure={result?.kind ?? 'unavailable'} onRetry={() => void refetch()} />;
  }
}

export function FuelFinderScreen() {
  const vehicle = useActiveVehicle();
  return (
    <Screen title="Find fuel" isScrollable={false}>
      {vehicle ? <StationSearch vehicle={vehicle} /> : <NoVehicleState />}
    </Screen>
  );
}
