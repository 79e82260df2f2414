import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** Makes the mocked expo-location report `access` in the form of the current platform. */
export function mockLocationAccess(access, { canAskAgain = true } = {}) {
  const isPrecise = access !== 'approximate';
  const details = Platform.select({
    ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
    android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(access !== 'disabled');
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: access !== 'denied',
    canAskAgain,
    ...details,
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: access === 'background', canAskAgain });
}
