import { execFileSync } from 'node:child_process';
import { listNavigationApps } from '../../src/domain/routes/navigation-apps';

let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function listProbedSchemes(name) {
  return listNavigationApps({ name, version: '26' }).map((app) => app.probeUrl.split(':')[0]);
}

describe('Info.plist', () => {
  test('keeps location and Bluetooth running in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'bluetooth-central']));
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

describe('AndroidManifest.xml', () => {
  test('requests exactly the expected permissions', () => {
    const requestedPermissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(requestedPermissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WRITE_EXTERNAL_STORAGE',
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
