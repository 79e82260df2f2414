import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { MapView } from '../../components/map-view';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { SPACING, useAppTheme } from '../../components/theme';
import { useCurrentPosition } from '../../hooks/use-current-position';
import { useActiveVehicle } from '../../hooks/use-vehicles';

export function MapScreen() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const vehicle = useActiveVehicle();
  const { position, locateDevice } = useCurrentPosition();

  return (
    <View style={styles.screen}>
      <View style={[styles.map, { paddingTop: insets.top }]}>
        <MapView focus={position ? [position] : []} currentPosition={position} />
        <IconButton
          icon="crosshairs-gps"
          accessibilityLabel="Show my location"
          style={[styles.locateButton, { backgroundColor: colors.surface }]}
          onPress={locateDevice}
        />
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
        alwaysBounceVertical={false}
      >
        {!vehicle && <NoVehicleState />}
        {vehicle && (
          <View style={styles.actions}>
            <Button
              label="Plan route"
              icon="directions"
              style={styles.action}
              onPress={() => router.push('/route-planner')}
            />
            <Button
              label="Find fuel"
              icon="gas-station"
              variant="secondary"
              style={styles.action}
              onPress={() => router.push('/fuel-finder')}
            />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flexGrow: 1, minHeight: 128 },
  locateButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
  panel: { flexGrow: 0, flexShrink: 1 },
  panelContent: { gap: SPACING.sm, padding: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
