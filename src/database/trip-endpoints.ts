import { and, desc, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { Coordinates } from '../domain/coordinates';
import type { Journey } from '../domain/trips/journey';
import type { SavedLocation } from '../domain/trips/saved-location';
import { TRIP_ENDPOINTS, type Purpose, type TripEndpoint } from '../domain/trips/trip';
import type { Database, Statement } from './database';
import { isNearPosition } from './proximity';
import { trips } from './schema/trips';

function isEndpointNear(endpoint: TripEndpoint, position: Coordinates): SQL {
  return isNearPosition({ lat: trips[`${endpoint}Lat`], lng: trips[`${endpoint}Lng`] }, position);
}

/** Gives the name of `location` to each trip endpoint there that has no label or has `previousLabel`. */
export function relabelTripEndpoints(
  database: Database,
  location: SavedLocation,
  previousLabel: string | null,
): Statement[] {
  return TRIP_ENDPOINTS.map((endpoint) => {
    const labelKey = `${endpoint}Label` as const;
    const hasPreviousLabel = previousLabel === null ? undefined : eq(trips[labelKey], previousLabel);
    return database
      .update(trips)
      .set({ [labelKey]: location.name })
      .where(and(isEndpointNear(endpoint, location), or(isNull(trips[labelKey]), hasPreviousLabel)));
  });
}

async function selectLatestReview(database: Database, journey: Journey, condition?: SQL) {
  const [review] = await database
    .select({ purpose: trips.purpose, reason: trips.reason })
    .from(trips)
    .where(
      and(
        isEndpointNear('start', journey.start),
        isEndpointNear('end', journey.end),
        eq(trips.reviewState, 'reviewed'),
        condition,
      ),
    )
    .orderBy(desc(trips.startAt))
    .limit(1);
  return review;
}

/** The purpose of the latest reviewed trip of `journey`. */
export async function selectJourneyPurpose(database: Database, journey: Journey): Promise<Purpose | null> {
  return (await selectLatestReview(database, journey))?.purpose ?? null;
}

/** The latest reason among the reviewed trips of `journey` that have `purpose`. */
export async function selectJourneyReason(
  database: Database,
  journey: Journey,
  purpose: Purpose,
): Promise<string | null> {
  const hasReason = and(eq(trips.purpose, purpose), isNotNull(trips.reason));
  return (await selectLatestReview(database, journey, hasReason))?.reason ?? null;
}
