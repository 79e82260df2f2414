import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/**
 * Starts at most one handler per event loop iteration. Node accepts one connection per iteration, so
 * without this limit, busy connections on a saturated CPU keep new ones waiting for many seconds.
 */
export function registerHandlerQueue(server: FastifyInstance): void {
  let queueTail = Promise.resolve();

  server.addHook('preHandler', async () => {
    queueTail = queueTail.then(() => setImmediate());
    await queueTail;
  });
}
