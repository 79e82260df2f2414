import type { Database } from '../database/database';
import { selectJourneyReviews } from '../database/trip-endpoints';
import {
  deleteProvisionalTolls,
  selectTripExpenses,
  unlinkTripExpenses,
  updateTripExpenses,
} from '../database/trip-expenses';
import { selectTrip, updateTrip } from '../database/trips';
import { createSerialQueue } from '../domain/serial-queue';
import { findJourneyReason, getJourney } from '../domain/trips/journey';
import type { Purpose, Trip } from '../domain/trips/trip';
import type { ServiceContext } from './service-context';
import { buildPlannedTollStatements } from './trip-tolls';

type Review = Pick<Trip, 'reviewState' | 'purpose' | 'reason'>;

/** A reason that came with the journey belongs to its purpose, so it is replaced when the purpose changes. */
async function chooseReason(database: Database, trip: Trip, purpose: Purpose): Promise<string | null> {
  const isReasonValid = trip.reviewState === 'reviewed' || trip.purpose === purpose;
  if (trip.reason !== null && isReasonValid) return trip.reason;
  return findJourneyReason(await selectJourneyReviews(database, getJourney(trip)), purpose);
}

export function createTripReviewService(context: ServiceContext) {
  const { database, write } = context;
  const enqueueOperation = createSerialQueue();

  async function buildTollStatements(trip: Trip, review: Review) {
    const wasConfirmed = trip.reviewState !== 'unconfirmed';
    const isConfirmed = review.reviewState !== 'unconfirmed';
    if (isConfirmed === wasConfirmed) return [];
    if (isConfirmed) return buildPlannedTollStatements(context, trip);
    return [
      deleteProvisionalTolls(database, await selectTripExpenses(database, trip.id)),
      unlinkTripExpenses(database, trip.id),
    ];
  }

  /** Reviews run one at a time on the stored trip, so that a double tap cannot add its planned toll twice. */
  function saveReview(tripId: string, createReview: (trip: Trip) => Review | Promise<Review>): Promise<void> {
    return enqueueOperation(async () => {
      const trip = await selectTrip(database, tripId);
      if (!trip) return;
      const review = await createReview(trip);
      await write([
        updateTrip(database, tripId, review),
        ...(await buildTollStatements(trip, review)),
        updateTripExpenses(database, { ...trip, ...review }),
      ]);
    });
  }

  return {
    /** Also confirms an unconfirmed trip. */
    classifyTrip: (tripId: string, purpose: Purpose) =>
      saveReview(tripId, async (trip) => ({
        reviewState: 'reviewed',
        purpose,
        reason: await chooseReason(database, trip, purpose),
      })),

    /** The trip starts to count, and its purpose is still to review. */
    confirmTrip: (tripId: string) =>
      saveReview(tripId, ({ purpose, reason }) => ({ reviewState: 'unreviewed', purpose, reason })),

    /** Undoes `classifyTrip` or `confirmTrip`, given the trip as it was before. */
    restoreReview: ({ id, reviewState, purpose, reason }: Trip) =>
      saveReview(id, () => ({ reviewState, purpose, reason })),
  };
}
