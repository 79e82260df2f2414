import type { Station } from '../../../../../contract/stations';
import { MS_PER_DAY } from '../../../../../src/domain/calendar-date';
import { buildStations } from '../build-stations';
import type { StationFeed, StationRecord } from '../feeds/feed';
import type { FeedReader } from '../feeds/feed-reader';
import { getTerritoryCode, getTerritoryCodesInCircle } from '../territories';
import type { FeedSnapshot } from './snapshot-file';

/** The bundled borders are approximate. */
const BORDER_TOLERANCE_KM = 15;

/** A download with a smaller share of the previous stations or prices is taken as truncated. */
const MIN_RETAINED_SHARE = 0.9;
/** After this long, a smaller download is taken as a real change. */
const MAX_COMPARISON_AGE_MS = 3 * MS_PER_DAY;

/** Throws if the download fails, is empty, or is truncated compared with `previous`. */
export async function downloadSnapshot(
  feed: StationFeed,
  reader: FeedReader,
  previous: FeedSnapshot | null,
): Promise<FeedSnapshot> {
  const records = await feed.readRecords(reader);
  const locatedRecords = records.filter((record) => isInFeedTerritory(record, feed));
  const stations = buildStations(feed.name, restoreLabels(locatedRecords, feed, previous?.stations ?? []));
  const downloadedAt = Date.now();

  if (stations.length === 0)
    throw new Error(`download has no valid station in ${records.length + reader.skippedRowCount} rows`);
  if (feed.territoryCodes && countPrices(stations) === 0) throw new Error('download has no valid price');
  if (previous && downloadedAt - previous.downloadedAt < MAX_COMPARISON_AGE_MS) {
    assertRetained('stations', stations.length, previous.stations.length);
    assertRetained('prices', countPrices(stations), countPrices(previous.stations));
  }

  const skippedRowCount = reader.skippedRowCount + records.length - locatedRecords.length;
  return { downloadedAt, skippedRowCount, stations };
}

/** Rejects 0,0, swapped coordinates and misplaced decimal points. */
function isInFeedTerritory({ location }: StationRecord, { territoryCodes }: StationFeed): boolean {
  if (!territoryCodes || territoryCodes.includes(getTerritoryCode(location) ?? '')) return true;
  const nearbyCodes = getTerritoryCodesInCircle({ ...location, radiusKm: BORDER_TOLERANCE_KM });
  return nearbyCodes.some((code) => territoryCodes.includes(code));
}

/** A record with no `name` and `brand` properties keeps the previous ones, as when France's brand table is down. */
function restoreLabels(
  records: StationRecord[],
  feed: StationFeed,
  previousStations: Station[],
): StationRecord[] {
  const labelsById = new Map(previousStations.map(({ id, name, brand }) => [id, { name, brand }]));
  return records.map((record) => ({ ...labelsById.get(`${feed.name}:${record.id}`), ...record }));
}

function countPrices(stations: Station[]): number {
  return stations.reduce((count, { prices }) => count + prices.length, 0);
}

function assertRetained(itemName: string, count: number, previousCount: number): void {
  if (count < previousCount * MIN_RETAINED_SHARE) {
    throw new Error(
      `download is truncated: it has ${count} ${itemName}, and the previous one had ${previousCount}`,
    );
  }
}
