import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Circle, Defs, Path, Pattern, Polyline, Rect, Svg } from 'react-native-svg';
import { getLongitudeScale, type Coordinates } from '../../src/domain/coordinates';
import { calculateBounds } from '../../src/domain/map-content';
import type { NativeMapProps } from '../../src/ports/native-views';

const WORLD_BOUNDS = { west: -180, south: -80, east: 180, north: 80 };
const FILL_RATIO = 0.75;

function createProjection(focus: Coordinates[], width: number, height: number) {
  const { west, south, east, north } = calculateBounds(focus) ?? WORLD_BOUNDS;
  const longitudeScale = getLongitudeScale((south + north) / 2);
  const scale = FILL_RATIO * Math.min(width / ((east - west) * longitudeScale), height / (north - south));
  return ({ lat, lng }: Coordinates) => ({
    x: width / 2 + (lng - (west + east) / 2) * longitudeScale * scale,
    y: height / 2 - (lat - (south + north) / 2) * scale,
  });
}

/** Stands in for MapLibre: draws the lines and markers to scale on a grid, with no tiles. */
export function SketchMap({
  focus,
  currentPosition,
  lines = [],
  markers = [],
  colors,
  isDark,
  onMarkerPress,
}: NativeMapProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const projectPoint = createProjection(focus, width, height);
  const selectedLast = [...lines].sort((a, b) => Number(a.isSelected) - Number(b.isSelected));
  const currentPoint = currentPosition && projectPoint(currentPosition);

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: isDark ? '#1F2624' : '#E2E8E1' }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <Pattern id={`grid-${height}`} width={56} height={56} patternUnits="userSpaceOnUse">
            <Path d="M0 28H56M28 0V56" stroke={colors.outline} strokeOpacity={0.5} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill={`url(#grid-${height})`} />
        {selectedLast.map(({ path, isSelected }, index) => (
          <Polyline
            key={index}
            points={path
              .map(projectPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={isSelected ? colors.selected : colors.unselected}
            strokeWidth={isSelected ? 5 : 3}
            strokeLinejoin="round"
          />
        ))}
        {currentPoint && (
          <Circle
            cx={currentPoint.x}
            cy={currentPoint.y}
            r={7}
            fill={colors.outline}
            stroke={colors.text}
            strokeWidth={4}
          />
        )}
      </Svg>
      {markers.map(({ id, location, label, isSelected }) => (
        <Pressable
          key={id}
          testID={`marker-${id}`}
          aria-hidden
          onPress={() => onMarkerPress?.(id)}
          style={[styles.marker, { left: projectPoint(location).x, top: projectPoint(location).y }]}
        >
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color: colors.text }]}>
            {label}
          </Text>
          <View
            style={[
              styles.dot,
              !isSelected && label === '' && styles.smallDot,
              {
                backgroundColor: isSelected ? colors.selected : colors.unselected,
                borderColor: colors.outline,
              },
            ]}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', alignItems: 'center', width: 80, marginLeft: -40, marginTop: -24 },
  label: { height: 16, fontSize: 12, fontWeight: '700' },
  smallDot: { transform: [{ scale: 0.5 }] },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
});
