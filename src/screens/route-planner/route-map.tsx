import { StyleSheet, View } from 'react-native';
import { MAP_ATTRIBUTION, MapView } from '../../components/map-view';
import { Text } from '../../components/text';
import { CORNER_RADIUS } from '../../components/theme';
import type { Coordinates } from '../../domain/coordinates';
import type { MapContent } from '../../domain/map-content';

interface Endpoints {
  origin: Coordinates | null;
  destination: Coordinates | null;
}

/** Takes the height that the rest of the screen leaves. */
export function RouteMap({ origin, destination, lines = [] }: Endpoints & Pick<MapContent, 'lines'>) {
  const endpoints = [origin, destination].filter((endpoint) => endpoint !== null);
  return (
    <View style={styles.map}>
      <MapView
        focus={[...endpoints, ...lines.flatMap((line) => line.path)]}
        currentPosition={origin}
        lines={lines}
        markers={
          destination ? [{ id: 'destination', location: destination, label: '', isSelected: true }] : []
        }
      />
    </View>
  );
}

/** Shown until both endpoints are known. */
export function EndpointPreview(endpoints: Endpoints) {
  return (
    <>
      <RouteMap {...endpoints} />
      <Text variant="caption" tone="muted">{`Map: ${MAP_ATTRIBUTION}.`}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  // The map is a preview inside a scrolling page, so a drag on it scrolls the page.
  map: {
    flexGrow: 1,
    minHeight: 120,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
