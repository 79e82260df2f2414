import { MS_PER_MINUTE } from '../calendar-date';
import { calculateDistanceKm } from '../coordinates';
import { getDriftRadiusKm, type GpsFix } from './gps-fix';

/** Progress at walking speed after driving: a traffic queue if driving resumes, else the driver on foot. */
export interface SlowMovement {
  /** The greatest distance from the last driven position. */
  distanceKm: number;
  /** Epoch ms of the last progress. Null once the phone has turned back, which a queue does not. */
  progressAt: number | null;
}

export const NO_SLOW_MOVEMENT: SlowMovement = { distanceKm: 0, progressAt: null };

const MAX_SLOW_MOVEMENT_MS = 10 * MS_PER_MINUTE;

/** `origin` is the last driven position. */
export function updateSlowMovement(slowMovement: SlowMovement, origin: GpsFix, fix: GpsFix): SlowMovement {
  const distanceKm = calculateDistanceKm(origin, fix);
  if (Math.abs(distanceKm - slowMovement.distanceKm) <= getDriftRadiusKm(origin, fix)) return slowMovement;
  if (distanceKm < slowMovement.distanceKm) return { ...slowMovement, progressAt: null };
  return fix.recordedAt - origin.recordedAt <= MAX_SLOW_MOVEMENT_MS
    ? { distanceKm, progressAt: fix.recordedAt }
    : slowMovement;
}
