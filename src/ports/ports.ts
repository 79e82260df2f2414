import type { BackgroundExecution } from './background-execution';
import type { Bluetooth } from './bluetooth';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { CurrentPosition } from './current-position';
import type { Device } from './device';
import type { FileStore } from './file-store';
import type { KeepAwake } from './keep-awake';
import type { Linking } from './linking';
import type { LocationTracker } from './location-tracker';
import type { Printer } from './printer';
import type { RoutingService } from './routing';
import type { Sharing } from './sharing';
import type { OpenSqlite } from './sqlite';
import type { StationService } from './stations';

/** Everything outside the app's own code. The entry point supplies the implementations. */
export interface Ports {
  backgroundExecution: BackgroundExecution;
  bluetooth: Bluetooth;
  cacheFiles: FileStore;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createId: () => string;
  currentPosition: CurrentPosition;
  device: Device;
  documentFiles: FileStore;
  keepAwake: KeepAwake;
  linking: Linking;
  locationTracker: LocationTracker;
  openSqlite: OpenSqlite;
  printer: Printer;
  routing: RoutingService;
  sharing: Sharing;
  stations: StationService;
}
