import type { KyInstance } from 'ky';
import { createFeedbackClient } from './feedback-sender';
import { createRoutingClient } from './routing';
import { createStationClient } from './stations';

/** The ports that call the app's backend. */
export function createBackendPorts(backend: KyInstance) {
  return {
    feedbackSender: createFeedbackClient(backend),
    routing: createRoutingClient(backend),
    stations: createStationClient(backend),
  };
}
