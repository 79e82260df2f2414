import { createContext, useCallback, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface SheetStack {
  /** The last one is on top. */
  sheetIds: string[];
  /** Returns a function that removes the sheet. */
  pushSheet: (sheetId: string) => () => void;
}

const SheetStackContext = createContext<SheetStack>({ sheetIds: [], pushSheet: () => () => undefined });

/** Registers the calling sheet while it is mounted. `isCovered` is true while a later sheet is open. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const { sheetIds, pushSheet } = useContext(SheetStackContext);
  const sheetId = useId();
  useEffect(() => pushSheet(sheetId), [pushSheet, sheetId]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

/**
 * Renders the sheets of its descendants, which therefore see only the contexts above this component. While one
 * is open it hides `children` from screen readers, because Android has no `accessibilityViewIsModal`.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((openIds) => [...openIds, sheetId]);
    return () => setSheetIds((openIds) => openIds.filter((openId) => openId !== sheetId));
  }, []);

  return (
    <SheetStackContext value={{ sheetIds, pushSheet }}>
      <Portal.Host>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
