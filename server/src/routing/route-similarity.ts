import type { RouteCandidate, RoutePoint } from '../providers/routing/routing-provider';

const MAX_DIFFERENCE_FRACTION = 0.1;
/** A set of every point of a 500 km route would take milliseconds to build for each comparison. */
const MAX_SAMPLE_COUNT = 200;

/** Whether two routes have the same toll, nearly the same distance and nearly the same points. */
export function areRoutesSimilar(route: RouteCandidate, other: RouteCandidate): boolean {
  if (route.hasToll !== other.hasToll || route.tollPrice !== other.tollPrice) return false;

  const distanceDifference = Math.abs(route.distanceMeters - other.distanceMeters);
  if (distanceDifference === 0 && route.durationSeconds === other.durationSeconds) return true;
  if (distanceDifference > MAX_DIFFERENCE_FRACTION * route.distanceMeters) return false;
  return calculateUnsharedFraction(route.path, other.path) <= MAX_DIFFERENCE_FRACTION;
}

/** A provider returns the same points for the same road, so points are compared exactly. */
function calculateUnsharedFraction(path: RoutePoint[], otherPath: RoutePoint[]): number {
  const sampleInterval = Math.ceil(path.length / MAX_SAMPLE_COUNT);
  const unsharedHashes = new Set(path.filter((_point, index) => index % sampleInterval === 0).map(hashPoint));
  const sampleCount = unsharedHashes.size;
  for (const point of otherPath) unsharedHashes.delete(hashPoint(point));
  return unsharedHashes.size / sampleCount;
}

/** Combines the microdegrees. Two points collide only if they are an exact multiple of 10° apart. */
function hashPoint([lat, lng]: RoutePoint): number {
  return Math.round(lat * 1e6) * 1e7 + Math.round(lng * 1e6);
}
