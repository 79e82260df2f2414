import { useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { MAP_ATTRIBUTION } from '../../components/map-view';
import { LoadingState } from '../../components/query-view';
import { Text } from '../../components/text';
import type { Coordinates } from '../../domain/coordinates';
import type { RankedRoute } from '../../domain/routes/rank-routes';
import { RouteCard } from './route-card';
import { RouteMap } from './route-map';
import { TollPriceSheet } from './toll-price-sheet';
import { OFFLINE_MESSAGE } from './use-is-offline';
import type { RoutePlan } from './use-route-plan';

interface Props {
  plan: RoutePlan;
  destination: Coordinates;
}

function FoundRoutes({ plan, destination, attribution }: Props & { attribution: string }) {
  const { routes, selectedRoute } = plan;
  const [tollRoute, setTollRoute] = useState<RankedRoute | null>(null);
  return (
    <>
      <RouteMap
        origin={selectedRoute?.path[0] ?? null}
        destination={destination}
        lines={routes.map((route) => ({ path: route.path, isSelected: route === selectedRoute }))}
      />
      {routes.map((route) => (
        <RouteCard
          key={route.index}
          route={route}
          isSelected={route === selectedRoute}
          onSelect={() => plan.selectRoute(route.index)}
          onEditToll={plan.isTollEditable(route.index) ? () => setTollRoute(route) : undefined}
        />
      ))}
      <Text variant="caption" tone="muted">
        {`Routes: ${attribution}. Map: ${MAP_ATTRIBUTION}.`}
      </Text>
      {tollRoute && (
        <TollPriceSheet
          tollPrice={tollRoute.tollPrice}
          onSave={(tollPrice) => plan.setTollPrice(tollRoute.index, tollPrice)}
          onDismiss={() => setTollRoute(null)}
        />
      )}
    </>
  );
}

export function RouteResults(props: Props) {
  const { data: result, isFetching, refetch } = props.plan.search;
  const retry = { label: 'Try again', onPress: () => void refetch() };
  if (isFetching) return <LoadingState />;

  switch (result?.kind) {
    case 'found':
      return <FoundRoutes {...props} attribution={result.attribution} />;
    case 'no-route':
      return (
        <EmptyState
          icon="map-marker-off-outline"
          title="No route found"
          message="Try a start or destination closer to a road."
        />
      );
    case 'no-toll-free-route':
      return (
        <EmptyState
          icon="boom-gate-outline"
          title="No toll-free route"
          message="Turn off “Avoid tolls” to see routes with tolls."
        />
      );
    case 'offline':
      return <EmptyState icon="cloud-off-outline" title={OFFLINE_MESSAGE} action={retry} />;
    default:
      return <EmptyState icon="alert-circle-outline" title="Routes unavailable, try later" action={retry} />;
  }
}
