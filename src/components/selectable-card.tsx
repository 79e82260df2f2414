import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, PRESSED_OPACITY, SPACING, useAppTheme } from './theme';

const BORDER_WIDTH = 2;

interface Props {
  isSelected: boolean;
  onSelect: () => void;
  /** A button beside the content. Inside `children`, a screen reader could not reach it. */
  trailing?: ReactNode;
  /** A button below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One result in a list from which the user selects one, such as a route or a station. */
export function SelectableCard({ isSelected, onSelect, trailing, footer, children }: Props) {
  const { colors } = useAppTheme();
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor }]}>
      <View style={styles.row}>
        <Pressable
          role="radio"
          aria-checked={isSelected}
          onPress={onSelect}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {children}
        </Pressable>
        {trailing}
      </View>
      {footer}
    </View>
  );
}

/** Two texts at opposite ends of a line. The second wraps below if they do not fit. */
export function CardLine({ children }: { children: ReactNode }) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, borderWidth: BORDER_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    paddingVertical: SPACING.sm - BORDER_WIDTH,
  },
  pressed: { opacity: PRESSED_OPACITY },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
