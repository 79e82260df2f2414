import { OfflineManager } from '@maplibre/maplibre-react-native';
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
import { createCrashReporter } from './crash-reporter';
import { deviceCurrentPosition } from './current-position';
import { readDevice } from './device';
import { createDocumentPicker } from './document-picker';
import { createFileStore } from './file-store';
import { createImageEditor } from './image-editor';
import { deviceKeepAwake } from './keep-awake';
import { deviceLinking } from './linking';
import { createLocationTracker } from './location-tracker';
import { createPhotoPicker } from './photo-picker';
import { createPrinter } from './printer';
import { deviceSharing } from './sharing';
import { openDeviceSqlite } from './sqlite';
import { deviceTextRecognizer } from './text-recognizer';

/** Call this while the bundle loads: it defines the background tasks, which the system may start at once. */
export function createDevicePorts(): Ports {
  const configuration = readAppConfiguration();
  const cacheFiles = createFileStore(Paths.cache);
  return {
    ...createBackendPorts(createBackendClient(configuration.backendUrl)),
    backgroundExecution: createBackgroundExecution(),
    bluetooth: createBluetooth(),
    cacheFiles,
    clearMapCache: () => OfflineManager.resetDatabase(),
    clock: systemClock,
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(configuration.bugsnagApiKey),
    createId: randomUUID,
    currentPosition: deviceCurrentPosition,
    device: { ...readDevice(), storeUrl: configuration.storeUrl },
    documentFiles: createFileStore(Paths.document),
    documentPicker: createDocumentPicker(cacheFiles),
    imageEditor: createImageEditor(cacheFiles),
    keepAwake: deviceKeepAwake,
    linking: deviceLinking,
    locationTracker: createLocationTracker(),
    openSqlite: openDeviceSqlite,
    photoPicker: createPhotoPicker(cacheFiles),
    printer: createPrinter(cacheFiles),
    sharing: deviceSharing,
    textRecognizer: deviceTextRecognizer,
  };
}
