import type { ReactElement } from 'react';
import { PagedList } from '../../components/paged-list';
import type { Trip } from '../../domain/trips/trip';
import type { TripFilter } from '../../domain/trips/trip-filter';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { TripListItem } from './trip-list-item';
import { describeDay } from './trip-row-text';
import { useReviewActions } from './use-review-actions';

export function TripList({ filter, emptyState }: { filter: TripFilter; emptyState: ReactElement }) {
  const { trips } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const actions = useReviewActions();
  const query = useLocalPagedQuery<Trip>(['trips', filter], (lastTrip) => trips.listTrips(filter, lastTrip));
  const isReviewList = filter.kind === 'to-review' || filter.kind === 'incomplete';

  return (
    <PagedList
      query={query}
      getGroupTitle={(trip) => describeDay(trip.date, today, formatter)}
      renderRow={(trip) => <TripListItem trip={trip} isReviewList={isReviewList} actions={actions} />}
      emptyState={emptyState}
    />
  );
}
