import { listNavigationApps } from '../../src/domain/routes/navigation-apps';
import { PHOTO_DIRECTORY } from '../../src/services/expenses/receipt-photos';
import { generateNativeProjects, listLibraryPermissions, runExpo } from './native-projects';

let infoPlist;
let manifest;
let podfile;
let transferRules;

beforeAll(() => {
  ({ infoPlist, manifest, podfile, transferRules } = generateNativeProjects());
});

function listProbedSchemes(name) {
  return listNavigationApps({ name, version: '26' }).map((app) => app.probeUrl.split(':')[0]);
}

describe('Info.plist', () => {
  test('has background modes for location and Bluetooth only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central', 'location']);
  });

  test('allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('keeps system error messages in English, which isDiskFullError matches', () => {
    expect(infoPlist).not.toHaveProperty('CFBundleLocalizations');
    expect(infoPlist).not.toHaveProperty('CFBundleAllowMixedLocalizations');
  });

  test('has exactly the expected permission texts', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('leaves no permission text at the default of a library', () => {
    expect(Object.values(infoPlist)).not.toContainEqual(expect.stringMatching(/^Allow \$\(PRODUCT_NAME\)/));
  });

  test('may probe every navigation app', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(listProbedSchemes('ios'));
  });
});

describe('Podfile', () => {
  test('targets iOS 16.4, which is above the 15.5 that ML Kit needs', () => {
    expect(podfile).toMatch(/^platform :ios, .*'16\.4'$/m);
  });

  test('links the MapLibre Swift package', () => {
    expect(podfile).toContain('$MLRN.post_install(installer)');
  });
});

describe('AndroidManifest.xml', () => {
  const findPermission = (name) => manifest['uses-permission'].find(({ $ }) => $['android:name'] === name)?.$;

  test('requests exactly the expected permissions, with those of libraries', () => {
    const appPermissions = manifest['uses-permission'].map(({ $ }) => $['android:name']);
    const requestedPermissions = [...new Set([...appPermissions, ...listLibraryPermissions()])]
      .filter((name) => findPermission(name)?.['tools:node'] !== 'remove')
      .map((name) => name.replace('android.permission.', ''));

    expect(requestedPermissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'])(
    'declares %s once, for every Android version',
    (name) => {
      expect(findPermission(name)).toEqual({ 'android:name': name });
      expect(manifest['uses-permission-sdk-23']).toContainEqual({
        $: { 'android:name': name, 'tools:node': 'remove' },
      });
    },
  );

  test('lets a Bluetooth scan run without location access', () => {
    expect(findPermission('android.permission.BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
  });

  test('requests storage access only up to Android 9', () => {
    expect(findPermission('android.permission.WRITE_EXTERNAL_STORAGE')['android:maxSdkVersion']).toBe('28');
  });

  test('transfers only the database and the photos to a new phone', () => {
    expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
    expect(transferRules.match(/(?<=<include domain="file" path=")\w+/g)).toEqual([
      'SQLite',
      PHOTO_DIRECTORY,
    ]);
  });

  test('switches off the cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares one foreground service, for location and the adapter', () => {
    expect(manifest.application[0].service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'location|connectedDevice',
    ]);
  });

  test('may probe every navigation app', () => {
    const schemes = manifest.queries[0].intent.map(({ data }) => data[0].$['android:scheme']);

    expect(schemes).toEqual(['https', ...listProbedSchemes('android')]);
  });
});

test('a release build refuses a backend URL without TLS', () => {
  const environment = { EAS_BUILD_PROFILE: 'production', BACKEND_URL: 'http://backend.test' };

  expect(() => runExpo(['config'], { environment })).toThrow('BACKEND_URL must be an https URL');
});
