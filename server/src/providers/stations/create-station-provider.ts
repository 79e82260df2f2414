import { setTimeout as sleep } from 'node:timers/promises';
import type { StationConfiguration } from './configuration';
import { getConfiguredFeeds } from './feeds/configured-feeds';
import { findStations, type StationSources } from './find-stations';
import { fetchHereStations } from './here-fuel';
import { FeedStore } from './refresh/feed-store';
import type { StationProvider } from './station-provider';

/** Inside the app's timeout of 8 s. */
const HERE_TIMEOUT_MS = 6000;

/**
 * Resolves once the cached feeds are loaded, and refreshes them in the background from then on.
 * `initialRefresh` resolves when each missing or expired feed has had one attempt.
 */
export async function createStationProvider(
  configuration: StationConfiguration,
  logWarning: (message: string) => void,
): Promise<StationProvider & { initialRefresh: Promise<void> }> {
  const stores = getConfiguredFeeds(configuration).map((feed) => new FeedStore(feed, configuration));
  await Promise.all(stores.map((store) => store.loadSnapshot()));

  const { HERE_FUEL_API_KEY: apiKey, HERE_FUEL_URL: baseUrl } = configuration;
  const sources: StationSources = {
    nationalFeeds: stores.filter(({ feed }) => feed.territoryCodes !== null),
    osmExtract: stores.find(({ feed }) => feed.territoryCodes === null),
    findHereStations: apiKey
      ? (circle) => fetchHereStations(circle, { baseUrl, apiKey, timeoutMs: HERE_TIMEOUT_MS })
      : undefined,
    logWarning,
  };

  const abortController = new AbortController();
  const { signal } = abortController;

  /** One feed at a time, which bounds memory and leaves CPU for requests. */
  async function refreshDueFeeds(): Promise<void> {
    for (const store of stores) {
      if (signal.aborted || store.nextRefreshAt > Date.now()) continue;
      await store.refreshSnapshot(signal);
      const { name, lastError } = store.getStatus();
      if (lastError && !signal.aborted) logWarning(`Station feed ${name}: ${lastError}`);
    }
  }

  async function refreshUntilClosed(): Promise<void> {
    while (stores.length > 0 && !signal.aborted) {
      const delayMs = Math.min(...stores.map((store) => store.nextRefreshAt)) - Date.now();
      await sleep(Math.max(0, delayMs), undefined, { signal }).catch(() => undefined);
      await refreshDueFeeds();
    }
  }

  const initialRefresh = refreshDueFeeds();
  const refreshLoop = initialRefresh.then(refreshUntilClosed);

  return {
    initialRefresh,
    findStations: (circle) => findStations(circle, sources),
    getFeedStatuses: () => stores.map((store) => store.getStatus()),
    async close() {
      abortController.abort();
      await refreshLoop;
    },
  };
}
