/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

const MEAN_EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Rounds to 0.01° (about 1 km), so that a position sent with a search does not identify an address. */
export function coarsenCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}
