import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextBox } from './form/text-box';
import { ModalHeader } from './modal-header';
import { SPACING, useAppTheme } from './theme';

interface Props {
  title: string;
  query: string;
  placeholder?: string;
  shouldFocusSearch?: boolean;
  onQueryChange: (query: string) => void;
  onDismiss: () => void;
  children: ReactNode;
}

const MAX_QUERY_LENGTH = 200;

/** A full-screen search box above its results, open while it is mounted. */
export function SearchModal({
  title,
  query,
  placeholder = 'Search',
  shouldFocusSearch,
  onQueryChange,
  onDismiss,
  children,
}: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
      >
        <ModalHeader title={title} onClose={onDismiss} />
        <View style={styles.search}>
          <TextBox
            role="searchbox"
            aria-label="Search"
            placeholder={placeholder}
            value={query}
            onChangeText={onQueryChange}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus={shouldFocusSearch}
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
        <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { padding: SPACING.md, paddingTop: 0 },
});
