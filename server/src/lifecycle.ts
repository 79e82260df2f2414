import type { FastifyInstance } from 'fastify';
import type { ServerConfiguration } from './configuration';

/** Longer than any upstream timeout, so only stalled clients are disconnected. */
const DRAIN_TIMEOUT_MS = 8000;

/** Makes `server.close()` wait for requests in progress, but not for keep-alive or stalled connections. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let isClosing = false;

  server.addHook('preClose', (done) => {
    isClosing = true;
    server.log.info('Shutting down');
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) void reply.header('connection', 'close');
  });
}

/** Starts listening, and closes the server on SIGINT or SIGTERM. */
export async function startServer(
  server: FastifyInstance,
  { HOST, PORT }: ServerConfiguration,
): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  await server.listen({
    host: HOST,
    port: PORT,
    listenTextResolver: (address) => `Listening on port ${address.split(':').at(-1)}`,
  });
}

export function exitWithStartupError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
