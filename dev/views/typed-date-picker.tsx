import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../src/components/button';
import { TextBox } from '../../src/components/form/text-box';
import { Sheet } from '../../src/components/sheet';
import type { NativeDatePickerProps } from '../../src/ports/native-views';

/** Stands in for the system date picker. It ignores `maximumDate`, so that the forms' own rule can be tried. */
export function TypedDatePicker({ value, onSelect, onDismiss }: NativeDatePickerProps) {
  const [text, setText] = useState(value);
  return (
    <Sheet title="Choose a date" onDismiss={onDismiss}>
      <TextBox aria-label="YYYY-MM-DD" value={text} onChangeText={setText} />
      <Button
        label="Done"
        isDisabled={!z.iso.date().safeParse(text).success}
        onPress={() => onSelect(text)}
      />
    </Sheet>
  );
}
