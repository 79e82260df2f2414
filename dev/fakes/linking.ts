import type { Linking } from '../../src/ports/linking';

interface FakeLinking extends Linking {
  installedSchemes: Set<string>;
  openedUrls: string[];
}

export function createFakeLinking(logEvent: (message: string) => void): FakeLinking {
  const installedSchemes = new Set(['comgooglemaps', 'google.navigation', 'maps', 'waze']);
  const openedUrls: string[] = [];

  async function openUrl(url: string) {
    openedUrls.push(url);
    logEvent(`Opened ${url}`);
  }

  return {
    installedSchemes,
    openedUrls,
    canOpenUrl: async (url) => installedSchemes.has(url.slice(0, url.indexOf(':'))),
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
  };
}
