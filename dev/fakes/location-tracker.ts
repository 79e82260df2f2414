import type { Coordinates } from '../../src/domain/coordinates';
import type { GpsFix } from '../../src/domain/recording/gps-fix';
import type { LocationAccess, TrackingAccuracy } from '../../src/domain/recording/tracking-plan';
import type { LocationListener, LocationTracker } from '../../src/ports/location-tracker';

export type FakeLocationTracker = ReturnType<typeof createFakeLocationTracker>;

/** Starts with background access, and grants every request. */
export function createFakeLocationTracker() {
  let access: LocationAccess = 'background';
  let isGrantingRequests = true;
  let accuracy: TrackingAccuracy = 'off';
  let geofenceCenter: Coordinates | null = null;
  let listener: LocationListener | undefined;

  const locationTracker: LocationTracker = {
    getAccess: async () => access,
    async requestAccess(level) {
      if (isGrantingRequests && access !== 'background') access = level;
    },
    async setAccuracy(nextAccuracy) {
      accuracy = nextAccuracy;
    },
    async setGeofence(center) {
      geofenceCenter = center;
    },
    setListener(nextListener) {
      listener = nextListener;
    },
  };

  return {
    ...locationTracker,
    getAccuracy: () => accuracy,
    getGeofenceCenter: () => geofenceCenter,
    setAccess(nextAccess: LocationAccess) {
      access = nextAccess;
    },
    denyRequests() {
      isGrantingRequests = false;
    },
    /** As on a phone, nothing is delivered while tracking is off. */
    async emitFixes(fixes: GpsFix[]) {
      if (accuracy !== 'off') await listener?.({ kind: 'fixes', fixes });
    },
    async emitGeofenceExit() {
      if (geofenceCenter) await listener?.({ kind: 'geofence-exit' });
    },
  };
}
