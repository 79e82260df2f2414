import { useState } from 'react';
import { FlatList } from 'react-native';
import { Icon } from 'react-native-paper';
import { matchesSearch } from '../domain/text-search';
import type { Option } from './choice-group';
import { EmptyState } from './empty-state';
import { ListRow } from './list-row';
import { RowDivider } from './row-divider';
import { SearchModal } from './search-modal';
import { Section } from './section';
import { Sheet } from './sheet';
import { useAppTheme } from './theme';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** By default, only a list that is too long for a sheet has a search box. */
  isSearchable?: boolean;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onDismiss: () => void;
}

const MAX_SHEET_OPTION_COUNT = 8;

/** Lets the user choose one option. It is open while it is mounted. */
export function OptionPicker<Value>({
  title,
  options,
  value,
  isSearchable = options.length > MAX_SHEET_OPTION_COUNT,
  onSelect,
  onDismiss,
}: Props<Value>) {
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');

  const renderOption = (option: Option<Value>, index: number) => (
    <ListRow
      key={index}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      description={option.description}
      trailing={option.value === value ? <Icon source="check" size={24} color={colors.primary} /> : null}
      onPress={() => {
        onDismiss();
        onSelect(option.value);
      }}
    />
  );

  if (!isSearchable) {
    return (
      <Sheet title={title} onDismiss={onDismiss}>
        <Section>{options.map(renderOption)}</Section>
      </Sheet>
    );
  }

  return (
    <SearchModal title={title} query={query} onQueryChange={setQuery} onDismiss={onDismiss}>
      <FlatList
        data={options.filter((option) => matchesSearch(`${option.label} ${option.description ?? ''}`, query))}
        renderItem={({ item, index }) => renderOption(item, index)}
        ItemSeparatorComponent={RowDivider}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="magnify" title="No matches" message="Try fewer words." />}
      />
    </SearchModal>
  );
}
