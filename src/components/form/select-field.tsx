import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceGroup, type Option } from '../choice-group';
import { OptionPicker } from '../option-picker';
import { Field } from './field';
import { SelectBox } from './select-box';
import type { FormFieldProps } from './text-field';

type OptionValue = string | number | null;

interface Props<Input extends FieldValues, Output> extends FormFieldProps<Input, Output, OptionValue> {
  options: readonly Option<OptionValue>[];
}

/** One of many options, chosen in a picker. */
export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === field.value)?.label;
  return (
    <>
      <SelectBox
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** One of a few short options, all visible. */
export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceGroup
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
