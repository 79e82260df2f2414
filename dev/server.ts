import type { FastifyInstance } from 'fastify';
import { buildServer } from '../server/src/build-server';
import { parseConfiguration, serverConfigurationSchema } from '../server/src/configuration';
import { exitWithStartupError, startServer } from '../server/src/lifecycle';
import { fakeProviders } from './fakes/server-providers';
import { startExtractProviders } from './osm-extract/start-extract-providers';
import { createDevStationProvider } from './stations/create-dev-station-provider';

/** Listens on every interface, so that a phone on the same network can connect. */
const DEV_DEFAULTS = { HOST: '0.0.0.0', LOG_LEVEL: 'warn' };

/** The browser preview is served from another port. A phone needs no CORS headers. */
function allowCrossOriginRequests(server: FastifyInstance): void {
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' });
    if (request.method === 'OPTIONS') await reply.code(204).send();
  });
}

async function main(): Promise<void> {
  const configuration = parseConfiguration(serverConfigurationSchema, { ...DEV_DEFAULTS, ...process.env });
  const extractPath = process.env.OSM_EXTRACT;
  if (extractPath) console.log(`Building routing tiles from ${extractPath}`);
  const extract = extractPath ? await startExtractProviders(extractPath) : undefined;
  const feedDirectory = process.env.STATION_FEED_DIRECTORY;
  if (feedDirectory) console.log(`Loading station feeds from ${feedDirectory}`);
  const stations = await createDevStationProvider(process.env);

  const server = await buildServer(configuration, { ...fakeProviders, ...extract?.providers, stations });
  server.addHook('onClose', async () => extract?.close());
  allowCrossOriginRequests(server);
  await startServer(server, configuration);
  console.log(`Dev backend: http://localhost:${configuration.PORT}`);
}

main().catch(exitWithStartupError);
