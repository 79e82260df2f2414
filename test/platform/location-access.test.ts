import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import { getLocationAccess, requestLocationAccess } from '../../src/platform/location-access';
import { mockLocationAccess } from './mock-location-access';

jest.mock('expo-location');

beforeEach(() => {
  jest.clearAllMocks();
  Location.requestBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
});

test.each(['disabled', 'denied', 'approximate', 'foreground', 'background'])(
  'reads %s access',
  async (access) => {
    mockLocationAccess(access);

    expect(await getLocationAccess()).toBe(access);
  },
);

test.each([
  { level: 'background', grantedAccess: 'foreground', expectedCount: 1 },
  { level: 'background', grantedAccess: 'denied', expectedCount: 0 },
  { level: 'foreground', grantedAccess: 'foreground', expectedCount: 0 },
])('a $level request that first gets $grantedAccess shows $expectedCount more prompts', async (testCase) => {
  mockLocationAccess('denied');
  Location.requestForegroundPermissionsAsync.mockImplementation(() =>
    mockLocationAccess(testCase.grantedAccess),
  );

  await requestLocationAccess(testCase.level);

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(testCase.expectedCount);
});

test.each(['denied', 'approximate', 'foreground'])(
  'opens the settings when %s access is final',
  async (access) => {
    mockLocationAccess(access, { canAskAgain: false });

    await requestLocationAccess('background');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('opens the settings when the system shows no background prompt', async () => {
  mockLocationAccess('foreground');

  await requestLocationAccess('background');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('accepts a refusal of the background prompt', async () => {
  mockLocationAccess('foreground');
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    const [, onStateChange] = AppState.addEventListener.mock.lastCall;
    onStateChange('inactive');
    return { granted: false };
  });

  await requestLocationAccess('background');

  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('opens the nearest settings page when location is switched off', async () => {
  mockLocationAccess('disabled');

  await requestLocationAccess('foreground');

  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
});
