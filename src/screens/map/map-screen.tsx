import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { SPACING } from '../../components/theme';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { HomeMap } from './home-map';
import { LiveOverlay } from './live-overlay/live-overlay';
import { useIsTripLive } from './recording/use-recorder-status';
import { SavingsCard } from './savings-card';

export function MapScreen() {
  const vehicle = useActiveVehicle();
  const isTripLive = useIsTripLive();

  return (
    <View style={styles.screen}>
      <HomeMap isTripLive={isTripLive} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
        alwaysBounceVertical={false}
      >
        <LiveOverlay />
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
