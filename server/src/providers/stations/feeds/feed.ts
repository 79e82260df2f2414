import type { StationPrice } from '../../../../../contract/stations';
import type { Coordinates } from '../../../../../src/domain/coordinates';
import type { FeedReader } from './feed-reader';

/** A station as its source spells it. */
export interface StationRecord {
  /** Unique within the source. */
  id: string;
  name?: string | null;
  brand?: string | null;
  /** Street first. Empty parts are ignored. */
  addressParts: (string | null | undefined)[];
  location: Coordinates;
  /** If a grade has several prices, the first is used. */
  prices: StationPrice[];
}

/** A source whose stations are all loaded in advance. */
export interface StationFeed {
  /** Also the prefix of its station ids. */
  name: string;
  attribution: string;
  /** The territories of a national feed, as `getTerritoryCode` names them. Null for an extract. */
  territoryCodes: string[] | null;
  /** Leaves out closed stations. */
  readRecords(reader: FeedReader): Promise<StationRecord[]>;
}
