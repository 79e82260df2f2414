import { createContext, useCallback, useContext, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

type ScrollToView = (view: View | null) => void;

const ScrollContext = createContext<ScrollToView>(() => undefined);

/** Returns a function that scrolls `view` to the top of the enclosing `ScrollContainer`, if there is one. */
export function useScrollToView(): ScrollToView {
  return useContext(ScrollContext);
}

export function ScrollContainer({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback<ScrollToView>((view) => {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.md }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
});
