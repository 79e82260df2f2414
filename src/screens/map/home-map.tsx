import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/icon-button';
import { LocationNotice } from '../../components/location-notice';
import { MapView } from '../../components/map-view';
import { SPACING, useAppTheme, useIsTextLarge } from '../../components/theme';
import { useCurrentPosition } from '../../hooks/use-current-position';
import { RecordingBanner } from './recording/recording-banner';
import { StartTripButton } from './recording/start-trip-button';
import { useRecorderSnapshot } from './recording/use-recorder-snapshot';

/** The map with the banner and the controls that float on it. At large text the banner is in the scrolling panel. */
export function HomeMap({ isTripLive }: { isTripLive: boolean }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const hasRecordingProblem = useRecorderSnapshot(({ problem }) => problem !== null);
  const { result, position, locateDevice } = useCurrentPosition({ isReadOnEachOpen: !isTripLive });
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  function showCurrentPosition() {
    setFocusRequestCount(focusRequestCount + 1);
    locateDevice();
  }

  return (
    <View style={[styles.map, { paddingTop: insets.top + SPACING.sm }]}>
      <MapView
        focus={position ? [position] : []}
        focusRequestCount={focusRequestCount}
        currentPosition={position}
        isPositionLive={isTripLive && position !== null}
      />
      {!isTextLarge && <RecordingBanner />}
      {!hasRecordingProblem && (
        <LocationNotice
          result={result}
          reason="Allow location to see where you are on the map."
          onLocate={locateDevice}
        />
      )}
      <View style={styles.controls}>
        <StartTripButton />
        <IconButton
          icon="crosshairs-gps"
          accessibilityLabel="Show my location"
          style={{ backgroundColor: colors.surface }}
          onPress={showCurrentPosition}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: '25%', gap: SPACING.sm, padding: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.sm,
    marginTop: 'auto',
  },
});
