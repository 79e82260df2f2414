import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalHeader } from './modal-header';
import { useSheetStackEntry } from './sheet-host';
import { CORNER_RADIUS, SPACING, useAppTheme } from './theme';

interface Props {
  title: string;
  /** Without it, the user cannot dismiss the sheet. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. The backdrop, Close and Android's back button dismiss it. */
export function Sheet({ title, onDismiss, children }: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetStackEntry();
  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          <Modal
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Dismiss"
            style={styles.modal}
            contentContainerStyle={[
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.outlineVariant,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <ModalHeader title={title} onClose={onDismiss} />
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  // On iOS Paper applies `flexShrink` only to an outer view, so the inner one needs `maxHeight`.
  sheet: {
    flexShrink: 1,
    maxHeight: '100%',
    // In the dark theme the backdrop is as dark as the sheet.
    borderTopWidth: 1,
    borderTopLeftRadius: 2 * CORNER_RADIUS,
    borderTopRightRadius: 2 * CORNER_RADIUS,
  },
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: 0 },
});
