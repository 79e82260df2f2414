import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { LOCAL_QUERY_KEY } from './use-local-query';
import { useServices } from './use-services';

/** Creates the query client and connects it to database writes and to the app's foreground state. */
export function useAppQueryClient(onMutationError: (error: Error) => void): QueryClient {
  const { dataChanges, reportError } = useServices();

  const [queryClient] = useState(
    () =>
      new QueryClient({
        // Services handle connectivity and retries. With no cache after unmount, no form opens on stale values.
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: 0 },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
        queryCache: new QueryCache({ onError: (error) => reportError(error) }),
        mutationCache: new MutationCache({
          onError: (error) => {
            reportError(error);
            onMutationError(error);
          },
        }),
      }),
  );

  useEffect(() => {
    const filters = { queryKey: [LOCAL_QUERY_KEY] };
    // Invalidation alone would keep the result of a first load that started before the write.
    return dataChanges.subscribe(() => {
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    });
  }, [dataChanges, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return queryClient;
}
