import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../components/theme';

/** At the default text size. The second column fits a date. */
const COLUMN_MIN_WIDTHS = [128, 168] as const;

/** Two short fields side by side. They stack on a narrow screen and at large text sizes. */
export function FieldRow({ children: [first, second] }: { children: [ReactElement, ReactElement] }) {
  const { fontScale } = useWindowDimensions();
  const [firstWidth, secondWidth] = COLUMN_MIN_WIDTHS;
  return (
    <View style={styles.row}>
      <View style={[styles.column, { flexBasis: firstWidth * fontScale }]}>{first}</View>
      <View style={[styles.column, { flexBasis: secondWidth * fontScale }]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
