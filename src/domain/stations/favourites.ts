import type { Station } from './station';

export interface Favourites {
  stationIds: string[];
  brands: string[];
}

export const STATION_FILTERS = ['all', 'favourite-stations', 'favourite-brands'] as const;
export type StationFilter = (typeof STATION_FILTERS)[number];

export function matchesFilter(station: Station, filter: StationFilter, favourites: Favourites): boolean {
  if (filter === 'favourite-stations') return favourites.stationIds.includes(station.id);
  if (filter === 'favourite-brands')
    return station.brand !== null && favourites.brands.includes(station.brand);
  return true;
}

/** The brands of `stations` and the favourite brands, with the most common first. */
export function countStationsByBrand(stations: readonly Station[], favouriteBrands: readonly string[]) {
  const counts = new Map(favouriteBrands.map((brand) => [brand, 0]));
  for (const { brand } of stations) {
    if (brand !== null) counts.set(brand, (counts.get(brand) ?? 0) + 1);
  }
  return [...counts]
    .map(([brand, stationCount]) => ({ brand, stationCount }))
    .sort((left, right) => right.stationCount - left.stationCount || (left.brand < right.brand ? -1 : 1));
}
