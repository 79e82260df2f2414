import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { SPACING, useAppTheme } from '../../components/theme';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';
import { STATUS_DESCRIPTIONS, UNPAIRED_DESCRIPTION } from './status-descriptions';
import { useSettingsAction } from './use-settings-action';

export function StatusCard({ vehicle }: { vehicle: Vehicle }) {
  const { adapterSupervisor } = useServices();
  const { colors } = useAppTheme();
  const status = useSyncExternalStore(adapterSupervisor.subscribeToStatus, () =>
    adapterSupervisor.getStatus(vehicle.id),
  );
  const settingsAction = useSettingsAction(status);
  const { icon, color, title, message } =
    vehicle.adapterId === null ? UNPAIRED_DESCRIPTION : STATUS_DESCRIPTIONS[status];

  return (
    <Card aria-live="polite">
      <View style={styles.heading}>
        <Icon source={icon} size={24} color={colors[color]} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" tone="muted">
        {message}
      </Text>
      {settingsAction && <Button variant="secondary" {...settingsAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
