import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** Queries under this key are invalidated by every write. */
export const LOCAL_QUERY_KEY = 'local';

/** Reads from the database, and again after each write. A screen that is not in focus waits until it is. */
export function useLocalQuery<Data>(queryKey: QueryKey, loadData: () => Promise<Data>) {
  return useQuery({ queryKey: [LOCAL_QUERY_KEY, ...queryKey], queryFn: loadData, enabled: useIsFocused() });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

/** Like `useLocalQuery`, for a list. `loadPage` gets the last loaded row, and returns no rows at the end. */
export function useLocalPagedQuery<Row>(
  queryKey: QueryKey,
  loadPage: (lastRow: Row | null) => Promise<Row[]>,
) {
  return useInfiniteQuery<Row[], Error, Row[], QueryKey, { lastRow: Row | null }>({
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam }) => loadPage(pageParam.lastRow),
    initialPageParam: { lastRow: null },
    getNextPageParam: (page) => {
      const lastRow = page.at(-1);
      return lastRow === undefined ? undefined : { lastRow };
    },
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
