import { Platform } from 'react-native';
import { readDevice } from '../../src/platform/device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'FR' },
    { languageTag: 'de-DE', regionCode: 'FR' },
  ],
}));

test('takes the first language and the region setting', () => {
  expect(readDevice().locale).toEqual({ languageTag: 'en-GB', country: 'FR' });
});

test('gives the system version as text, although Android reports a number', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

  expect(readDevice().operatingSystem).toEqual({ name: Platform.OS, version: '36' });
});
