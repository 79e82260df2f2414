import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { Text } from './text';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, PRESSED_OPACITY, SPACING, useAppTheme } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: 'primary' | 'secondary' | 'text' | 'destructive' | 'destructive-filled';
  icon?: string;
  /** Set this where `label` alone is ambiguous, as in a list row. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, this one wraps its label at large text sizes. */
export function Button(props: Props) {
  const { label, variant = 'primary', icon, isBusy = false, isDisabled = false } = props;
  const { colors } = useAppTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    text: { backgroundColor: 'transparent', color: colors.primary },
    destructive: { backgroundColor: 'transparent', color: colors.error },
    'destructive-filled': { backgroundColor: colors.errorContainer, color: colors.error },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        (pressed || isDisabled) && styles.dimmed,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={color} />}
      {!isBusy && icon !== undefined && <Icon source={icon} size={20} color={color} />}
      <Text variant="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  dimmed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
});
