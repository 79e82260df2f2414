import { useState } from 'react';
import type { Option } from './choice-group';
import { ListRow } from './list-row';
import { OptionPicker } from './option-picker';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the chosen option and opens a picker. */
export function PickerRow<Value>(props: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow title={props.title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionPicker {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
