import { MS_PER_HOUR, MS_PER_MINUTE } from '../calendar-date';
import { calculateDistanceKm, type Coordinates } from '../coordinates';

export interface GpsFix extends Coordinates {
  /** Epoch ms. */
  recordedAt: number;
  /** iOS reports a negative accuracy for an invalid position. */
  accuracyMeters: number | null;
  /** iOS reports a missing speed as negative and Android as 0, so only a positive value is a measurement. */
  speedKmh: number | null;
}

/** GPS movement up to this speed may be the driver on foot. */
export const MAX_WALKING_SPEED_KMH = 10;
/** No runner holds this speed for 30 s, and nearly every drive does. */
export const MIN_DRIVING_SPEED_KMH = 25;
/** A vehicle that has not moved for this long is parked. */
export const PARKED_TIMEOUT_MS = 5 * MS_PER_MINUTE;
/** A longer gap in fixes is not a tunnel. */
export const MAX_TUNNEL_MS = 30 * MS_PER_MINUTE;

const MAX_ACCURATE_ERROR_KM = 0.05;
const DEFAULT_ACCURACY_METERS = 10;
/** Real drift often exceeds the reported error radius. */
const DRIFT_MARGIN_KM = 0.05;

export function getErrorRadiusKm(fix: GpsFix): number {
  return (fix.accuracyMeters ?? DEFAULT_ACCURACY_METERS) / 1000;
}

/** Two fixes of a stationary phone can be this far apart. */
export function getDriftRadiusKm(first: GpsFix, second: GpsFix): number {
  return DRIFT_MARGIN_KM + getErrorRadiusKm(first) + getErrorRadiusKm(second);
}

/** A receiver with no position may report latitude 0 and longitude 0. */
export function isValidFix(fix: GpsFix): boolean {
  const isInRange = Math.abs(fix.lat) <= 90 && Math.abs(fix.lng) <= 180;
  return isInRange && (fix.lat !== 0 || fix.lng !== 0) && getErrorRadiusKm(fix) >= 0;
}

export function isAccurateFix(fix: GpsFix): boolean {
  return getErrorRadiusKm(fix) <= MAX_ACCURATE_ERROR_KM;
}

export function getMeasuredSpeedKmh({ speedKmh }: GpsFix): number | null {
  return speedKmh !== null && speedKmh > 0 ? speedKmh : null;
}

/** The mean speed along the straight line. `to` must be later than `from`. */
export function calculateSpeedKmh(from: GpsFix, to: GpsFix): number {
  return (calculateDistanceKm(from, to) * MS_PER_HOUR) / (to.recordedAt - from.recordedAt);
}
