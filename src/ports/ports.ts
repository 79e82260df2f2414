import type { BackgroundExecution } from './background-execution';
import type { Bluetooth } from './bluetooth';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { CurrentPosition } from './current-position';
import type { Device } from './device';
import type { DocumentPicker } from './document-picker';
import type { FeedbackSender } from './feedback-sender';
import type { FileStore } from './file-store';
import type { ImageEditor } from './image-editor';
import type { KeepAwake } from './keep-awake';
import type { Linking } from './linking';
import type { LocationTracker } from './location-tracker';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { RoutingService } from './routing';
import type { Sharing } from './sharing';
import type { OpenSqlite } from './sqlite';
import type { StationService } from './stations';
import type { TextRecognizer } from './text-recognizer';

/** Everything outside the app's own code. The entry point supplies the implementations. */
export interface Ports {
  backgroundExecution: BackgroundExecution;
  bluetooth: Bluetooth;
  cacheFiles: FileStore;
  /** Deletes the cached map tiles, which show the areas that the user viewed. */
  clearMapCache: () => Promise<void>;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createId: () => string;
  currentPosition: CurrentPosition;
  device: Device;
  documentFiles: FileStore;
  documentPicker: DocumentPicker;
  feedbackSender: FeedbackSender;
  imageEditor: ImageEditor;
  keepAwake: KeepAwake;
  linking: Linking;
  locationTracker: LocationTracker;
  openSqlite: OpenSqlite;
  photoPicker: PhotoPicker;
  printer: Printer;
  routing: RoutingService;
  sharing: Sharing;
  stations: StationService;
  textRecognizer: TextRecognizer;
}
