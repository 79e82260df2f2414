import { calculateDistanceKm, type Coordinates } from '../coordinates';
import { LOCATION_RADIUS_KM } from './saved-location';
import {
  getEndpointPosition,
  TRIP_ENDPOINTS,
  type Purpose,
  type Trip,
  type TripEndpoint,
  type UnpricedTrip,
} from './trip';

/** Trips from one location to another are repeats of one journey. The way back is another journey. */
interface Journey {
  start: Coordinates;
  end: Coordinates;
}

export type JourneyReview = Pick<Trip, 'purpose' | 'reason'>;

function getEndpoints(trip: UnpricedTrip): Journey | null {
  const start = getEndpointPosition(trip, 'start');
  const end = getEndpointPosition(trip, 'end');
  return start && end && { start, end };
}

function isRoundTrip(trip: UnpricedTrip): boolean {
  const endpoints = getEndpoints(trip);
  return endpoints !== null && calculateDistanceKm(endpoints.start, endpoints.end) <= LOCATION_RADIUS_KM;
}

/** Returns null without both positions, and for a round trip, whose endpoints do not say where it went. */
export function getJourney(trip: UnpricedTrip): Journey | null {
  return isRoundTrip(trip) ? null : getEndpoints(trip);
}

/** The endpoints whose label can name a location. The destination of a round trip is not where it ended. */
export function listNameableEndpoints(trip: UnpricedTrip): TripEndpoint[] {
  return isRoundTrip(trip)
    ? ['start']
    : TRIP_ENDPOINTS.filter((endpoint) => getEndpointPosition(trip, endpoint));
}

/** The latest reason that was given with `purpose`. `reviews` are newest first. */
export function findJourneyReason(reviews: readonly JourneyReview[], purpose: Purpose): string | null {
  return reviews.find((review) => review.purpose === purpose && review.reason !== null)?.reason ?? null;
}
