import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import type { Ports } from '../ports/ports';
import { readAppConfiguration } from './app-configuration';
import { createBackendClient } from './backend-client';
import { createBackendPorts } from './backend-ports';
import { createBackgroundExecution } from './background-execution';
import { createBluetooth } from './bluetooth/bluetooth';
import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { deviceCurrentPosition } from './current-position';
import { readDevice } from './device';
import { createFileStore } from './file-store';
import { deviceKeepAwake } from './keep-awake';
import { deviceLinking } from './linking';
import { createLocationTracker } from './location-tracker';
import { devicePrinter } from './printer';
import { deviceSharing } from './sharing';
import { openDeviceSqlite } from './sqlite';

/** Call this while the bundle loads: it defines the background tasks, which the system may start at once. */
export function createDevicePorts(): Ports {
  const configuration = readAppConfiguration();
  return {
    ...createBackendPorts(createBackendClient(configuration.backendUrl)),
    backgroundExecution: createBackgroundExecution(),
    bluetooth: createBluetooth(),
    cacheFiles: createFileStore(Paths.cache),
    clock: systemClock,
    connectivity: createConnectivity(),
    createId: randomUUID,
    currentPosition: deviceCurrentPosition,
    device: readDevice(),
    documentFiles: createFileStore(Paths.document),
    keepAwake: deviceKeepAwake,
    linking: deviceLinking,
    locationTracker: createLocationTracker(),
    openSqlite: openDeviceSqlite,
    printer: devicePrinter,
    sharing: deviceSharing,
  };
}
