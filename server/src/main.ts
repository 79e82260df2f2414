import { buildServer } from './build-server';
import { parseConfiguration, productionConfigurationSchema } from './configuration';
import { exitWithStartupError, startServer } from './lifecycle';
import { createProviders } from './providers/create-providers';

async function main(): Promise<void> {
  const configuration = parseConfiguration(productionConfigurationSchema, process.env);
  const server = await buildServer(configuration, await createProviders(configuration));
  await startServer(server, configuration);
}

main().catch(exitWithStartupError);
