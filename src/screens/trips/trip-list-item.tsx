import { memo } from 'react';
import type { Purpose, Trip } from '../../domain/trips/trip';
import { PurposeSwipeable } from './purpose-swipeable';
import { ReviewButtons } from './review-buttons';
import { TripRow } from './trip-row';
import type { ReviewActions } from './use-review-actions';

interface Props {
  trip: Trip;
  isReviewList: boolean;
  actions: ReviewActions;
}

/** Compares trips by value, because every write reloads them all as new objects. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.isReviewList === next.isReviewList &&
    previous.actions === next.actions &&
    JSON.stringify(previous.trip) === JSON.stringify(next.trip)
  );
}

/** Memoized, so that a swipe renders only the row that it changes. */
export const TripListItem = memo(function TripListItem({ trip, isReviewList, actions }: Props) {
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
}, arePropsEqual);
