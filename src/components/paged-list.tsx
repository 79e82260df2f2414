import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { QueryView, type QueryState } from './query-view';

interface Props<Row> {
  query: QueryState<Row[]> & { fetchNextPage: (options: { cancelRefetch: boolean }) => unknown };
  renderRow: (row: Row) => ReactElement;
  emptyState: ReactElement;
}

/** A recycled list for `useLocalPagedQuery`, which loads the next page near the end. */
export function PagedList<Row extends { id: string | number }>({ query, renderRow, emptyState }: Props<Row>) {
  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={(row) => String(row.id)}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={RowDivider}
            // Anchoring would keep a newly saved first row above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
          />
        )
      }
    </QueryView>
  );
}

function RowDivider() {
  return <Divider />;
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
