import { MS_PER_SECOND } from '../calendar-date';
import { MAX_WALKING_SPEED_KMH, MIN_DRIVING_SPEED_KMH } from './gps-fix';
import type { GpsStep } from './gps-track';

/** The epoch ms since which GPS speed has met each threshold without interruption. */
export interface StartDetection {
  aboveWalkingSince: number | null;
  drivingSince: number | null;
}

export const INITIAL_START_DETECTION: StartDetection = { aboveWalkingSince: null, drivingSince: null };

const ABOVE_WALKING_START_MS = 60 * MS_PER_SECOND;
const DRIVING_START_MS = 10 * MS_PER_SECOND;

export function updateStartDetection(
  detection: StartDetection,
  { speedKmh, endAt }: GpsStep,
): StartDetection {
  return {
    aboveWalkingSince: speedKmh > MAX_WALKING_SPEED_KMH ? (detection.aboveWalkingSince ?? endAt) : null,
    drivingSince: speedKmh >= MIN_DRIVING_SPEED_KMH ? (detection.drivingSince ?? endAt) : null,
  };
}

export function isStartDetected({ aboveWalkingSince, drivingSince }: StartDetection, now: number): boolean {
  return (
    now - (aboveWalkingSince ?? now) >= ABOVE_WALKING_START_MS ||
    now - (drivingSince ?? now) >= DRIVING_START_MS
  );
}
