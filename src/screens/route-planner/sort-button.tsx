import { useState } from 'react';
import type { Option } from '../../components/choice-group';
import { IconButton } from '../../components/icon-button';
import { OptionPicker } from '../../components/option-picker';
import type { RouteOrder } from '../../domain/routes/rank-routes';

const ORDER_OPTIONS: Option<RouteOrder>[] = [
  { value: 'cost', label: 'Cheapest first' },
  { value: 'time', label: 'Fastest first' },
];

export function SortButton({
  order,
  onChange,
}: {
  order: RouteOrder;
  onChange: (order: RouteOrder) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="sort" accessibilityLabel="Sort routes" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionPicker
          title="Sort routes"
          options={ORDER_OPTIONS}
          value={order}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
