import type { Route } from '../../../contract/routes';

const MIN_SPEED_KMH = 10;
const MAX_SPEED_KMH = 130;

/**
 * Distance times the EMEP/EEA guidebook's consumption of a medium petrol car at the route's average
 * speed. The result is only for comparing routes with each other.
 */
export function estimateRelativeFuel({
  distanceMeters,
  durationSeconds,
}: Pick<Route, 'distanceMeters' | 'durationSeconds'>): number {
  const distanceKm = distanceMeters / 1000;
  const averageSpeedKmh = (distanceKm / Math.max(durationSeconds, 1)) * 3600;
  const speedKmh = Math.min(MAX_SPEED_KMH, Math.max(MIN_SPEED_KMH, averageSpeedKmh));
  const numerator = 0.000131723 * speedKmh ** 2 + 0.005485959 * speedKmh + 2.619195;
  const denominator = -0.0000850415 * speedKmh ** 2 + 0.02358438 * speedKmh + 0.3442976;
  return (distanceKm * numerator) / denominator;
}
