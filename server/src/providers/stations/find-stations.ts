import type { Station, StationsResponse } from '../../../../contract/stations';
import { calculateDistanceKm } from '../../../../src/domain/coordinates';
import { HERE_ATTRIBUTION } from '../attributions';
import { UpstreamError } from '../upstream-error';
import type { StationFeed } from './feeds/feed';
import type { SearchCircle } from './search-circle';
import type { SpatialIndex } from './spatial-index';
import type { StationSearchContext } from './station-provider';
import { getTerritoryCode, getTerritoryCodesInCircle } from './territories';

/** The distance by which two sources may disagree on the position of one station. */
const POSITION_TOLERANCE_KM = 0.1;

interface IndexedFeed {
  feed: Omit<StationFeed, 'readRecords'>;
  index: SpatialIndex<Station> | null;
}

export interface StationSources {
  nationalFeeds: IndexedFeed[];
  osmExtract: IndexedFeed | undefined;
  findHereStations: ((circle: SearchCircle, signal: AbortSignal) => Promise<Station[]>) | undefined;
}

interface SourceResult {
  stations: Station[];
  attribution: string;
}

/** Each territory has one source: its national feed, or else HERE, or else the OpenStreetMap extract. */
export async function findStations(
  circle: SearchCircle,
  sources: StationSources,
  { timeoutMs, logWarning }: StationSearchContext,
): Promise<StationsResponse> {
  const loadedFeeds = sources.nationalFeeds.filter(({ index }) => index !== null);
  const hasLoadedFeed = (territoryCode: string | null) => findFeed(loadedFeeds, territoryCode) !== undefined;
  const centerCode = getTerritoryCode(circle);

  const nationalResults = loadedFeeds.map((feed) => searchFeed(feed, circle));
  const nationalResponse = createResponse(nationalResults, hasLoadedFeed(centerCode));
  const needsFallback =
    (sources.findHereStations ?? sources.osmExtract) !== undefined &&
    !getTerritoryCodesInCircle(circle).every(hasLoadedFeed);
  if (nationalResponse.hasCoverage && !needsFallback) return nationalResponse;

  const fallback = await searchFallback(circle, sources, AbortSignal.timeout(timeoutMs));
  const fallbackStations = fallback.stations.filter(
    (station) =>
      !hasLoadedFeed(getTerritoryCode(station.location)) &&
      !isNearAnyStation(station, nationalResponse.stations),
  );
  const hasCoverage = nationalResponse.hasCoverage || fallbackStations.length > 0;

  // An outage must not read as a region with no coverage.
  const expectedFeed = findFeed(sources.nationalFeeds, centerCode) ?? sources.osmExtract;
  if (!hasCoverage && fallback.error) throw fallback.error;
  if (!hasCoverage && expectedFeed?.index === null) {
    throw new UpstreamError(`Station feed ${expectedFeed.feed.name}`, 'is not loaded');
  }
  if (fallback.error) logWarning(fallback.error.message);

  return createResponse([...nationalResults, { ...fallback, stations: fallbackStations }], hasCoverage);
}

async function searchFallback(
  circle: SearchCircle,
  { findHereStations, osmExtract }: StationSources,
  signal: AbortSignal,
): Promise<SourceResult & { error?: UpstreamError }> {
  try {
    const stations = (await findHereStations?.(circle, signal)) ?? [];
    return stations.length > 0 ? { stations, attribution: HERE_ATTRIBUTION } : searchFeed(osmExtract, circle);
  } catch (error) {
    if (!(error instanceof UpstreamError)) throw error;
    return { ...searchFeed(osmExtract, circle), error };
  }
}

function findFeed(feeds: IndexedFeed[], territoryCode: string | null): IndexedFeed | undefined {
  return feeds.find(({ feed }) => feed.territoryCodes?.some((code) => code === territoryCode));
}

function searchFeed(source: IndexedFeed | undefined, circle: SearchCircle): SourceResult {
  return {
    stations: source?.index?.findItemsInCircle(circle) ?? [],
    attribution: source?.feed.attribution ?? '',
  };
}

function isNearAnyStation({ location }: Station, stations: Station[]): boolean {
  return stations.some((station) => calculateDistanceKm(station.location, location) < POSITION_TOLERANCE_KM);
}

function createResponse(results: SourceResult[], hasCoverage: boolean): StationsResponse {
  const usedResults = results.filter(({ stations }) => stations.length > 0);
  // An empty response credits every source that was searched.
  const creditedResults = usedResults.length > 0 ? usedResults : results;
  return {
    stations: usedResults.flatMap(({ stations }) => stations),
    hasCoverage,
    attribution: creditedResults
      .map(({ attribution }) => attribution)
      .filter(Boolean)
      .join(' · '),
  };
}
