import type { StationFeedStatus, StationsResponse } from '../../../../contract/stations';
import type { Coordinates } from '../../../../src/domain/coordinates';

export interface SearchCircle extends Coordinates {
  radiusKm: number;
}

export interface StationProvider {
  findStations(circle: SearchCircle): Promise<StationsResponse>;
  getFeedStatuses(): StationFeedStatus[];
  /** Stops the background refreshes. */
  close(): Promise<void>;
}
