import { useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import type { SavedLocation } from '../../domain/trips/saved-location';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { LocationSheet } from './location-sheet';

export function LocationsScreen() {
  const { savedLocations } = useServices();
  const query = useLocalPagedQuery(['saved-locations'], savedLocations.listLocations);
  const [selectedLocation, setSelectedLocation] = useState<SavedLocation | null>(null);
  return (
    <Screen title="Saved locations" isScrollable={false}>
      <PagedList
        query={query}
        renderRow={(location) => (
          <ListRow
            icon="map-marker-outline"
            title={location.name}
            onPress={() => setSelectedLocation(location)}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-outline"
            title="No saved locations"
            message="Open a recorded trip and name where it started or ended. Every trip there gets that name, and the location stays on this phone."
          />
        }
      />
      {selectedLocation && (
        <LocationSheet location={selectedLocation} onDismiss={() => setSelectedLocation(null)} />
      )}
    </Screen>
  );
}
