import { EmptyState } from '../../components/empty-state';
import { ListRow } from '../../components/list-row';
import { PagedList } from '../../components/paged-list';
import type { NamedLocation } from '../../domain/routes/route';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';

export function SavedLocationList({ onSelect }: { onSelect: (location: NamedLocation) => void }) {
  const { savedLocations } = useServices();
  const query = useLocalPagedQuery(['saved-locations'], savedLocations.listLocations);
  return (
    <PagedList
      query={query}
      renderRow={({ name, lat, lng }) => (
        <ListRow
          icon="bookmark-outline"
          title={name}
          trailing={null}
          onPress={() => onSelect({ label: name, location: { lat, lng } })}
        />
      )}
      emptyState={
        <EmptyState
          icon="map-search-outline"
          title="Search for a place"
          message="Places that you name on your trips, such as Home, will be listed here."
        />
      }
    />
  );
}
