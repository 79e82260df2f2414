import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from 'react-native-paper';
import { Text, type Tone } from './text';
import { MIN_TOUCH_TARGET, SPACING, useAppTheme, useIsTextLarge } from './theme';

interface Props extends AccessibilityProps {
  title: string;
  description?: string;
  value?: string;
  valueCaption?: string;
  valueCaptionTone?: Tone;
  tone?: Tone;
  icon?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  value,
  valueCaption,
  valueCaptionTone = 'muted',
  tone,
  icon,
  trailing,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: Props) {
  const { colors } = useAppTheme();
  const hasTwoColumns = !useIsTextLarge();
  return (
    <Pressable
      role={onPress || isDisabled ? 'button' : undefined}
      aria-label={[title, description, value, valueCaption].filter(Boolean).join(', ')}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed && onPress ? colors.surfaceVariant : colors.surface },
      ]}
    >
      {icon !== undefined && (
        <Icon source={icon} size={24} color={tone === 'error' ? colors.error : colors.onSurfaceVariant} />
      )}
      <View style={[styles.content, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.titles}>
          <Text tone={isDisabled ? 'muted' : tone}>{title}</Text>
          {Boolean(description) && (
            <Text variant="secondary" tone="muted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <View style={hasTwoColumns && styles.values}>
            <Text variant="strong" style={hasTwoColumns && styles.value}>
              {value}
            </Text>
            {Boolean(valueCaption) && (
              <Text variant="secondary" tone={valueCaptionTone} style={hasTwoColumns && styles.value}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
      {onPress && trailing === undefined && <Icon source="chevron-right" size={20} color={colors.outline} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    minHeight: MIN_TOUCH_TARGET + SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
  },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  titles: { flex: 1 },
  values: { maxWidth: '50%' },
  value: { textAlign: 'right' },
});
