import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView, type QueryState } from './query-view';
import { RowDivider } from './row-divider';
import { Text } from './text';
import { SPACING } from './theme';

interface Props<Row> {
  query: QueryState<Row[]> & { fetchNextPage: (options: { cancelRefetch: boolean }) => unknown };
  renderRow: (row: Row) => ReactElement;
  /** Consecutive rows with the same title get one heading. */
  getGroupTitle?: (row: Row) => string;
  emptyState: ReactElement;
}

/** A recycled list for `useLocalPagedQuery`, which loads the next page near the end. */
export function PagedList<Row extends { id: string | number }>({
  query,
  renderRow,
  getGroupTitle,
  emptyState,
}: Props<Row>) {
  function renderRowWithHeading(row: Row, previousRow: Row | undefined) {
    const title = getGroupTitle?.(row);
    const previousTitle = previousRow && getGroupTitle?.(previousRow);
    return (
      <>
        {title !== previousTitle && (
          <Text role="heading" variant="label" tone="muted" style={styles.heading}>
            {title}
          </Text>
        )}
        {renderRow(row)}
      </>
    );
  }

  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={(row) => String(row.id)}
            renderItem={({ item, index }) => renderRowWithHeading(item, rows[index - 1])}
            ItemSeparatorComponent={RowDivider}
            keyboardShouldPersistTaps="handled"
            // Anchoring would keep a newly saved first row above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  heading: { padding: SPACING.md, paddingBottom: SPACING.sm },
});
