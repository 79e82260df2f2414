import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../src/components/button';
import { IconButton } from '../../src/components/icon-button';
import { Section } from '../../src/components/section';
import { Sheet } from '../../src/components/sheet';
import { SwitchRow } from '../../src/components/switch-row';
import { Text } from '../../src/components/text';
import { useAppTheme } from '../../src/components/theme';
import { useServices } from '../../src/hooks/use-services';
import type { Services } from '../../src/services/create-services';
import { FAKE_ADAPTER_ID } from '../fakes/bluetooth';
import type { Simulator } from './simulator';

/** Pairs the fake adapter with the active vehicle, unless a vehicle has it already. */
async function ensureAdapterIsPaired({ adapterSettings, settings, vehicles }: Services) {
  const activeVehicleId = (await settings.getSettings())?.activeVehicleId;
  const isPaired = (await vehicles.listVehicles()).some(({ adapterId }) => adapterId === FAKE_ADAPTER_ID);
  if (activeVehicleId && !isPaired) {
    await adapterSettings.pairAdapter(activeVehicleId, { id: FAKE_ADAPTER_ID, name: 'OBDII' });
  }
}

function SimulatorSheet({ simulator, onDismiss }: { simulator: Simulator; onDismiss: () => void }) {
  const services = useServices();
  const { isDriving, isAdapterInRange, isOnline, isSkipping } = useSyncExternalStore(
    simulator.subscribe,
    simulator.getState,
  );

  async function startDrive(withAdapter: boolean) {
    simulator.startDrive({ withAdapter });
    onDismiss();
    if (withAdapter) await ensureAdapterIsPaired(services);
  }

  return (
    <Sheet title="Simulator" onDismiss={onDismiss}>
      {isDriving ? (
        <Button label="End drive" onPress={simulator.endDrive} />
      ) : (
        <>
          <Button label="Drive with adapter" onPress={() => startDrive(true)} />
          <Button label="Drive without adapter" variant="secondary" onPress={() => startDrive(false)} />
        </>
      )}
      <Button
        label="Skip 5 minutes"
        icon="fast-forward"
        variant="secondary"
        isBusy={isSkipping}
        onPress={simulator.skipParkedTimeout}
      />
      <Text variant="secondary" tone="muted">
        A trip is saved 5 minutes after its drive ends. Skip during a drive to add distance.
      </Text>
      <Section>
        <SwitchRow label="Adapter in range" value={isAdapterInRange} onChange={simulator.setAdapterInRange} />
        <SwitchRow label="Online" value={isOnline} onChange={simulator.setOnline} />
      </Section>
    </Sheet>
  );
}

export function SimulatorPanel({ simulator }: { simulator: Simulator }) {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <SimulatorSheet simulator={simulator} onDismiss={() => setIsOpen(false)} />;
  return (
    <IconButton
      icon="steering"
      accessibilityLabel="Open simulator"
      style={[styles.handle, { backgroundColor: colors.warningContainer }]}
      onPress={() => setIsOpen(true)}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '24%',
    right: 0,
    width: 32,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
});
