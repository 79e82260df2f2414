import { existsSync } from 'node:fs';
import { createPhotonProvider } from '../../server/src/providers/geocoding/photon';
import { createValhallaProvider } from '../../server/src/providers/routing/valhalla';
import { startExtractGeocoder } from './start-extract-geocoder';
import { startValhalla } from './start-valhalla';

/** The production Valhalla and Photon clients, connected to loopback servers that use an OSM extract. */
export async function startExtractProviders(extractPath: string) {
  if (!existsSync(extractPath)) {
    throw new Error(`OSM_EXTRACT must be an existing .osm.pbf file, received ${extractPath}`);
  }
  const [valhalla, geocoder] = await Promise.all([
    startValhalla(extractPath),
    startExtractGeocoder(extractPath),
  ]);

  return {
    providers: {
      routing: createValhallaProvider(valhalla.url),
      geocoding: createPhotonProvider(geocoder.url),
    },
    close: () => Promise.all([valhalla.close(), geocoder.close()]),
  };
}
