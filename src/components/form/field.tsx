import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useScrollToView } from '../scroll-container';
import { Text } from '../text';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING, useAppTheme } from '../theme';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** For an input that cannot take focus. The form calls `focus` on its first invalid field, which scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, error, ref, children }: FieldProps & { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }), [scrollToView]);
  useAnnouncement(error);
  return (
    <View ref={viewRef} style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="secondary" tone="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function useInputBoxStyle(hasError: boolean): ViewStyle {
  const { colors } = useAppTheme();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: hasError ? colors.error : colors.outline,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
