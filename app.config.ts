import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.fuelrouteplanner';
const BRAND_COLOR = '#0B5D3B';

const config: ExpoConfig = {
  name: 'Fuel Route Planner',
  slug: 'fuel-route-planner',
  scheme: 'fuelrouteplanner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',

  // Read by src/platform/app-configuration.ts.
  extra: {
    backendUrl: process.env.BACKEND_URL,
    bugsnagApiKey: process.env.BUGSNAG_API_KEY || undefined,
    storeUrl: process.env.STORE_URL || undefined,
  },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    '@maplibre/maplibre-react-native',
    // The app's text is English, so a right-to-left system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows where you are, finds routes and fuel nearby, and measures your trips.',
        locationAlwaysAndWhenInUsePermission:
          'Records your drives automatically while the app is closed. Your trips stay on this phone.',
        locationAlwaysPermission: false,
        // Never requested, but the module links CoreMotion, so App Store validation needs the text.
        motionUsagePermission: 'The location library can use motion to tell driving from walking.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['location', 'connectedDevice'] },
          icons: [{ name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' }],
        },
      },
    ],
    [
      // `isBackgroundEnabled` would only mark Bluetooth hardware as required.
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Connects to your OBD-II adapter to read engine speed and fuel use.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Photographs your receipts. They are read on this phone and stay on it.',
        photosPermission: 'Lets you choose a photo of a receipt. It is read on this phone and stays on it.',
        microphonePermission: false,
      },
    ],
    [
      './plugins/with-navigation-app-queries',
      { ios: ['comgooglemaps', 'maps', 'waze', 'lyft'], android: ['google.navigation', 'waze', 'lyft'] },
    ],
    './plugins/with-minimal-permissions',
    './plugins/with-device-transfer-rules',
  ],
};

// A release build embeds the URL and blocks plain HTTP, so a wrong URL must fail the build instead of the app.
const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
if (buildProfile !== 'development' && !process.env.BACKEND_URL?.startsWith('https://')) {
  throw new Error(
    `BACKEND_URL must be an https URL for EAS_BUILD_PROFILE ${buildProfile}, received ${process.env.BACKEND_URL}`,
  );
}

export default config;
