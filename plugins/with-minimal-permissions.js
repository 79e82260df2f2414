const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** expo-image-picker needs the storage permission for the camera only up to Android 9. */
const STORAGE_PERMISSION_LIMIT = { 'android:maxSdkVersion': '28' };

/**
 * Narrows the declarations of libraries where `android.blockedPermissions` cannot.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withMinimalPermissions(config) {
  // expo-task-manager always adds `fetch`, and App Review rejects an unused background mode.
  const iosConfig = withInfoPlist(config, (plistConfig) => {
    const { UIBackgroundModes } = plistConfig.modResults;
    if (Array.isArray(UIBackgroundModes)) {
      plistConfig.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    }
    return plistConfig;
  });

  return withAndroidManifest(iosConfig, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    // ble-plx and RxAndroidBle declare these a second time, and Google Play rejects the duplicates.
    manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    const storagePermission = manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (storagePermission) Object.assign(storagePermission.$, STORAGE_PERMISSION_LIMIT);
    return manifestConfig;
  });
};
