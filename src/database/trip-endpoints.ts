import { and, desc, eq, isNull, max, ne, or, type SQL } from 'drizzle-orm';
import type { Coordinates } from '../domain/coordinates';
import { getJourney, type JourneyReview } from '../domain/trips/journey';
import type { SavedLocation } from '../domain/trips/saved-location';
import { TRIP_ENDPOINTS, type TripEndpoint, type UnpricedTrip } from '../domain/trips/trip';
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

/** Each distinct purpose and reason among the other reviewed trips on the journey of `trip`, latest first. */
export async function selectJourneyReviews(database: Database, trip: UnpricedTrip): Promise<JourneyReview[]> {
  const journey = getJourney(trip);
  if (!journey) return [];
  return database
    .select({ purpose: trips.purpose, reason: trips.reason })
    .from(trips)
    .where(
      and(
        isEndpointNear('start', journey.start),
        isEndpointNear('end', journey.end),
        eq(trips.reviewState, 'reviewed'),
        ne(trips.id, trip.id),
      ),
    )
    .groupBy(trips.reason, trips.purpose)
    .orderBy(desc(max(trips.startAt)));
}
