import { useNavigation } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ScrollContainer } from './scroll-container';
import { SPACING } from './theme';

interface Props {
  title: string;
  headerRight?: ReactNode;
  /** Stays above the keyboard and below the content. It holds the primary action. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a list does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ title, headerRight, footer, isScrollable = true, children }: Props) {
  const navigation = useNavigation();
  const headerHeight = useHeaderHeight();
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: headerRight ? () => headerRight : undefined });
  }, [navigation, title, headerRight]);

  // Android draws edge to edge, so the keyboard does not resize the window on either platform.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
      {isScrollable ? (
        <ScrollContainer>{children}</ScrollContainer>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});
