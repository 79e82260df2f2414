import { createEventEmitter } from '../../src/domain/event-emitter';
import type { BackgroundExecution } from '../../src/ports/background-execution';

export function createFakeBackgroundExecution() {
  const foregroundEvents = createEventEmitter();
  let isRunning = false;
  let isBatteryRestricted = false;
  let hasNotificationPermission = false;

  const backgroundExecution: BackgroundExecution = {
    subscribeToForeground: foregroundEvents.subscribe,
    isBatteryRestricted: async () => isBatteryRestricted,
    async start() {
      isRunning = true;
    },
    async stop() {
      isRunning = false;
    },
    async requestNotificationPermission() {
      hasNotificationPermission = true;
    },
    async openBatterySettings() {
      isBatteryRestricted = false;
    },
  };

  return {
    ...backgroundExecution,
    isRunning: () => isRunning,
    hasNotificationPermission: () => hasNotificationPermission,
    enterForeground: () => foregroundEvents.emit(),
    /** Lasts until the battery settings are opened. */
    restrictBattery() {
      isBatteryRestricted = true;
    },
  };
}
