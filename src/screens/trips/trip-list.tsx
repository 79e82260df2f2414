import type { ReactElement } from 'react';
import { PagedList } from '../../components/paged-list';
import type { Purpose, Trip } from '../../domain/trips/trip';
import type { TripFilter } from '../../domain/trips/trip-filter';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { PurposeSwipeable } from './purpose-swipeable';
import { ReviewButtons } from './review-buttons';
import { TripRow } from './trip-row';
import { describeDay } from './trip-row-text';
import { useReviewActions } from './use-review-actions';

export function TripList({ filter, emptyState }: { filter: TripFilter; emptyState: ReactElement }) {
  const { trips } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const actions = useReviewActions();
  const query = useLocalPagedQuery<Trip>(['trips', filter], (lastTrip) => trips.listTrips(filter, lastTrip));
  const isReviewList = filter.kind === 'to-review' || filter.kind === 'incomplete';

  function renderTrip(trip: Trip) {
    const isInReview =
      trip.reviewState === 'unconfirmed' || (isReviewList && trip.reviewState === 'unreviewed');
    const classifyTrip = (purpose: Purpose) => actions.classifyTrip({ trip, purpose });
    return (
      <PurposeSwipeable tripId={trip.id} onSwipe={classifyTrip}>
        {(isSwiping) => (
          <>
            <TripRow trip={trip} isInReview={isInReview} isDisabled={isSwiping} onClassify={classifyTrip} />
            {isInReview && <ReviewButtons trip={trip} actions={actions} isDisabled={isSwiping} />}
          </>
        )}
      </PurposeSwipeable>
    );
  }

  return (
    <PagedList
      query={query}
      getGroupTitle={(trip) => describeDay(trip.date, today, formatter)}
      renderRow={renderTrip}
      emptyState={emptyState}
    />
  );
}
