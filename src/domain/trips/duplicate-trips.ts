import { sumDecimals } from '../money';
import { isSimilarDistance } from './similar-distance';
import type { Trip, TripDistance } from './trip';

/** Typed readings are whole kilometres or miles, so consecutive trips can overlap by less than this. */
const MIN_ODOMETER_OVERLAP_KM = 2;

function hasOdometerOverlap(first: TripDistance, second: TripDistance): boolean {
  if (!first.startOdometerKm || !first.endOdometerKm || !second.startOdometerKm || !second.endOdometerKm)
    return false;
  return (
    first.endOdometerKm.minus(second.startOdometerKm).gte(MIN_ODOMETER_OVERLAP_KM) &&
    second.endOdometerKm.minus(first.startOdometerKm).gte(MIN_ODOMETER_OVERLAP_KM)
  );
}

/**
 * Returns the recorded trips that `manualTrip` probably repeats: one trip, there and back, or the whole day.
 * `dayTrips` are the trips of the same vehicle and date, in driving order.
 */
export function findDuplicateTrips(manualTrip: TripDistance, dayTrips: readonly Trip[]): Trip[] {
  const recordedTrips = dayTrips.filter((trip) => trip.source !== 'manual');
  const singleTrips = recordedTrips.map((trip) => [trip]);
  const consecutivePairs = recordedTrips.map((_, index) => recordedTrips.slice(index, index + 2));
  const similarTrips = [...singleTrips, ...consecutivePairs, recordedTrips].find((legs) =>
    isSimilarDistance(manualTrip.distanceKm, sumDecimals(legs.map((leg) => leg.distanceKm))),
  );
  return similarTrips ?? recordedTrips.filter((trip) => hasOdometerOverlap(manualTrip, trip));
}
