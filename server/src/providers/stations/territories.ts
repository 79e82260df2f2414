import { iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from '../../../../src/domain/coordinates';
import { calculateRadiiInDegrees, type SearchCircle } from './search-circle';

const PERIMETER_POINT_COUNT = 12;

/**
 * Returns an ISO 3166-1 code, or null on the open sea. Outlying territories have their own codes:
 * `GI` is Gibraltar, `GP` Guadeloupe, and `EA` Ceuta and Melilla.
 */
export function getTerritoryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}

/** The territories at the centre of `circle` and at points along its perimeter. */
export function getTerritoryCodesInCircle(circle: SearchCircle): string[] {
  const { latitudeRadius, longitudeRadius } = calculateRadiiInDegrees(circle);
  const perimeter = Array.from({ length: PERIMETER_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / PERIMETER_POINT_COUNT;
    return {
      lat: circle.lat + latitudeRadius * Math.sin(angle),
      lng: circle.lng + longitudeRadius * Math.cos(angle),
    };
  });
  return [circle, ...perimeter].map(getTerritoryCode).filter((code) => code !== null);
}
