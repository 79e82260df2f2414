import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/button';
import { FormSheet } from '../../components/form/form-sheet';
import { NumberField } from '../../components/form/text-field';
import { getFuelType } from '../../domain/fuel/grades';
import { correctionFactorSchema } from '../../domain/obd/engine-settings-form';
import { ENGINE_DEFAULTS, type Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/use-services';

interface Props {
  vehicle: Vehicle;
  onDismiss: () => void;
}

function toFormValues({ fuelCorrectionFactor }: Pick<Vehicle, 'fuelCorrectionFactor'>) {
  return { fuelCorrectionFactor: fuelCorrectionFactor.toFixed() };
}

export function CorrectionFactorSheet({ vehicle, onDismiss }: Props) {
  const { adapterSettings } = useServices();
  const form = useForm({
    resolver: zodResolver(correctionFactorSchema),
    defaultValues: toFormValues(vehicle),
  });
  const defaults = ENGINE_DEFAULTS[getFuelType(vehicle.fuelGrade)];

  return (
    <FormSheet
      title="Fuel correction"
      form={form}
      secondaryAction={
        <Button label="Use default" variant="text" onPress={() => form.reset(toFormValues(defaults))} />
      }
      onSubmit={(values) => adapterSettings.saveEngineSettings(vehicle.id, values)}
      onDismiss={onDismiss}
    >
      <NumberField
        control={form.control}
        name="fuelCorrectionFactor"
        label="Factor"
        hint="Raise it if the app shows less fuel than you buy. Earlier trips stay as they are."
      />
    </FormSheet>
  );
}
