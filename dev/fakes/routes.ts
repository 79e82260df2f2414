import { encode } from '@googlemaps/polyline-codec';
import type { Route, RoutesRequest, RoutesResponse } from '../../contract/routes';
import { calculateDistanceKm, getLongitudeScale, type Coordinates } from '../../src/domain/coordinates';

/**
 * Fastest first. `distanceFactor` and `lateralOffset` are multiples of the straight-line distance,
 * chosen so that the polyline is about as long as the stated distance.
 */
const ROUTE_PROFILES = [
  { distanceFactor: 1.3, speedKmh: 65, lateralOffset: 0.36, tollPrice: '4.50' },
  { distanceFactor: 1.1, speedKmh: 50, lateralOffset: -0.16, tollPrice: null },
  { distanceFactor: 1.4, speedKmh: 56, lateralOffset: -0.44, tollPrice: null },
];

const SEGMENT_COUNT = 48;

export const FIXED_ROUTES_ATTRIBUTION = 'Sample routes';

/** Three routes between the endpoints. The fastest has a toll of 4.50 in any requested currency. */
export function createFixedRoutesResponse(request: RoutesRequest): RoutesResponse {
  const { origin, destination, alternatives, avoidTolls, computeTolls } = request;
  const straightDistanceKm = calculateDistanceKm(origin, destination);

  const routes = ROUTE_PROFILES.map(({ distanceFactor, speedKmh, lateralOffset, tollPrice }): Route => {
    const distanceKm = straightDistanceKm * distanceFactor;
    return {
      distanceMeters: Math.round(distanceKm * 1000),
      durationSeconds: Math.round((distanceKm / speedKmh) * 3600),
      hasToll: tollPrice !== null,
      tollPrice: computeTolls ? tollPrice : null,
      polyline: encode(createCurvedPath(origin, destination, lateralOffset)),
    };
  }).filter((route) => !(avoidTolls && route.hasToll));

  return { routes: alternatives ? routes : routes.slice(0, 1), attribution: FIXED_ROUTES_ATTRIBUTION };
}

function createCurvedPath(
  origin: Coordinates,
  destination: Coordinates,
  lateralOffset: number,
): Coordinates[] {
  const latitudeDelta = destination.lat - origin.lat;
  const longitudeDelta = destination.lng - origin.lng;
  const longitudeScale = getLongitudeScale(origin.lat);

  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / SEGMENT_COUNT;
    const offset = lateralOffset * Math.sin(Math.PI * progress) + 0.02 * Math.sin(7 * Math.PI * progress);
    return {
      lat: origin.lat + latitudeDelta * progress + longitudeDelta * longitudeScale * offset,
      lng: origin.lng + longitudeDelta * progress - (latitudeDelta / longitudeScale) * offset,
    };
  });
}
