import { MS_PER_DAY, MS_PER_MINUTE } from '../calendar-date';
import { calculateDistanceKm } from '../coordinates';
import { MONEY_DECIMAL_PLACES } from '../money';
import type { PlannedRoute } from '../routes/route';
import { MAX_LOCATION_NAME_LENGTH } from './saved-location';
import { isSimilarDistance } from './similar-distance';
import { getEndpointPosition, type UnpricedTrip } from './trip';

const MAX_START_OFFSET_MS = 30 * MS_PER_MINUTE;
const MAX_DESTINATION_OFFSET_KM = 0.5;
const MAX_PLAN_AGE_MS = MS_PER_DAY;

/** True also after a stop or a detour, which leave the destination right but the toll unknown. */
export function hasReachedDestination(trip: UnpricedTrip, route: PlannedRoute): boolean {
  const end = getEndpointPosition(trip, 'end');
  const isPlanCurrent =
    route.handedOffAt <= trip.endAt && trip.startAt - route.handedOffAt <= MAX_PLAN_AGE_MS;
  if (!end || !isPlanCurrent) return false;
  const destination = { lat: route.destinationLat, lng: route.destinationLng };
  return calculateDistanceKm(end, destination) <= MAX_DESTINATION_OFFSET_KM;
}

/** Gives a trip that has reached the destination of `route` its name, and its toll if the trip followed it. */
export function applyPlannedRoute(trip: UnpricedTrip, route: PlannedRoute): UnpricedTrip {
  const endLabel = trip.endLabel ?? route.destinationLabel.slice(0, MAX_LOCATION_NAME_LENGTH);
  const hasFollowedRoute =
    Math.abs(trip.startAt - route.handedOffAt) <= MAX_START_OFFSET_MS &&
    isSimilarDistance(trip.distanceKm, route.distanceKm);
  const tollPrice = route.tollPrice?.round(MONEY_DECIMAL_PLACES);
  if (!hasFollowedRoute || !tollPrice?.gt(0)) return { ...trip, endLabel };
  return { ...trip, endLabel, plannedTollPrice: tollPrice, plannedTollCurrency: route.currency };
}
