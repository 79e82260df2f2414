import type { TestContext } from 'node:test';
import { fakeProviders } from '../../../dev/fakes/server-providers';
import { buildServer } from '../../src/build-server';
import { parseConfiguration, serverConfigurationSchema } from '../../src/configuration';
import type { Providers } from '../../src/providers/create-providers';

interface TestServerOptions {
  providers?: Partial<Providers>;
  environment?: Record<string, string>;
  /** Receives every line that the server logs. */
  logLines?: string[];
}

/** Builds the server with fake providers, except those given, and closes it when the test ends. */
export async function buildTestServer(context: TestContext, options: TestServerOptions = {}) {
  const { providers, environment = {}, logLines } = options;
  const server = await buildServer(
    parseConfiguration(serverConfigurationSchema, environment),
    { ...fakeProviders, mail: { sendMail: async () => {} }, ...providers },
    { write: (line) => logLines?.push(line) },
  );
  context.after(() => server.close());
  return server;
}
