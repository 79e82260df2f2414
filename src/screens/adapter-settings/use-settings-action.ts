import { useMutation } from '@tanstack/react-query';
import type { AdapterStatus } from '../../domain/obd/adapter-status';
import { useServices } from '../../hooks/use-services';

/** The button that leads to the fix for `status`, if the phone's settings have one. */
export function useSettingsAction(status: AdapterStatus) {
  const { adapterSettings } = useServices();
  const { mutate: openSettings } = useMutation({ mutationFn: adapterSettings.openBluetoothSettings });
  if (status !== 'bluetooth-off' && status !== 'bluetooth-denied') return undefined;
  return { label: 'Open settings', onPress: () => openSettings(status) };
}
