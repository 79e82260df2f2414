import type { StationFeedStatus, StationsResponse } from '../../../../contract/stations';
import type { SearchCircle } from './search-circle';

export interface StationProvider {
  findStations(circle: SearchCircle): Promise<StationsResponse>;
  getFeedStatuses(): StationFeedStatus[];
  /** Stops the background refreshes. */
  close(): Promise<void>;
}
