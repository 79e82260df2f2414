import { createEventEmitter } from '../../src/domain/event-emitter';
import type { Connectivity } from '../../src/ports/connectivity';

interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEventEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
