import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from './empty-state';
import { SPACING, useAppTheme } from './theme';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function LoadingState() {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.loading} />;
}

/** Renders the loading and error states of a query, and `children` once it has data. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t load this"
      message="Your data has not been changed."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: SPACING.xl } });
