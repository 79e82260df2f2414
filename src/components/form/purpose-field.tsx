import { useEffect, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Purpose } from '../../domain/trips/trip';
import { ChoiceGroup } from '../choice-group';
import { PURPOSE_OPTIONS } from '../options';
import { Field } from './field';
import type { FormFieldProps } from './text-field';

interface Props<Input extends FieldValues, Output> extends Pick<
  FormFieldProps<Input, Output, Purpose>,
  'control' | 'name'
> {
  /** The selected vehicle's default, for a new record. The field follows it until the user chooses a purpose. */
  defaultPurpose?: Purpose;
}

export function PurposeField<Input extends FieldValues, Output>({
  control,
  name,
  defaultPurpose,
}: Props<Input, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  const [isChosenByUser, setIsChosenByUser] = useState(false);
  useEffect(() => {
    if (defaultPurpose && !isChosenByUser) onChange(defaultPurpose);
  }, [defaultPurpose, isChosenByUser, onChange]);

  function choosePurpose(purpose: Purpose) {
    setIsChosenByUser(true);
    onChange(purpose);
  }

  return (
    <Field label="Purpose">
      <ChoiceGroup<Purpose>
        accessibilityLabel="Purpose"
        options={PURPOSE_OPTIONS}
        value={value}
        onChange={choosePurpose}
      />
    </Field>
  );
}
