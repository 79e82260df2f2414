import { useMemo, type ReactNode } from 'react';
import { createFormatter } from '../../domain/formatter';
import type { Settings } from '../../domain/settings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { FormatterContext } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import { SettingsContext } from '../../hooks/use-settings';
import { VehiclesContext } from '../../hooks/use-vehicles';

interface Props {
  settings: Settings;
  vehicles: Vehicle[];
  children: ReactNode;
}

/** Gives every screen the settings, the vehicles and the formatter with no loading state of its own. */
export function UserDataProvider({ settings, vehicles, children }: Props) {
  const { clock, device } = useServices();
  const { units, currency, country } = settings;
  const formatter = useMemo(
    () =>
      createFormatter({
        units,
        currency,
        country,
        languageTag: device.locale.languageTag,
        getUtcOffsetMinutes: (epochMs) => clock.getUtcOffsetMinutes(epochMs),
      }),
    [units, currency, country, clock, device],
  );

  return (
    <SettingsContext value={settings}>
      <FormatterContext value={formatter}>
        <VehiclesContext value={vehicles}>{children}</VehiclesContext>
      </FormatterContext>
    </SettingsContext>
  );
}
