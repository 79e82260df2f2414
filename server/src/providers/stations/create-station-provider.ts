import { access, constants, mkdir } from 'node:fs/promises';
import type { StationConfiguration } from './configuration';
import { getConfiguredFeeds } from './feeds/configured-feeds';
import { findStations, type StationSources } from './find-stations';
import { fetchHereStations } from './here-fuel';
import { FeedStore } from './refresh/feed-store';
import { RefreshScheduler } from './refresh/refresh-scheduler';
import type { StationProvider } from './station-provider';

/** Resolves once the cached feeds are loaded. Nothing is downloaded before `startRefreshing`. */
export async function createStationProvider(
  configuration: StationConfiguration,
): Promise<StationProvider & Pick<RefreshScheduler, 'startRefreshing'>> {
  const stores = getConfiguredFeeds(configuration).map((feed) => new FeedStore(feed, configuration));
  if (stores.length > 0) await createCacheDirectory(configuration.STATION_CACHE_DIRECTORY);
  await Promise.all(stores.map((store) => store.loadSnapshot()));
  const scheduler = new RefreshScheduler(stores);

  const { HERE_FUEL_API_KEY: apiKey, HERE_FUEL_URL: baseUrl } = configuration;
  const sources: StationSources = {
    nationalFeeds: stores.filter(({ feed }) => feed.territoryCodes !== null),
    osmExtract: stores.find(({ feed }) => feed.territoryCodes === null),
    findHereStations: apiKey
      ? (circle, signal) => fetchHereStations(circle, { baseUrl, apiKey }, signal)
      : undefined,
  };

  return {
    findStations: (circle, context) => findStations(circle, sources, context),
    getFeedStatuses: () => stores.map((store) => store.getStatus()),
    startRefreshing: (logWarning) => scheduler.startRefreshing(logWarning),
    close: () => scheduler.stopRefreshing(),
  };
}

async function createCacheDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`STATION_CACHE_DIRECTORY must be a writable directory, received ${directory}`, { cause });
  }
}
