import type Big from 'big.js';
import { calculateDistanceKm, coarsenCoordinates, type Coordinates } from '../coordinates';
import type { FuelGrade } from '../fuel/grades';

export const SEARCH_RADIUS_KM = 10;

/** Rounding to 0.01° moves a position by at most 0.79 km, at the equator. */
const MAX_ROUNDING_ERROR_KM = 0.8;

export interface StationPrice {
  grade: FuelGrade;
  pricePerLitre: Big;
  currency: string;
  /** Epoch ms. */
  updatedAt: number;
}

export interface Station {
  id: string;
  name: string;
  brand: string | null;
  address: string | null;
  location: Coordinates;
  prices: StationPrice[];
}

export interface NearbyStation extends Station {
  /** In a straight line. */
  distanceKm: number;
}

export interface SearchArea extends Coordinates {
  radiusKm: number;
}

/** Returns an area that contains the search circle and does not reveal `position`. */
export function createSearchArea(position: Coordinates): SearchArea {
  return { ...coarsenCoordinates(position), radiusKm: SEARCH_RADIUS_KM + MAX_ROUNDING_ERROR_KM };
}

/** The stations within the search radius of the exact position, nearest first. */
export function selectNearbyStations(stations: readonly Station[], position: Coordinates): NearbyStation[] {
  return stations
    .map((station) => ({ ...station, distanceKm: calculateDistanceKm(position, station.location) }))
    .filter(({ distanceKm }) => distanceKm <= SEARCH_RADIUS_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
}
