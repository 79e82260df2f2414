import type { UnitSystem } from './units';

export interface RegionSettings {
  units: UnitSystem;
  /** ISO 4217 code. */
  currency: string;
  /** ISO 3166-1 alpha-2 code of the home country. */
  country: string;
}

export interface Settings extends RegionSettings {
  activeVehicleId: string | null;
  /** Whether drives are detected and adapters are connected with no taps. */
  autoConnect: boolean;
  isCrashReportingEnabled: boolean;
  /** Epoch ms. */
  lastBackupAt: number | null;
}
