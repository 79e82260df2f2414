import { calculateDistanceKm, type Coordinates } from '../coordinates';

/** One straight piece of a path, between two of its points. */
interface Segment {
  start: Coordinates;
  end: Coordinates;
  /** The distance along the path to `start` and to `end`. */
  startKm: number;
  endKm: number;
}

/** Consecutive segments that another route does not use. */
interface Detour {
  startKm: number;
  endKm: number;
}

function splitIntoSegments(path: readonly Coordinates[]): Segment[] {
  const segments: Segment[] = [];
  path.forEach((start, index) => {
    const end = path[index + 1];
    const startKm = segments.at(-1)?.endKm ?? 0;
    if (end) segments.push({ start, end, startKm, endKm: startKm + calculateDistanceKm(start, end) });
  });
  return segments;
}

function toPointKey({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

function getLengthKm(detour: Detour): number {
  return detour.endKm - detour.startKm;
}

/** Routes from one provider have identical points wherever they share a road. */
function findLongestDetour(
  segments: readonly Segment[],
  otherPath: readonly Coordinates[],
): Detour | undefined {
  const otherPoints = new Set(otherPath.map(toPointKey));
  const detours: Detour[] = [];
  for (const { start, end, startKm, endKm } of segments) {
    if (otherPoints.has(toPointKey(start)) && otherPoints.has(toPointKey(end))) continue;
    const lastDetour = detours.at(-1);
    if (lastDetour?.endKm === startKm) lastDetour.endKm = endKm;
    else detours.push({ startKm, endKm });
  }
  return detours.sort((first, second) => getLengthKm(second) - getLengthKm(first))[0];
}

/**
 * Points that steer a navigation app onto `path` and off each of `otherPaths`, in driving order. A waypoint
 * is the middle of a segment, because the points of a path are often junctions, where two roads would match.
 */
export function selectWaypoints(
  path: readonly Coordinates[],
  otherPaths: readonly Coordinates[][],
): Coordinates[] {
  const segments = splitIntoSegments(path);
  const detours = otherPaths
    .flatMap((otherPath) => findLongestDetour(segments, otherPath) ?? [])
    .sort((first, second) => getLengthKm(first) - getLengthKm(second));

  // Each waypoint is a stop in the navigation app, so overlapping detours share one.
  const waypointsKm: number[] = [];
  for (const { startKm, endKm } of detours) {
    if (!waypointsKm.some((km) => km > startKm && km < endKm)) waypointsKm.push((startKm + endKm) / 2);
  }

  return segments
    .filter(({ startKm, endKm }) => waypointsKm.some((km) => km >= startKm && km < endKm))
    .map(({ start, end }) => ({ lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 }));
}
