import type { Coordinates } from '../domain/coordinates';
import type { GpsFix } from '../domain/recording/gps-fix';
import type { LocationAccess, TrackingAccuracy } from '../domain/recording/tracking-plan';

export type LocationEvent = { kind: 'fixes'; fixes: GpsFix[] } | { kind: 'geofence-exit' };

/** The system keeps a background process running until the returned promise settles. */
export type LocationListener = (event: LocationEvent) => Promise<void>;

/** Continuous location updates, which go on and relaunch the app after its process has ended. */
export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompts up to `level`, or its settings page where it will not prompt. */
  requestAccess(level: 'foreground' | 'background'): Promise<void>;
  setAccuracy(accuracy: TrackingAccuracy): Promise<void>;
  /** Replaces the one geofence. If the phone is outside the new one, an exit follows at once. */
  setGeofence(center: Coordinates | null): Promise<void>;
  /** Sets the one listener, which also receives the events that came before this call. */
  setListener(listener: LocationListener): void;
}
