import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  NativeUserLocation,
  type CameraRef,
  type LngLatBounds,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../../domain/coordinates';
import { calculateBounds, type Bounds, type MapContent } from '../../domain/map-content';
import type { NativeMapProps } from '../../ports/native-views';

const LIGHT_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';
const DARK_STYLE_URL = 'https://tiles.openfreemap.org/styles/dark';
const CAMERA_PADDING = { top: 24, right: 24, bottom: 24, left: 24 };
const RETURN_DURATION_MS = 400;

function toPosition({ lat, lng }: Coordinates): GeoJSON.Position {
  return [lng, lat];
}

function toLngLatBounds(bounds: Bounds | null): LngLatBounds | undefined {
  return bounds ? [bounds.west, bounds.south, bounds.east, bounds.north] : undefined;
}

function toCollection(
  features: Pick<GeoJSON.Feature, 'geometry' | 'properties'>[],
): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  };
}

/** Stays mounted while `focus` is empty: iOS ignores the props of a camera that joins a map after its layout. */
function FocusCamera({ focus, focusRequestCount = 0 }: Pick<MapContent, 'focus' | 'focusRequestCount'>) {
  const camera = useRef<CameraRef>(null);
  const bounds = toLngLatBounds(calculateBounds(focus));

  // The camera follows `bounds` only when they change, so returning to the same ones takes a call.
  const returnToFocus = useEffectEvent(() => {
    if (bounds) camera.current?.fitBounds(bounds, { padding: CAMERA_PADDING, duration: RETURN_DURATION_MS });
  });
  useEffect(() => {
    if (focusRequestCount > 0) returnToFocus();
  }, [focusRequestCount]);

  return <Camera ref={camera} bounds={bounds} padding={CAMERA_PADDING} duration={0} />;
}

export function DeviceMap(props: NativeMapProps) {
  const { colors, currentPosition, isPositionLive, lines = [], markers = [] } = props;
  const lineFeatures = toCollection(
    lines.map(({ path, isSelected }) => ({
      geometry: { type: 'LineString', coordinates: path.map(toPosition) },
      properties: { isSelected },
    })),
  );
  const markerFeatures = toCollection(
    markers.map(({ location, ...properties }) => ({
      geometry: { type: 'Point', coordinates: toPosition(location) },
      properties,
    })),
  );

  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={props.isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      attributionPosition={{ bottom: 8, left: 8 }}
    >
      <FocusCamera focus={props.focus} focusRequestCount={props.focusRequestCount} />
      <GeoJSONSource id="routes" data={lineFeatures}>
        <Layer
          type="line"
          layout={{
            'line-cap': 'round',
            'line-join': 'round',
            'line-sort-key': ['case', ['get', 'isSelected'], 1, 0],
          }}
          paint={{
            'line-color': ['case', ['get', 'isSelected'], colors.selected, colors.unselected],
            'line-width': ['case', ['get', 'isSelected'], 6, 4],
          }}
        />
      </GeoJSONSource>
      <GeoJSONSource
        id="markers"
        data={markerFeatures}
        onPress={({ nativeEvent }) => {
          const markerId: unknown = nativeEvent.features[0]?.properties?.id;
          if (typeof markerId === 'string') props.onMarkerPress?.(markerId);
        }}
      >
        <Layer
          type="circle"
          layout={{ 'circle-sort-key': ['case', ['get', 'isSelected'], 1, 0] }}
          paint={{
            'circle-color': ['case', ['get', 'isSelected'], colors.selected, colors.unselected],
            'circle-radius': ['case', ['get', 'isSelected'], 9, ['==', ['get', 'label'], ''], 3, 6],
            'circle-stroke-color': colors.outline,
            'circle-stroke-width': 2,
          }}
        />
        <Layer
          type="symbol"
          layout={{
            'symbol-sort-key': ['case', ['get', 'isSelected'], 0, 1],
            'text-field': ['get', 'label'],
            'text-font': ['Noto Sans Bold'],
            'text-size': 13,
            'text-anchor': 'bottom',
            'text-offset': [0, -0.8],
          }}
          paint={{ 'text-color': colors.text, 'text-halo-color': colors.outline, 'text-halo-width': 2 }}
        />
      </GeoJSONSource>
      {isPositionLive && <NativeUserLocation />}
      {!isPositionLive && currentPosition && (
        <GeoJSONSource
          id="current-position"
          data={{ type: 'Point', coordinates: toPosition(currentPosition) }}
        >
          <Layer
            type="circle"
            paint={{
              'circle-color': colors.outline,
              'circle-radius': 5,
              'circle-stroke-color': colors.text,
              'circle-stroke-width': 4,
            }}
          />
        </GeoJSONSource>
      )}
    </Map>
  );
}
