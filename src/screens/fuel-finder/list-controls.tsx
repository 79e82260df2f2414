import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import type { Option } from '../../components/choice-group';
import { OptionPicker } from '../../components/option-picker';
import { GRADE_OPTIONS } from '../../components/options';
import { Text } from '../../components/text';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING, useAppTheme } from '../../components/theme';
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

function MenuButton({ name, value, onPress }: { name: string; value: string; onPress: () => void }) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${value}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.surface : colors.surfaceVariant },
      ]}
    >
      <Text variant="label">{value}</Text>
      <Icon source="menu-down" size={20} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}

export function ListControls({ options, stations, favouriteBrands, onChange }: Props) {
  const [openMenu, setOpenMenu] = useState<keyof ListOptions | null>(null);
  const closeMenu = () => setOpenMenu(null);

  return (
    <View style={styles.controls}>
      <MenuButton name="Fuel" value={GRADE_LABELS[options.grade]} onPress={() => setOpenMenu('grade')} />
      <MenuButton name="Sort by" value={ORDER_LABELS[options.order]} onPress={() => setOpenMenu('order')} />
      <MenuButton name="Show" value={FILTER_LABELS[options.filter]} onPress={() => setOpenMenu('filter')} />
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
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
});
