import type { ReactElement } from 'react';
import { PagedList } from '../../components/paged-list';
import type { Trip } from '../../domain/trips/trip';
import type { TripFilter } from '../../domain/trips/trip-filter';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { PurposeSwipeable } from './purpose-swipeable';
import { ReviewButtons } from './review-buttons';
import { TripRow } from './trip-row';
import { useReviewActions } from './use-review-actions';

export function TripList({ filter, emptyState }: { filter: TripFilter; emptyState: ReactElement }) {
  const { trips } = useServices();
  const today = useToday();
  const actions = useReviewActions();
  const query = useLocalPagedQuery<Trip>(['trips', filter], (lastTrip) => trips.listTrips(filter, lastTrip));
  const isReviewList = filter.kind === 'to-review' || filter.kind === 'incomplete';

  function renderTrip(trip: Trip) {
    const hasButtons =
      trip.reviewState === 'unconfirmed' || (isReviewList && trip.reviewState === 'unreviewed');
    return (
      <PurposeSwipeable tripId={trip.id} onSwipe={(purpose) => actions.classifyTrip({ trip, purpose })}>
        {(isSwiping) => (
          <>
            <TripRow
              isDisabled={isSwiping}
              trip={trip}
              today={today}
              onClassify={(purpose) => actions.classifyTrip({ trip, purpose })}
            />
            {hasButtons && <ReviewButtons trip={trip} actions={actions} isDisabled={isSwiping} />}
          </>
        )}
      </PurposeSwipeable>
    );
  }

  return <PagedList query={query} renderRow={renderTrip} emptyState={emptyState} />;
}
