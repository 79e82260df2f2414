import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/empty-state';
import { QueryView } from '../../components/query-view';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import type { TripWithLinks } from '../../services/trips';
import { TripForm } from './trip-form';
import { UnconfirmedTrip } from './unconfirmed-trip';

function renderTrip(tripWithLinks: TripWithLinks | null) {
  if (!tripWithLinks) return <EmptyState icon="car-outline" title="This trip was deleted" />;
  const { trip } = tripWithLinks;
  return trip.reviewState === 'unconfirmed' ? (
    <UnconfirmedTrip trip={trip} />
  ) : (
    <TripForm {...tripWithLinks} />
  );
}

export function TripDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trips } = useServices();
  const query = useLocalQuery(['trip', id], () => trips.getTripWithLinks(id));
  return <QueryView query={query}>{renderTrip}</QueryView>;
}
