import type { SearchArea, Station } from '../domain/stations/station';

export interface StationService {
  /** Rejects when the backend fails or does not answer. `hasCoverage` is false where it has no source. */
  findStations(area: SearchArea): Promise<{ stations: Station[]; hasCoverage: boolean; attribution: string }>;
}
