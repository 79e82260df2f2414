import type { GeocodeResponse } from '../../../../contract/geocode';
import type { Coordinates } from '../../../../src/domain/coordinates';

export const MAX_GEOCODE_RESULT_COUNT = 8;

interface LocationSearch {
  query: string;
  /** Results near this position rank higher. */
  bias?: Coordinates;
}

export interface GeocodingProvider {
  searchLocations(search: LocationSearch, signal: AbortSignal): Promise<GeocodeResponse>;
}
