import type { TestContext } from 'node:test';
import { startExtractProviders } from '../../dev/osm-extract/start-extract-providers';
import { buildTestServer } from '../../server/test/support/build-test-server';
import { resolveRealDataPath } from './real-data-path';

/** Builds the backend with a real Valhalla on `osm/<region>.osm.pbf`, until the test ends. */
export async function startExtractServer(context: TestContext, region: string) {
  const extractPath = resolveRealDataPath(`osm/${region}.osm.pbf`);
  const { providers, close } = await startExtractProviders(extractPath);
  context.after(close);
  const server = await buildTestServer(context, {
    providers,
    environment: { RATE_LIMIT_PER_MINUTE: '100000' },
  });
  const requestRoutes = async (body: object) =>
    (await server.inject().post('/routes').body(body)).json().routes;
  return { extractPath, providers, server, requestRoutes };
}
