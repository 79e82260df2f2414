import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { hasPreciseLocation } from '../domain/recording/tracking-plan';
import type { BackgroundExecution } from '../ports/background-execution';
import { hasConnectPermission } from './bluetooth/android-permissions';
import { getLocationAccess } from './location-access';

const { FOREGROUND_SERVICE_TYPE_LOCATION, FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE } =
  AndroidForegroundServiceType;

/** Android 12, since which a start from the background needs unrestricted battery use. */
const BACKGROUND_START_RESTRICTION_API_LEVEL = 31;

/** A forbidden start throws in the service's own `onStartCommand`, which crashes the process. */
async function isServiceStartAllowed(): Promise<boolean> {
  const access = await getLocationAccess();
  if (AppState.currentState === 'active') return hasPreciseLocation(access);
  if (access !== 'background') return false;
  if (Number(Platform.Version) < BACKGROUND_START_RESTRICTION_API_LEVEL) return true;
  return !(await notifee.isBatteryOptimizationEnabled());
}

/** Starts the service, or changes the types of the running one. */
async function showServiceNotification(usesBluetooth: boolean): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'recording',
    name: 'Drive recording',
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: 'recording',
    title: 'Drive recording is on',
    body: 'Your trips stay on this phone.',
    android: {
      channelId,
      smallIcon: 'notification_icon',
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        FOREGROUND_SERVICE_TYPE_LOCATION,
        ...(usesBluetooth ? [FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE] : []),
      ],
    },
  });
}

function subscribeToForeground(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    // Closing Android's quick settings, where location is switched on and off, changes only the focus.
    ...(Platform.OS === 'android' ? [AppState.addEventListener('focus', listener)] : []),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Call this while the bundle loads. Android runs a foreground service. iOS needs none, because location
 * updates and Bluetooth events keep the process running.
 */
export function createBackgroundExecution(): BackgroundExecution {
  const isAndroid = Platform.OS === 'android';
  let runningService: { usesBluetooth: boolean } | null = null;
  let finishServiceTask: (() => void) | undefined;

  // React Native pauses timers in the background unless a headless task such as this one is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishServiceTask = resolve)));
  // The library requires a handler. A tap opens the app by itself.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    subscribeToForeground,
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),

    async requestNotificationPermission() {
      if (isAndroid) await notifee.requestPermission();
    },

    async start() {
      if (!isAndroid) return;
      const usesBluetooth = await hasConnectPermission();
      if (runningService?.usesBluetooth === usesBluetooth || !(await isServiceStartAllowed())) return;
      await showServiceNotification(usesBluetooth);
      runningService = { usesBluetooth };
    },

    async stop() {
      if (!runningService) return;
      runningService = null;
      await notifee.stopForegroundService();
      finishServiceTask?.();
    },
  };
}
