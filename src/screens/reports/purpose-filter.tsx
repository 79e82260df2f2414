import { useState } from 'react';
import { FilterChip } from '../../components/filter-chip';
import { OptionPicker } from '../../components/option-picker';
import { PURPOSE_OPTIONS } from '../../components/options';
import { PURPOSE_LABELS, type Purpose } from '../../domain/trips/trip';

interface Props {
  purpose: Purpose | null;
  onChange: (purpose: Purpose | null) => void;
}

const BOTH_PURPOSES_OPTION = { value: null, label: 'All trips' };

export function PurposeFilter({ purpose, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label="Purpose"
        valueLabel={purpose ? PURPOSE_LABELS[purpose] : BOTH_PURPOSES_OPTION.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title="Purpose"
          options={[...PURPOSE_OPTIONS, BOTH_PURPOSES_OPTION]}
          value={purpose}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
