import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfiguration } from '../../server/src/configuration';
import { stationConfigurationSchema } from '../../server/src/providers/stations/configuration';
import { createStationProvider } from '../../server/src/providers/stations/create-station-provider';
import type { StationProvider } from '../../server/src/providers/stations/station-provider';
import { fakeStationProvider } from '../fakes/stations';
import { startSavedFeedServer } from './saved-feed-server';

/**
 * Returns the production provider, loaded with the saved feeds in STATION_FEED_DIRECTORY and the stations of
 * OSM_EXTRACT. With neither variable, returns the fixed stations.
 */
export async function createDevStationProvider(
  environment: Partial<Record<string, string>>,
): Promise<StationProvider> {
  const { STATION_FEED_DIRECTORY: feedDirectory, OSM_EXTRACT: extractPath } = environment;
  if (!feedDirectory && !extractPath) return fakeStationProvider;

  const feedServer = feedDirectory ? await startSavedFeedServer(feedDirectory) : undefined;
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'station-feeds-'));
  const configuration = parseConfiguration(stationConfigurationSchema, {
    ...feedServer?.environment,
    STATION_OSM_EXTRACT: extractPath,
    STATION_CACHE_DIRECTORY: environment.STATION_CACHE_DIRECTORY || temporaryDirectory,
    STATION_REFRESH_MINUTES: environment.STATION_REFRESH_MINUTES,
  });
  const provider = await createStationProvider(configuration);
  await provider.startRefreshing(console.warn);

  return {
    ...provider,
    async close() {
      await provider.close();
      await feedServer?.close();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
