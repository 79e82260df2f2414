import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { Text } from '../text';
import { SPACING, useAppTheme } from '../theme';
import { Field, useInputBoxStyle, type FieldProps } from './field';

interface Props extends FieldProps {
  /** Undefined until a value is chosen. */
  valueLabel: string | undefined;
  icon?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectBox({
  label,
  hint,
  error,
  ref,
  valueLabel,
  icon = 'chevron-down',
  isDisabled,
  onPress,
}: Props) {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle(error !== undefined);
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={valueLabel === undefined ? label : `${label}, ${valueLabel}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          boxStyle,
          (pressed || isDisabled) && {
            backgroundColor: colors.surfaceVariant,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        <Text tone={valueLabel === undefined ? 'muted' : 'default'} style={styles.value}>
          {valueLabel ?? 'Choose'}
        </Text>
        <Icon source={icon} size={20} color={colors.onSurfaceVariant} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
