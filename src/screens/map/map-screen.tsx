import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { SPACING, useIsTextLarge } from '../../components/theme';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { HomeMap } from './home-map';
import { LiveOverlay } from './live-overlay/live-overlay';
import { RecordingBanner } from './recording/recording-banner';
import { useIsTripLive } from './recording/use-recorder-snapshot';
import { SavingsCard } from './savings-card';

export function MapScreen() {
  const vehicle = useActiveVehicle();
  const isTripLive = useIsTripLive();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.screen}>
      <HomeMap isTripLive={isTripLive} />
      <ScrollView
        // A new panel starts at the top, so that the overlay is visible when a trip starts.
        key={isTripLive ? 'live' : 'idle'}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
        alwaysBounceVertical={false}
      >
        <LiveOverlay />
        {isTextLarge && <RecordingBanner />}
        {vehicle && !isTripLive && <SavingsCard vehicle={vehicle} />}
        {vehicle ? (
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
        ) : (
          <NoVehicleState />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: { flexGrow: 0, flexShrink: 1 },
  panelContent: { gap: SPACING.sm, padding: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
