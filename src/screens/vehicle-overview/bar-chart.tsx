import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { SPACING, useAppTheme } from '../../components/theme';

export interface Bar {
  /** The first date of the week. */
  label: string;
  value: number;
  valueLabel: string;
}

/** Bars are horizontal, so that each has room for its value. A negative one extends left of the axis. */
export function BarChart({ bars }: { bars: readonly Bar[] }) {
  const { colors } = useAppTheme();
  const values = bars.map((bar) => bar.value);
  const minimum = Math.min(0, ...values);
  const range = Math.max(0, ...values) - minimum || 1;
  const toPercent = (length: number) => `${(length / range) * 100}%` as const;

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map((bar) => `Week of ${bar.label}: ${bar.valueLabel}`).join('. ')}
      style={styles.chart}
    >
      <View>
        {bars.map(({ label }) => (
          <Text key={label} variant="caption" tone="muted" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        {bars.map(({ label, value }) => (
          <View
            key={label}
            style={[
              styles.bar,
              {
                left: toPercent(Math.min(0, value) - minimum),
                width: toPercent(Math.abs(value)),
                backgroundColor: value < 0 ? colors.warning : colors.primary,
              },
            ]}
          />
        ))}
        <View style={[styles.axis, { left: toPercent(-minimum), backgroundColor: colors.outline }]} />
      </View>
      <View style={styles.values}>
        {bars.map(({ label, valueLabel }) => (
          <Text key={label} variant="caption" numberOfLines={1} style={styles.label}>
            {valueLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  label: { paddingVertical: SPACING.xs },
  values: { flexShrink: 1, alignItems: 'flex-end' },
  plot: { flex: 1, minWidth: SPACING.xl },
  bar: { flex: 1, marginVertical: SPACING.xs, borderRadius: SPACING.xs / 2 },
  axis: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
