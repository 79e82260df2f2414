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
  deps,
  options,
}: Props<Input, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <SelectBox
        ref={ref}
        label={label}
        hint={hint}
        error={error?.message}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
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
  deps,
  options,
}: Props<Input, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  return (
    <Field ref={ref} label={label} hint={hint} error={error?.message}>
      <ChoiceGroup accessibilityLabel={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
