import { getLongitudeScale, type Coordinates } from '../../../../src/domain/coordinates';

/** Rounded down, so that a radius in degrees errs on the large side. */
const MIN_KM_PER_DEGREE_OF_LATITUDE = 111;

export interface SearchCircle extends Coordinates {
  radiusKm: number;
}

export function calculateRadiiInDegrees({ lat, radiusKm }: SearchCircle) {
  const latitudeRadius = radiusKm / MIN_KM_PER_DEGREE_OF_LATITUDE;
  return { latitudeRadius, longitudeRadius: latitudeRadius / getLongitudeScale(lat) };
}
