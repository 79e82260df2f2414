import { encode as encodeGooglePolyline } from '@googlemaps/polyline-codec';
import { encode as encodeFlexiblePolyline } from '@here/flexpolyline';
import type { RoutesRequest } from '../../../contract/routes';
import type { RouteCandidate, RoutePoint } from '../../src/providers/routing/routing-provider';

export const ROUTES_REQUEST: RoutesRequest = {
  origin: { lat: 42.5069, lng: 1.5212 },
  destination: { lat: 42.5447, lng: 1.7335 },
  alternatives: true,
  avoidTolls: false,
  computeTolls: true,
  currency: 'EUR',
};

/** Paths with different values of `roadIndex` share no point. */
export function createPath(roadIndex: number, pointCount = 20): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, index) => [
    (42_000 + roadIndex) / 1000,
    (1000 + index) / 1000,
  ]);
}

/** Candidates with different distances follow different roads. */
export function createCandidate(
  distanceKm: number,
  durationMinutes: number,
  overrides: Partial<RouteCandidate> = {},
): RouteCandidate {
  return {
    distanceMeters: Math.round(distanceKm * 1000),
    durationSeconds: Math.round(durationMinutes * 60),
    hasToll: false,
    tollPrice: null,
    hasFerry: false,
    path: createPath(distanceKm),
    ...overrides,
  };
}

export function createValhallaTrip(summary: object = {}, path = createPath(0)) {
  return {
    trip: {
      summary: { length: 27.482, time: 1757.084, has_toll: false, has_ferry: false, ...summary },
      legs: [{ shape: encodeGooglePolyline(path, 6) }],
    },
  };
}

export function createHereSection(overrides: object = {}, path = createPath(0)) {
  return {
    summary: { length: 10_000, duration: 600 },
    polyline: encodeFlexiblePolyline({ precision: 6, polyline: path }),
    transport: { mode: 'car' },
    spans: [{ offset: 0, carAttributes: ['open'] }],
    ...overrides,
  };
}

export function createPhotonResponse(...featureProperties: object[]) {
  const geometry = { type: 'Point', coordinates: [1.5212, 42.5069] };
  return { features: featureProperties.map((properties) => ({ type: 'Feature', geometry, properties })) };
}
