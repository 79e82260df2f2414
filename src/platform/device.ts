import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Device } from '../ports/device';

export function readDevice(): Device {
  const [locale] = getLocales();
  return {
    locale: { languageTag: locale.languageTag, country: locale.regionCode },
    operatingSystem: { name: Platform.OS === 'ios' ? 'ios' : 'android', version: String(Platform.Version) },
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
