import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../../components/choice-group';
import { FilterChip } from '../../components/filter-chip';
import { OptionPicker } from '../../components/option-picker';
import { GRADE_OPTIONS } from '../../components/options';
import { SPACING } from '../../components/theme';
import { GRADE_LABELS } from '../../domain/fuel/grades';
import type { StationOrder } from '../../domain/stations/compare-stations';
import type { Station } from '../../domain/stations/station';
import { FILTER_LABELS, FilterSheet } from './filter-sheet';
import type { ListOptions } from './use-station-offers';

const ORDER_LABELS = { value: 'Best value', price: 'Price', distance: 'Distance' };

const ORDER_OPTIONS: Option<StationOrder>[] = [
  { value: 'value', label: ORDER_LABELS.value, description: 'A typical fill plus the drive there and back' },
  { value: 'price', label: ORDER_LABELS.price },
  { value: 'distance', label: ORDER_LABELS.distance },
];

interface Props {
  options: ListOptions;
  stations: Station[];
  favouriteBrands: string[];
  onChange: (changes: Partial<ListOptions>) => void;
}

export function ListControls({ options, stations, favouriteBrands, onChange }: Props) {
  const [openMenu, setOpenMenu] = useState<keyof ListOptions | null>(null);
  const closeMenu = () => setOpenMenu(null);

  return (
    <View style={styles.controls}>
      <FilterChip
        label="Fuel"
        valueLabel={GRADE_LABELS[options.grade]}
        onPress={() => setOpenMenu('grade')}
      />
      <FilterChip
        label="Sort by"
        valueLabel={ORDER_LABELS[options.order]}
        onPress={() => setOpenMenu('order')}
      />
      <FilterChip
        label="Show"
        valueLabel={FILTER_LABELS[options.filter]}
        onPress={() => setOpenMenu('filter')}
      />
      {openMenu === 'grade' && (
        <OptionPicker
          title="Fuel"
          options={GRADE_OPTIONS}
          value={options.grade}
          onSelect={(grade) => onChange({ grade })}
          onDismiss={closeMenu}
        />
      )}
      {openMenu === 'order' && (
        <OptionPicker
          title="Sort by"
          options={ORDER_OPTIONS}
          value={options.order}
          onSelect={(order) => onChange({ order })}
          onDismiss={closeMenu}
        />
      )}
      {openMenu === 'filter' && (
        <FilterSheet
          filter={options.filter}
          stations={stations}
          favouriteBrands={favouriteBrands}
          onChange={(filter) => onChange({ filter })}
          onDismiss={closeMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
