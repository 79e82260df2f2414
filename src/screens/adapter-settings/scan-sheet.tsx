import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { MIN_TOUCH_TARGET, SPACING } from '../../components/theme';
import type { BluetoothProblem } from '../../domain/obd/adapter-status';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';
import type { AdapterScan } from '../../services/adapter/scan-for-adapters';
import { DeviceList } from './device-list';
import { STATUS_DESCRIPTIONS } from './status-descriptions';
import { useSettingsAction } from './use-settings-action';

interface Props {
  vehicle: Vehicle;
  onDismiss: () => void;
}

function ProblemState({ problem }: { problem: BluetoothProblem }) {
  const { icon, title, message } = STATUS_DESCRIPTIONS[problem];
  const settingsAction = useSettingsAction(problem);
  return <EmptyState icon={icon} title={title} message={message} action={settingsAction} />;
}

/** Scans while it is open. */
export function ScanSheet({ vehicle, onDismiss }: Props) {
  const { adapterSettings } = useServices();
  const [scan, setScan] = useState<AdapterScan>({ kind: 'scanning', devices: [] });
  const [scanCount, setScanCount] = useState(1);
  useEffect(() => adapterSettings.scanForAdapters(setScan), [adapterSettings, scanCount]);

  return (
    <Sheet title="Choose your adapter" onDismiss={onDismiss}>
      {scan.kind === 'blocked' && <ProblemState problem={scan.problem} />}
      {scan.kind === 'failed' && (
        <EmptyState
          icon="alert-outline"
          title="Couldn’t scan"
          message="Check that Bluetooth and Location are on."
        />
      )}
      {scan.kind === 'finished' && !scan.devices.some(({ isLikelyAdapter }) => isLikelyAdapter) && (
        <EmptyState
          icon="bluetooth"
          title="No adapter found"
          message="Turn the ignition on and close other OBD apps. The adapter must be Bluetooth LE (4.0 or later)."
        />
      )}
      {'devices' in scan && <DeviceList vehicle={vehicle} devices={scan.devices} onPaired={onDismiss} />}
      {scan.kind === 'scanning' ? (
        <View style={styles.progress}>
          <ActivityIndicator size={18} />
          <Text tone="muted">Scanning…</Text>
        </View>
      ) : (
        <Button label="Scan again" variant="text" onPress={() => setScanCount(scanCount + 1)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
});
