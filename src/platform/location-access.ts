import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import type { LocationAccess } from '../domain/recording/tracking-plan';

export async function getLocationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
}

async function requestForegroundAccess(): Promise<void> {
  const { canAskAgain } = await Location.getForegroundPermissionsAsync();
  await (canAskAgain ? Location.requestForegroundPermissionsAsync() : Linking.openSettings());
}

async function requestBackgroundAccess(): Promise<void> {
  if (!(await Location.getBackgroundPermissionsAsync()).canAskAgain) return Linking.openSettings();

  // iOS prompts once per installation, but expo-location resets `canAskAgain` at each launch.
  let wasPromptShown = false;
  const subscription = AppState.addEventListener('change', () => (wasPromptShown = true));
  const { granted } = await Location.requestBackgroundPermissionsAsync().finally(() => subscription.remove());
  if (!granted && !wasPromptShown) await Linking.openSettings();
}

export async function requestLocationAccess(level: 'foreground' | 'background'): Promise<void> {
  const access = await getLocationAccess();
  if (access === 'disabled' && Platform.OS === 'android') {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  if (access === 'disabled' || access === 'approximate') return Linking.openSettings();

  if (access === 'denied') await requestForegroundAccess();
  if (level === 'background' && (await getLocationAccess()) === 'foreground') await requestBackgroundAccess();
}
