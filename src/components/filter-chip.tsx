import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { Text } from './text';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING, useAppTheme } from './theme';

interface Props {
  /** The name of the filter, for screen readers. */
  label: string;
  valueLabel: string;
  onPress: () => void;
}

/** Shows the value of a filter and opens its picker. */
export function FilterChip({ label, valueLabel, onPress }: Props) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueLabel}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: pressed ? colors.outlineVariant : colors.surfaceVariant },
      ]}
    >
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {valueLabel}
      </Text>
      <Icon source="chevron-down" size={16} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1 },
});
