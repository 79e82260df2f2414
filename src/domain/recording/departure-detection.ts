import { MS_PER_MINUTE } from '../calendar-date';
import { calculateDistanceKm, type Coordinates } from '../coordinates';
import {
  calculateSpeedKmh,
  getDriftRadiusKm,
  getErrorRadiusKm,
  MAX_WALKING_SPEED_KMH,
  PARKED_TIMEOUT_MS,
  type GpsFix,
} from './gps-fix';

/** Decides from low-power fixes when a drive may have begun, which only high-accuracy GPS can verify. */
export interface DepartureDetection {
  /** The centre of the geofence. */
  parkedPosition: Coordinates | null;
  /** The last fix that was clearly apart from the one before it. */
  reference: GpsFix | null;
  /** Epoch ms at which the verification of a possible departure times out. */
  verifyUntil: number | null;
}

export const INITIAL_DEPARTURE_DETECTION: DepartureDetection = {
  parkedPosition: null,
  reference: null,
  verifyUntil: null,
};

/** Longer than a red light. */
const VERIFICATION_MS = 2 * MS_PER_MINUTE;
/** A low-power fix is up to 30 s late, and a geofence event about 2 minutes. */
const MAX_WAKE_UP_KM = { byFix: 0.5, afterDeparture: 3 };

export function startVerification(departure: DepartureDetection, now: number): DepartureDetection {
  return { ...departure, verifyUntil: now + VERIFICATION_MS };
}

/** How far the vehicle can have driven before the first accurate fix. */
export function getMaxWakeUpKm(departure: DepartureDetection): number {
  return departure.verifyUntil === null ? MAX_WAKE_UP_KM.byFix : MAX_WAKE_UP_KM.afterDeparture;
}

/** After a long time with no displacement the speed is unknown, which counts as `fast`. */
export function classifyDisplacement(
  { reference }: DepartureDetection,
  fix: GpsFix,
): 'none' | 'slow' | 'fast' {
  if (!reference || fix.recordedAt <= reference.recordedAt) return 'none';
  if (calculateDistanceKm(reference, fix) <= getDriftRadiusKm(reference, fix)) return 'none';
  if (fix.recordedAt - reference.recordedAt >= PARKED_TIMEOUT_MS) return 'fast';
  return calculateSpeedKmh(reference, fix) > MAX_WALKING_SPEED_KMH ? 'fast' : 'slow';
}

export function updateDepartureDetection(departure: DepartureDetection, fix: GpsFix): DepartureDetection {
  const displacement = classifyDisplacement(departure, fix);
  const isMoreAccurate =
    !departure.reference || getErrorRadiusKm(fix) < getErrorRadiusKm(departure.reference);
  const nextDeparture = {
    ...departure,
    parkedPosition: departure.parkedPosition ?? { lat: fix.lat, lng: fix.lng },
    reference: displacement !== 'none' || isMoreAccurate ? fix : departure.reference,
  };
  const isFast = displacement === 'fast' || (fix.speedKmh ?? 0) > MAX_WALKING_SPEED_KMH;
  return isFast ? startVerification(nextDeparture, fix.recordedAt) : nextDeparture;
}
