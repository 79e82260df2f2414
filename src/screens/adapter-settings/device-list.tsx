import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import type { ScannedDevice } from '../../services/adapter/scan-for-adapters';

interface Props {
  vehicle: Vehicle;
  devices: ScannedDevice[];
  onPaired: () => void;
}

/** A connected adapter does not advertise, so those of other vehicles are listed whether scanned or not. */
function listUnscannedAdapters(vehicles: Vehicle[], devices: ScannedDevice[]): ScannedDevice[] {
  return vehicles.flatMap(({ adapterId, adapterName }) =>
    adapterId === null || devices.some(({ id }) => id === adapterId)
      ? []
      : [{ id: adapterId, name: adapterName ?? adapterId, isLikelyAdapter: true }],
  );
}

export function DeviceList({ vehicle, devices, onPaired }: Props) {
  const { adapterSettings } = useServices();
  const requestConfirmation = useConfirmation();
  const otherVehicles = useVehicles().filter(({ id }) => id !== vehicle.id);
  const [isShowingOtherDevices, setIsShowingOtherDevices] = useState(false);
  const findOwner = (device: ScannedDevice) => otherVehicles.find(({ adapterId }) => adapterId === device.id);

  const { mutate: pairDevice } = useMutation({
    mutationFn: async (device: ScannedDevice) => {
      const owner = findOwner(device);
      const isConfirmed =
        !owner ||
        (await requestConfirmation({
          title: 'Move this adapter?',
          message: `New trips with it will be recorded for ${vehicle.nickname} instead of ${owner.nickname}.`,
          confirmLabel: 'Move adapter',
        }));
      if (!isConfirmed) return;
      await adapterSettings.pairAdapter(vehicle.id, device);
      onPaired();
    },
  });

  function renderRow(device: ScannedDevice) {
    const owner = findOwner(device);
    return (
      <ListRow
        key={device.id}
        icon="bluetooth"
        title={device.name}
        description={owner && `Paired with ${owner.nickname}`}
        onPress={() => pairDevice(device)}
      />
    );
  }

  const adapters = [
    ...devices.filter((device) => device.isLikelyAdapter),
    ...listUnscannedAdapters(otherVehicles, devices),
  ];
  const otherDevices = devices.filter((device) => !device.isLikelyAdapter);
  return (
    <>
      {adapters.length > 0 && <Section>{adapters.map(renderRow)}</Section>}
      {otherDevices.length > 0 &&
        (isShowingOtherDevices ? (
          <Section title="Other devices">{otherDevices.map(renderRow)}</Section>
        ) : (
          <Button
            label={`Show other devices (${otherDevices.length})`}
            variant="text"
            onPress={() => setIsShowingOtherDevices(true)}
          />
        ))}
    </>
  );
}
