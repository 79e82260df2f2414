import type { TestContext } from 'node:test';
import { fakeProviders } from '../../../dev/fakes/server-providers';
import { buildServer } from '../../src/build-server';
import { parseConfiguration, serverConfigurationSchema } from '../../src/configuration';
import type { Providers } from '../../src/providers/create-providers';
import { TEST_TIMEOUT_MS } from './wait-until';

interface TestServerOptions {
  providers?: Partial<Providers>;
  environment?: Record<string, string>;
  /** Receives every line that the server logs. */
  logLines?: string[];
  responseTimeoutMs?: number;
}

/** Builds the server with fake providers, except those given, and closes it when the test ends. */
export async function buildTestServer(context: TestContext, options: TestServerOptions = {}) {
  const { providers, environment = {}, logLines, responseTimeoutMs = TEST_TIMEOUT_MS } = options;
  const configuration = parseConfiguration(serverConfigurationSchema, environment);
  if (!environment.UPSTREAM_TIMEOUT_MS) configuration.UPSTREAM_TIMEOUT_MS = TEST_TIMEOUT_MS;

  const server = await buildServer(
    configuration,
    { ...fakeProviders, mail: { sendMail: async () => {} }, ...providers },
    { logStream: { write: (line) => logLines?.push(line) }, responseTimeoutMs },
  );
  context.after(() => server.close());
  return server;
}
