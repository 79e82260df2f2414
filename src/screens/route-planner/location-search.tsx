import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { QueryView } from '../../components/query-view';
import { SearchModal } from '../../components/search-modal';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import type { Coordinates } from '../../domain/coordinates';
import type { NamedLocation } from '../../domain/routes/route';
import { useServices } from '../../hooks/use-services';
import { SavedLocationList } from './saved-location-list';
import { OFFLINE_MESSAGE } from './use-is-offline';

const TYPING_DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

const FAILURE_TITLES = {
  offline: OFFLINE_MESSAGE,
  unavailable: 'Search unavailable, try later',
};

interface ResultsProps {
  /** Results near this position come first. */
  bias: Coordinates | null;
  onSelect: (location: NamedLocation) => void;
}

function ResultRow({ label, onPress }: { label: string; onPress: () => void }) {
  const [name = '', ...address] = label.split(', ');
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={name}
        description={address.join(', ')}
        trailing={null}
        onPress={onPress}
      />
      <Divider />
    </>
  );
}

function SearchResults({ query, bias, onSelect }: ResultsProps & { query: string }) {
  const { routes } = useServices();
  const search = useQuery({
    queryKey: ['location-search', query, bias],
    queryFn: () => routes.searchLocations(query, bias),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryView query={search}>
      {(result) => {
        if (result.kind !== 'answered') {
          const retry = { label: 'Try again', onPress: () => void search.refetch() };
          return <EmptyState icon="cloud-off-outline" title={FAILURE_TITLES[result.kind]} action={retry} />;
        }
        if (result.reply.results.length === 0) {
          return (
            <EmptyState
              icon="magnify"
              title="No places found"
              message="Check the spelling, or add the town."
            />
          );
        }
        return (
          <>
            {result.reply.results.map((location) => (
              <ResultRow key={location.label} label={location.label} onPress={() => onSelect(location)} />
            ))}
            <Text variant="caption" tone="muted" style={styles.attribution}>
              {result.reply.attribution}
            </Text>
          </>
        );
      }}
    </QueryView>
  );
}

interface Props extends ResultsProps {
  title: string;
  onSelectCurrentPosition?: () => void;
  onDismiss: () => void;
}

export function LocationSearch({ title, bias, onSelect, onSelectCurrentPosition, onDismiss }: Props) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <SearchModal
      title={title}
      query={text}
      placeholder="Address or place"
      shouldFocusSearch
      onQueryChange={setText}
      onDismiss={onDismiss}
    >
      {onSelectCurrentPosition && (
        <>
          <ListRow
            icon="crosshairs-gps"
            title="Current location"
            trailing={null}
            onPress={onSelectCurrentPosition}
          />
          <Divider />
        </>
      )}
      {query.length < MIN_QUERY_LENGTH ? (
        <SavedLocationList onSelect={onSelect} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
          <SearchResults query={query} bias={bias} onSelect={onSelect} />
        </ScrollView>
      )}
    </SearchModal>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1 },
  attribution: { padding: SPACING.md },
});
