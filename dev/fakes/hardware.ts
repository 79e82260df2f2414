import type { Clock } from '../../src/ports/clock';
import { createFakeBackgroundExecution } from './background-execution';
import { createFakeBluetooth } from './bluetooth';
import { createFakeConnectivity } from './connectivity';
import { createFakeCrashReporter } from './crash-reporter';
import { createFakeCurrentPosition } from './current-position';
import { createFakeDocumentPicker } from './document-picker';
import { createFakeFileStore } from './file-store';
import { createFakeKeepAwake } from './keep-awake';
import { createFakeLinking } from './linking';
import { createFakeLocationTracker } from './location-tracker';
import { createFakePrinter } from './printer';
import { createFakeReceiptScanner } from './receipt-scanner';
import { createFakeSharing } from './sharing';

/** The ports that need a phone. `logEvent` receives what the phone would have shown or sent. */
export function createFakeHardware(clock: Clock, logEvent: (message: string) => void = () => undefined) {
  const cacheFiles = createFakeFileStore();
  return {
    ...createFakeReceiptScanner(clock),
    backgroundExecution: createFakeBackgroundExecution(),
    bluetooth: createFakeBluetooth(clock),
    cacheFiles,
    clearMapCache: () => Promise.resolve(),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(logEvent),
    currentPosition: createFakeCurrentPosition(),
    documentFiles: createFakeFileStore(),
    documentPicker: createFakeDocumentPicker(cacheFiles),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(logEvent),
    locationTracker: createFakeLocationTracker(),
    printer: createFakePrinter(),
    sharing: createFakeSharing(logEvent),
  };
}
