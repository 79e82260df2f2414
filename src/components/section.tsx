import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, useAppTheme } from './theme';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A group of rows on one surface, with dividers between them. */
export function Section({ title, footnote, children }: Props) {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" tone="muted">
          {title}
        </Text>
      )}
      <View style={[styles.rows, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  rows: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
