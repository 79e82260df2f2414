import { PermissionsAndroid, Platform } from 'react-native';

/** Android 12, which made Bluetooth a runtime permission ("Nearby devices"). */
const NEARBY_DEVICES_API_LEVEL = 31;

function needsNearbyDevicesPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= NEARBY_DEVICES_API_LEVEL;
}

/** Always true on iOS, where a denial shows as the Unauthorized state. */
export async function hasConnectPermission(): Promise<boolean> {
  return !needsNearbyDevicesPermission() || PermissionsAndroid.check('android.permission.BLUETOOTH_CONNECT');
}

/** Since Android 12 a scan needs no location, because app.config.ts sets `neverForLocation`. */
export async function requestScanPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const results = await PermissionsAndroid.requestMultiple(
    needsNearbyDevicesPermission()
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'],
  );
  return Object.values(results).every((result) => result === 'granted');
}
