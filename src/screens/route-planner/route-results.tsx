import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceGroup, type Option } from '../../components/choice-group';
import { EmptyState } from '../../components/empty-state';
import { MapView } from '../../components/map-view';
import { LoadingState } from '../../components/query-view';
import { Text } from '../../components/text';
import { CORNER_RADIUS, SPACING } from '../../components/theme';
import type { Coordinates } from '../../domain/coordinates';
import type { RankedRoute, RouteOrder } from '../../domain/routes/rank-routes';
import { RouteCard } from './route-card';
import { TollPriceSheet } from './toll-price-sheet';
import type { RoutePlan } from './use-route-plan';

const ORDER_OPTIONS: Option<RouteOrder>[] = [
  { value: 'cost', label: 'Cheapest first' },
  { value: 'time', label: 'Fastest first' },
];

interface Props {
  plan: RoutePlan;
  destination: Coordinates;
}

function FoundRoutes({ plan, destination, attribution }: Props & { attribution: string }) {
  const { routes, selectedRoute } = plan;
  const [tollRoute, setTollRoute] = useState<RankedRoute | null>(null);
  return (
    <View style={styles.results}>
      <View style={styles.map}>
        <MapView
          focus={routes.flatMap((route) => route.path)}
          currentPosition={selectedRoute?.path[0]}
          lines={routes.map((route) => ({ path: route.path, isSelected: route === selectedRoute }))}
          markers={[{ id: 'destination', location: destination, label: '', isSelected: true }]}
        />
      </View>
      {routes.map((route) => (
        <RouteCard
          key={route.index}
          route={route}
          isSelected={route === selectedRoute}
          onSelect={() => plan.selectRoute(route.index)}
          onEditToll={plan.isTollEditable(route.index) ? () => setTollRoute(route) : undefined}
        />
      ))}
      {routes.length > 1 && (
        <ChoiceGroup
          accessibilityLabel="Sort routes"
          options={ORDER_OPTIONS}
          value={plan.order}
          onChange={plan.setOrder}
        />
      )}
      <Text variant="caption" tone="muted">
        {attribution}
      </Text>
      {tollRoute && (
        <TollPriceSheet
          tollPrice={tollRoute.tollPrice}
          onSave={(tollPrice) => plan.setTollPrice(tollRoute.index, tollPrice)}
          onDismiss={() => setTollRoute(null)}
        />
      )}
    </View>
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
      return <EmptyState icon="cloud-off-outline" title="Route planning needs a connection" action={retry} />;
    default:
      return <EmptyState icon="alert-circle-outline" title="Routes unavailable, try later" action={retry} />;
  }
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm },
  // The map is a preview inside a scrolling page, so a drag on it scrolls the page.
  map: { height: 176, borderRadius: CORNER_RADIUS, overflow: 'hidden', pointerEvents: 'none' },
});
