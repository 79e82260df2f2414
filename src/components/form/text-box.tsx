import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../text';
import { MIN_TOUCH_TARGET, SPACING, useAppTheme } from '../theme';
import { useInputBoxStyle } from './field';

export interface TextBoxProps extends TextInputProps {
  /** A unit, shown after the text. */
  suffix?: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ suffix, hasError = false, ...inputProps }: TextBoxProps) {
  const { colors, fonts } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(hasError);
  return (
    <View style={[boxStyle, isFocused && !hasError && { borderColor: colors.primary }]}>
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.onSurfaceVariant}
        // iOS scrolls the form to a multiline field's caret only if the field does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize },
        ]}
      />
      {suffix !== undefined && <Text tone="muted">{suffix}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm + SPACING.xs,
    textAlignVertical: 'top',
  },
});
