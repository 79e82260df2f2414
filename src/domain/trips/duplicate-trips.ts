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
 * Returns the recorded trips that `manualTrip` probably repeats: one trip, or consecutive legs such as
 * there and back. `dayTrips` are the trips of the same vehicle and date, in driving order.
 */
export function findDuplicateTrips(manualTrip: TripDistance, dayTrips: readonly Trip[]): Trip[] {
  const recordedTrips = dayTrips.filter((trip) => trip.source !== 'manual');
  for (let legCount = 1; legCount <= recordedTrips.length; legCount++) {
    for (let index = 0; index + legCount <= recordedTrips.length; index++) {
      const legs = recordedTrips.slice(index, index + legCount);
      if (isSimilarDistance(manualTrip.distanceKm, sumDecimals(legs.map((leg) => leg.distanceKm))))
        return legs;
    }
  }
  return recordedTrips.filter((trip) => hasOdometerOverlap(manualTrip, trip));
}
