import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';

interface Props {
  /** In points, at the default text size. */
  minWidths?: readonly [number, number];
  children: [ReactElement, ReactElement];
}

const DEFAULT_MIN_WIDTHS = [140, 140] as const;

/** Two short fields side by side. They stack on a narrow screen and at large text sizes. */
export function FieldRow({ minWidths = DEFAULT_MIN_WIDTHS, children: [firstField, secondField] }: Props) {
  const { fontScale } = useWindowDimensions();
  const [firstWidth, secondWidth] = minWidths;
  return (
    <View style={styles.row}>
      <View style={[styles.column, { flexBasis: firstWidth * fontScale }]}>{firstField}</View>
      <View style={[styles.column, { flexBasis: secondWidth * fontScale }]}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
