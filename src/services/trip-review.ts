import type { Database, Statement } from '../database/database';
import { selectJourneyReviews } from '../database/trip-endpoints';
import {
  deleteProvisionalToll,
  restoreExpensePurpose,
  unlinkTripExpenses,
  updateTripExpenses,
} from '../database/trip-expenses';
import { selectTrip, updateTrip } from '../database/trips';
import type { Expense } from '../domain/expenses/expense';
import { createSerialQueue } from '../domain/serial-queue';
import { findJourneyReason } from '../domain/trips/journey';
import type { Purpose, Trip } from '../domain/trips/trip';
import type { ServiceContext } from './service-context';
import { buildPlannedTollStatements, listPlannedTollReceipts } from './trip-tolls';

type Review = Pick<Trip, 'reviewState' | 'purpose' | 'reason'>;

/** A reason that came with the journey belongs to its purpose, so it is replaced when the purpose changes. */
async function chooseReason(database: Database, trip: Trip, purpose: Purpose): Promise<string | null> {
  if (trip.reason !== null && trip.purpose === purpose) return trip.reason;
  const reviews = await selectJourneyReviews(database, trip);
  const isJourneyReason =
    trip.reviewState !== 'reviewed' ||
    reviews.some((review) => review.purpose === trip.purpose && review.reason === trip.reason);
  return trip.reason === null || isJourneyReason ? findJourneyReason(reviews, purpose) : trip.reason;
}

export function createTripReviewService(context: ServiceContext) {
  const { database, write } = context;
  const enqueueOperation = createSerialQueue();
  /** By trip ID, the receipts that its confirmation linked, as they were before. Undo restores their purpose. */
  const receiptsBeforeLinking = new Map<string, Expense[]>();

  async function buildTollStatements(trip: Trip, review: Review): Promise<Statement[]> {
    const wasConfirmed = trip.reviewState !== 'unconfirmed';
    const isConfirmed = review.reviewState !== 'unconfirmed';
    if (isConfirmed === wasConfirmed) return [];
    if (isConfirmed) {
      receiptsBeforeLinking.set(trip.id, await listPlannedTollReceipts(context, trip));
      return buildPlannedTollStatements(context, trip);
    }
    const receipts = receiptsBeforeLinking.get(trip.id) ?? [];
    return [
      deleteProvisionalToll(database, trip.id),
      unlinkTripExpenses(database, trip.id),
      ...receipts.map((receipt) => restoreExpensePurpose(database, receipt)),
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
