import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { GpsFix } from '../domain/recording/gps-fix';
import type { LocationEvent, LocationListener, LocationTracker } from '../ports/location-tracker';
import { getLocationAccess, requestLocationAccess } from './location-access';

const LOCATION_TASK = 'trip-location';
const GEOFENCE_TASK = 'parked-geofence';
const GEOFENCE_RADIUS_METERS = 150;
const KMH_PER_METER_PER_SECOND = 3.6;

/** Distances are in metres and times in ms. `timeInterval` is for Android; iOS gives a fix every second. */
const OPTIONS_BY_ACCURACY: Record<'low-power' | 'high', Location.LocationTaskOptions> = {
  'low-power': { accuracy: Location.Accuracy.Balanced, distanceInterval: 100, timeInterval: 30_000 },
  high: {
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 3000,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
  },
};

function toGpsFix({ timestamp, coords }: Location.LocationObject): GpsFix {
  return {
    // iOS gives fractions of a millisecond.
    recordedAt: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    speedKmh: coords.speed === null ? null : coords.speed * KMH_PER_METER_PER_SECOND,
  };
}

/**
 * Without background permission, Android gets updates only through expo-location's own foreground service.
 * That service cannot start from the background, so it is used for nothing but a manually started trip.
 */
async function getServiceOptions(): Promise<Location.LocationTaskOptions> {
  if (Platform.OS !== 'android' || (await Location.getBackgroundPermissionsAsync()).granted) return {};
  return { foregroundService: { notificationTitle: 'Measuring your trip', notificationBody: 'GPS is on.' } };
}

/** expo-location's own geofence functions reject once the background permission is revoked. */
async function stopTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) await TaskManager.unregisterTaskAsync(taskName);
}

/** Call this while the bundle loads: expo-task-manager unregisters a task whose event finds it undefined. */
export function createLocationTracker(): LocationTracker {
  let resolveFirstListener: (listener: LocationListener) => void;
  let pendingListener = new Promise<LocationListener>((resolve) => (resolveFirstListener = resolve));
  let isTracking = true;
  let releaseHeldCallback: (() => void) | null = null;

  async function deliverEvent(event: LocationEvent) {
    const listener = await pendingListener;
    await listener(event);
  }

  /** expo-task-manager destroys a JS runtime that it started 2 s after the last task callback settles. */
  async function holdFirstCallback() {
    if (Platform.OS === 'android' && isTracking && !releaseHeldCallback) {
      await new Promise<void>((resolve) => (releaseHeldCallback = resolve));
    }
  }

  // An error is a fix that could not be determined, or lost access, which the recorder reads for itself.
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
    if (!error) await deliverEvent({ kind: 'fixes', fixes: data.locations.map(toGpsFix) });
    await holdFirstCallback();
  });
  TaskManager.defineTask<{ eventType: Location.GeofencingEventType }>(
    GEOFENCE_TASK,
    async ({ data, error }) => {
      // iOS sends entries too, because its module reads `notifyOnEntry` instead of `notifyOnEnter`.
      if (!error && data.eventType === Location.GeofencingEventType.Exit)
        await deliverEvent({ kind: 'geofence-exit' });
      await holdFirstCallback();
    },
  );

  return {
    getAccess: getLocationAccess,
    requestAccess: requestLocationAccess,

    setListener(listener) {
      resolveFirstListener(listener);
      pendingListener = Promise.resolve(listener);
    },

    async setAccuracy(accuracy) {
      isTracking = accuracy !== 'off';
      if (accuracy === 'off') {
        releaseHeldCallback?.();
        releaseHeldCallback = null;
        return stopTask(LOCATION_TASK);
      }
      await Location.startLocationUpdatesAsync(LOCATION_TASK, {
        ...OPTIONS_BY_ACCURACY[accuracy],
        ...(await getServiceOptions()),
        // iOS does not resume updates that it has paused.
        pausesUpdatesAutomatically: false,
      });
    },

    async setGeofence(center) {
      if (!center) return stopTask(GEOFENCE_TASK);
      const circle = { latitude: center.lat, longitude: center.lng, radius: GEOFENCE_RADIUS_METERS };
      await Location.startGeofencingAsync(GEOFENCE_TASK, [
        { ...circle, identifier: 'parked', notifyOnEnter: false },
      ]);
    },
  };
}
