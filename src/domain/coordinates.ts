/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

const MEAN_EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE_OF_LATITUDE = MEAN_EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The length of a degree of longitude at `lat`, as a fraction of a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeWeight = getLongitudeScale(from.lat) * getLongitudeScale(to.lat);
  const haversine = Math.min(1, latitudeTerm + longitudeWeight * longitudeTerm);
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Rounds to 0.01° (about 1 km), so that a position sent with a search does not identify an address. */
export function coarsenCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** Returns `lat,lng` for a URL in fixed notation, because `String` writes a value near 0° with an exponent. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
