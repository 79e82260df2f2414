import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field } from './field';
import { TextBox, type TextBoxProps } from './text-box';

export interface FormFieldProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  hint?: string;
  /** Fields whose errors depend on this one. After a failed Save, a change here validates them again. */
  deps?: FieldPath<Input>[];
}

type Props<Input extends FieldValues, Output> = FormFieldProps<Input, Output, string> & TextBoxProps;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  deps,
  ...textBoxProps
}: Props<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextBox
        {...textBoxProps}
        ref={ref}
        aria-label={label}
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

/** Holds the typed text. A schema from `domain/form-fields` parses it. */
export function NumberField<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  return <TextField inputMode="decimal" {...props} />;
}
