import type { Coordinates } from './coordinates';

export interface MapContent {
  /** The camera fits these points, and moves again only when their bounds change. */
  focus: Coordinates[];
  /** Increment this to fit `focus` again after the user has moved the map. */
  focusRequestCount?: number;
  currentPosition?: Coordinates | null;
  /** Shows the system's moving position marker in place of `currentPosition`. The camera never follows it. */
  isPositionLive?: boolean;
  lines?: { path: Coordinates[]; isSelected: boolean }[];
  markers?: { id: string; location: Coordinates; label: string; isSelected: boolean }[];
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Keeps a single point from zooming the map in to one building. */
const BOUNDS_MARGIN_DEGREES = 0.005;

export function calculateBounds(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) return null;
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng - BOUNDS_MARGIN_DEGREES);
    bounds.south = Math.min(bounds.south, lat - BOUNDS_MARGIN_DEGREES);
    bounds.east = Math.max(bounds.east, lng + BOUNDS_MARGIN_DEGREES);
    bounds.north = Math.max(bounds.north, lat + BOUNDS_MARGIN_DEGREES);
  }
  return bounds;
}
