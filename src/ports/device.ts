import type { DeviceLocale } from '../domain/regions';
import type { OperatingSystem } from '../domain/routes/navigation-apps';

export interface Device {
  locale: DeviceLocale;
  operatingSystem: OperatingSystem;
  appVersion: string;
  /** The page where others get the app. */
  storeUrl?: string;
}
