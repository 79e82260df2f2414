import { MS_PER_HOUR, MS_PER_SECOND } from '../calendar-date';
import { MIN_DRIVING_SPEED_KMH } from './gps-fix';
import type { Reading } from './reading';

/** The highest mean speed over a sliding window of 30 s. */
export interface PeakSpeed {
  speedKmh: number;
  /** Readings of the cumulative distance in km that span the window, oldest first. */
  distances: Reading[];
}

export const INITIAL_PEAK_SPEED: PeakSpeed = { speedKmh: 0, distances: [] };

const WINDOW_MS = 30 * MS_PER_SECOND;
const MIN_READING_INTERVAL_MS = 3 * MS_PER_SECOND;
const MIN_AIRCRAFT_SPEED_KMH = 280;

export function updatePeakSpeed(peak: PeakSpeed, distance: Reading): PeakSpeed {
  const getAgeMs = (reading: Reading) => distance.recordedAt - reading.recordedAt;
  if (peak.distances.some((reading) => getAgeMs(reading) < MIN_READING_INTERVAL_MS)) return peak;

  const distances = [...peak.distances.filter((reading) => getAgeMs(reading) < WINDOW_MS), distance];
  const windowStart = peak.distances.filter((reading) => getAgeMs(reading) >= WINDOW_MS).at(-1);
  if (!windowStart) return { ...peak, distances };

  const meanSpeedKmh = ((distance.value - windowStart.value) * MS_PER_HOUR) / getAgeMs(windowStart);
  return { speedKmh: Math.max(peak.speedKmh, meanSpeedKmh), distances };
}

export function isDrivingSpeed({ speedKmh }: PeakSpeed): boolean {
  return speedKmh >= MIN_DRIVING_SPEED_KMH && speedKmh < MIN_AIRCRAFT_SPEED_KMH;
}
