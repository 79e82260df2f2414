import type { StationFeedStatus, StationsResponse } from '../../../../contract/stations';
import type { SearchCircle } from './search-circle';

export interface StationSearchContext {
  /** For all provider calls of one search together. */
  timeoutMs: number;
  logWarning: (message: string) => void;
}

export interface StationProvider {
  findStations(circle: SearchCircle, context: StationSearchContext): Promise<StationsResponse>;
  getFeedStatuses(): StationFeedStatus[];
  /** Stops the background refreshes. */
  close(): Promise<void>;
}
