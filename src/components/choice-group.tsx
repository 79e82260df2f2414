import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING, useAppTheme } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A segmented control for a few short options. It wraps at large text sizes. */
export function ChoiceGroup<Value>({ accessibilityLabel, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.option,
              (isSelected || pressed) && { backgroundColor: colors.surface },
              isSelected && { borderColor: colors.primary },
            ]}
          >
            <Text variant="label" tone={isSelected ? 'accent' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER_RADIUS },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});
