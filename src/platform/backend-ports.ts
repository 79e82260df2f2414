import type { KyInstance } from 'ky';
import { createRoutingClient } from './routing';
import { createStationClient } from './stations';

/** The ports that call the app's backend. */
export function createBackendPorts(backend: KyInstance) {
  return { routing: createRoutingClient(backend), stations: createStationClient(backend) };
}
