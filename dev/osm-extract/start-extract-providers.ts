import { createPhotonProvider } from '../../server/src/providers/geocoding/photon';
import { createValhallaProvider } from '../../server/src/providers/routing/valhalla';
import { startExtractGeocoder } from './start-extract-geocoder';
import { startValhalla } from './start-valhalla';

/** The production Valhalla and Photon clients, connected to loopback servers that use an OSM extract. */
export async function startExtractProviders(extractPath: string) {
  const geocoder = await startExtractGeocoder(extractPath).catch((cause) => {
    throw new Error(`OSM_EXTRACT must be a readable .osm.pbf file, received ${extractPath}`, { cause });
  });
  const valhalla = await startValhalla(extractPath);

  return {
    providers: {
      routing: createValhallaProvider(valhalla.url),
      geocoding: createPhotonProvider(geocoder.url),
    },
    close: () => Promise.all([valhalla.close(), geocoder.close()]),
  };
}
