import { buildServer } from './build-server';
import { parseConfiguration, productionConfigurationSchema } from './configuration';
import { exitWithStartupError, startServer } from './lifecycle';
import { createProviders } from './providers/create-providers';

async function main(): Promise<void> {
  const configuration = parseConfiguration(productionConfigurationSchema, process.env);
  const providers = await createProviders(configuration);
  const server = await buildServer(configuration, providers);
  await startServer(server, configuration);
  await providers.stations.startRefreshing((message) => server.log.warn(message));
}

main().catch(exitWithStartupError);
