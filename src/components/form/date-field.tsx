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
  deps,
  maximumDate,
}: Props<Input, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });
  const { DatePicker } = useNativeViews();
  const { formatDate } = useFormatter();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        ref={ref}
        label={label}
        hint={hint}
        error={error?.message}
        valueLabel={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          maximumDate={maximumDate}
          colors={{ accent: colors.primary, surface: colors.surface, backdrop: colors.backdrop }}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
