import { useFormState } from 'react-hook-form';
import { ChoiceField, SelectField } from '../../components/form/select-field';
import { NumberField, TextField } from '../../components/form/text-field';
import { MoreDetails } from '../../components/more-details';
import { PURPOSE_OPTIONS } from '../../components/options';
import { FUEL_GRADES } from '../../domain/fuel/grades';
import { joinMakeAndModel } from '../../domain/vehicles/vehicle';
import type { VehicleSource } from '../../domain/vehicles/vehicle-form-values';
import { useFormatter } from '../../hooks/use-formatter';
import { useVehicleIdentity, type VehicleForm } from './use-vehicle-form';

const RATING_HINTS: Record<VehicleSource, string> = {
  us: 'Starts from the EPA combined rating.',
  ca: 'Starts from Canada’s official combined rating.',
  uk: 'Starts from the official lab rating; real driving burns about 15–35% more.',
  custom: 'Your usual mix of town and open road.',
};

/** The fields that follow once the vehicle is identified. */
export function DetailFields({ form }: { form: VehicleForm }) {
  const { control } = form;
  const { units, consumptionLabel, formatFuel } = useFormatter();
  const identity = useVehicleIdentity(form);
  const { errors } = useFormState({ control });
  const fuelOptions = FUEL_GRADES.map((grade) => ({ value: grade, label: formatFuel(grade) }));

  return (
    <>
      <NumberField
        control={control}
        name="tankSize"
        label="Tank size"
        suffix={units.volume}
        hint="It’s in the owner’s manual. If you’re not sure, round up."
      />
      <SelectField control={control} name="fuelGrade" label="Fuel" options={fuelOptions} />
      <NumberField
        control={control}
        name="rating"
        label="Rated consumption"
        suffix={consumptionLabel}
        hint={`${RATING_HINTS[identity.source]} Savings are measured against it.`}
      />
      <TextField
        control={control}
        name="nickname"
        label="Nickname (optional)"
        placeholder={joinMakeAndModel(identity)}
      />
      <ChoiceField
        control={control}
        name="defaultPurpose"
        label="Default trip purpose"
        options={PURPOSE_OPTIONS}
      />
      {identity.source === 'custom' && (
        <MoreDetails isForcedOpen={Boolean(errors.trim ?? errors.displacementL)}>
          <TextField control={control} name="trim" label="Trim" autoCorrect={false} />
          <NumberField
            control={control}
            name="displacementL"
            label="Engine size"
            suffix="L"
            hint="Some cars need this to show live fuel use with an OBD-II adapter."
          />
        </MoreDetails>
      )}
    </>
  );
}
