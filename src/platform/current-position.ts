import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { CurrentPosition } from '../ports/current-position';

const MAX_CACHED_FIX_AGE_MS = 30_000;
const MAX_CACHED_FIX_ERROR_METERS = 200;
const FIX_TIMEOUT_MS = 15_000;

async function readFix(): Promise<LocationObject> {
  const cachedFix = await getLastKnownPositionAsync({
    maxAge: MAX_CACHED_FIX_AGE_MS,
    requiredAccuracy: MAX_CACHED_FIX_ERROR_METERS,
  });
  return (
    cachedFix ?? getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
  );
}

/** expo-location has no timeout, and rejects when location services are off. Both give null. */
function readFixWithTimeout(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void readFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceCurrentPosition: CurrentPosition = {
  async getPosition() {
    const { granted, canAskAgain } = await getForegroundPermissionsAsync();
    if (!granted) return { kind: canAskAgain ? 'permission-needed' : 'permission-blocked' };

    const fix = await readFixWithTimeout();
    if (!fix) return { kind: 'unavailable' };
    return { kind: 'found', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  },

  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },
};
