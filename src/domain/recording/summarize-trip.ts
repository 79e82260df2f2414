import { MS_PER_SECOND } from '../calendar-date';
import type { RecordedTrip } from '../trips/recorded-trip';
import { summarizeFuel } from './fuel-totals';
import type { LiveTrip } from './live-trip';
import { isDrivingSpeed } from './peak-speed';
import { getEndPosition } from './trip-distance';

export const MIN_TRIP_DISTANCE_KM = 0.3;

/** Less GPS distance than this is within the error of a fix. */
const MIN_MIXED_GPS_KM = 0.05;

function summarizeOdometers({ odometerOffsets, distance }: LiveTrip) {
  const unknown = { startOdometerKm: null, endOdometerKm: null };
  if (!odometerOffsets) return unknown;
  const startOdometerKm = Number(odometerOffsets.firstKm.toFixed(1));
  const endOdometerKm = Number((odometerOffsets.lastKm + distance.totalKm).toFixed(1));
  return startOdometerKm > 0 && endOdometerKm > startOdometerKm
    ? { startOdometerKm, endOdometerKm }
    : unknown;
}

/** Returns null for a trip that is too short to keep. */
export function summarizeTrip(trip: LiveTrip): RecordedTrip | null {
  const { vehicle, distance, fuel, engine } = trip;
  if (!distance.movement || distance.totalKm < MIN_TRIP_DISTANCE_KM) return null;

  const hasSamples = trip.sampledAt !== null;
  const isConfirmedByGps = isDrivingSpeed(trip.peakSpeed) && trip.adapterSearch !== 'searching';
  return {
    vehicleId: vehicle.id,
    ...distance.movement,
    source: hasSamples ? 'obd' : 'gps',
    isMixed: hasSamples && distance.gpsKm >= MIN_MIXED_GPS_KM,
    isConfirmed: hasSamples || trip.isStartedByUser || isConfirmedByGps,
    distanceKm: distance.totalKm,
    start: distance.start,
    end: getEndPosition(distance),
    ...summarizeOdometers(trip),
    ...summarizeFuel(fuel, distance.totalKm, vehicle.ratedLPer100),
    fuelSignalKm: fuel.signalKm,
    uncorrectedAirflowFuelL: fuel.uncorrectedAirflowL,
    airflowFuelL: fuel.airflowL,
    engineOnSeconds: Math.round(engine.runningMs / MS_PER_SECOND),
    greenBandSeconds: Math.round(engine.greenBandMs / MS_PER_SECOND),
  };
}
