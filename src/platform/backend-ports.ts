import type { KyInstance } from 'ky';
import { createRoutingClient } from './routing';

/** The ports that call the app's backend. */
export function createBackendPorts(backend: KyInstance) {
  return { routing: createRoutingClient(backend) };
}
