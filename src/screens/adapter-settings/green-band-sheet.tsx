import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/button';
import { FormSheet } from '../../components/form/form-sheet';
import { NumberField } from '../../components/form/text-field';
import { getFuelType } from '../../domain/fuel/grades';
import { greenBandSchema } from '../../domain/obd/engine-settings-form';
import { ENGINE_DEFAULTS, type Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';

interface Props {
  vehicle: Vehicle;
  onDismiss: () => void;
}

function toFormValues({ greenMinRpm, greenMaxRpm }: Pick<Vehicle, 'greenMinRpm' | 'greenMaxRpm'>) {
  return { greenMinRpm: String(greenMinRpm), greenMaxRpm: String(greenMaxRpm) };
}

export function GreenBandSheet({ vehicle, onDismiss }: Props) {
  const { adapterSettings } = useServices();
  const form = useForm({ resolver: zodResolver(greenBandSchema), defaultValues: toFormValues(vehicle) });
  const defaults = ENGINE_DEFAULTS[getFuelType(vehicle.fuelGrade)];

  return (
    <FormSheet
      title="Green band"
      form={form}
      secondaryAction={
        <Button label="Use default" variant="text" onPress={() => form.reset(toFormValues(defaults))} />
      }
      onSubmit={(band) => adapterSettings.saveEngineSettings(vehicle.id, band)}
      onDismiss={onDismiss}
    >
      <NumberField
        control={form.control}
        name="greenMinRpm"
        deps={['greenMaxRpm']}
        label="Lowest RPM"
        inputMode="numeric"
      />
      <NumberField
        control={form.control}
        name="greenMaxRpm"
        label="Highest RPM"
        inputMode="numeric"
        hint="Above this the gauge turns amber, then red."
      />
    </FormSheet>
  );
}
