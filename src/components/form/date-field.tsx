import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { CalendarDate } from '../../domain/calendar-date';
import { useFormatter } from '../../hooks/use-formatter';
import { useNativeViews } from '../../hooks/use-native-views';
import { useAppTheme } from '../theme';
import { SelectBox } from './select-box';
import type { FormFieldProps } from './text-field';

interface Props<Input extends FieldValues, Output> extends FormFieldProps<Input, Output, CalendarDate> {
  maximumDate?: CalendarDate;
}

export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maximumDate,
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { DatePicker } = useNativeViews();
  const { formatDate } = useFormatter();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueLabel={formatDate(field.value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={field.value}
          maximumDate={maximumDate}
          colors={{ accent: colors.primary, surface: colors.surface, backdrop: colors.backdrop }}
          onSelect={(date) => {
            setIsOpen(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
