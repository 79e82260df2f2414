import { canOpenURL, openSettings, openURL } from 'expo-linking';
import type { Linking } from '../ports/linking';

export const deviceLinking: Linking = {
  canOpenUrl: canOpenURL,
  openAppSettings: openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
