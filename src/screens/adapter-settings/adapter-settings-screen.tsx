import { useMutation } from '@tanstack/react-query';
import Big from 'big.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
import { ListRow } from '../../components/list-row';
import { MoreDetails } from '../../components/more-details';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { listVehicleOptions } from '../../components/options';
import { PickerRow } from '../../components/picker-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { SwitchRow } from '../../components/switch-row';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useActiveVehicle, useVehicles } from '../../hooks/use-vehicles';
import { CorrectionFactorSheet } from './correction-factor-sheet';
import { GreenBandSheet } from './green-band-sheet';
import { ScanSheet } from './scan-sheet';
import { StatusCard } from './status-card';

const TITLE = 'Adapter settings';

function UnpairRow({ vehicle }: { vehicle: Vehicle }) {
  const { adapterSettings } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate: unpairAdapter } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Unpair this adapter?',
        message: `Trips in ${vehicle.nickname} will be recorded by GPS only.`,
        confirmLabel: 'Unpair',
        isDestructive: true,
      });
      if (isConfirmed) await adapterSettings.unpairAdapter(vehicle.id);
    },
  });
  return (
    <ListRow
      title="Unpair adapter"
      description={vehicle.adapterName ?? undefined}
      trailing={null}
      tone="error"
      onPress={unpairAdapter}
    />
  );
}

export function AdapterSettingsScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const { settings } = useServices();
  const { autoConnect } = useSettings();
  const { formatNumber } = useFormatter();
  const vehicles = useVehicles().filter(({ isArchived }) => !isArchived);
  const activeVehicle = useActiveVehicle();
  const [openSheet, setOpenSheet] = useState<'scan' | 'green-band' | 'correction-factor' | null>(null);
  const { mutate: updateSettings } = useMutation({ mutationFn: settings.updateSettings });

  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? activeVehicle;
  if (!vehicle) {
    return (
      <Screen title={TITLE}>
        <NoVehicleState />
      </Screen>
    );
  }

  const isPaired = vehicle.adapterId !== null;
  const greenBand = [vehicle.greenMinRpm, vehicle.greenMaxRpm]
    .map((rpm) => formatNumber(new Big(rpm), 0))
    .join('–');
  const sheetProps = { vehicle, onDismiss: () => setOpenSheet(null) };

  return (
    <Screen
      title={TITLE}
      footer={!isPaired && <Button label="Scan for adapters" onPress={() => setOpenSheet('scan')} />}
    >
      <StatusCard vehicle={vehicle} />
      <Section>
        {vehicles.length > 1 && (
          <PickerRow
            title="Vehicle"
            options={listVehicleOptions(vehicles)}
            value={vehicle.id}
            onSelect={(selectedId) => router.setParams({ vehicleId: selectedId })}
          />
        )}
        <ListRow title="Green band" value={`${greenBand} rpm`} onPress={() => setOpenSheet('green-band')} />
        <ListRow title="Diagnostics — coming soon" isDisabled />
        {isPaired && <UnpairRow vehicle={vehicle} />}
      </Section>
      <Section>
        <SwitchRow
          label="Auto-connect"
          description="Record trips with no taps, by adapter or GPS, in every vehicle"
          value={autoConnect}
          onChange={(isEnabled) => updateSettings({ autoConnect: isEnabled })}
        />
      </Section>
      <MoreDetails>
        <Section footnote="Multiplies fuel use when it’s estimated from airflow. Full-tank fill-ups help to tune it.">
          <ListRow
            title="Fuel correction factor"
            value={formatNumber(vehicle.fuelCorrectionFactor, 2)}
            onPress={() => setOpenSheet('correction-factor')}
          />
        </Section>
      </MoreDetails>
      {openSheet === 'scan' && <ScanSheet {...sheetProps} />}
      {openSheet === 'green-band' && <GreenBandSheet {...sheetProps} />}
      {openSheet === 'correction-factor' && <CorrectionFactorSheet {...sheetProps} />}
    </Screen>
  );
}
