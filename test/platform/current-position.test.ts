import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
} from 'expo-location';
import { deviceCurrentPosition } from '../../src/platform/current-position';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
});

test('uses a recent cached fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await deviceCurrentPosition.getPosition()).toEqual({ kind: 'found', position: { lat: 1, lng: 2 } });
});

test('asks for a new fix when none is cached', async () => {
  expect(await deviceCurrentPosition.getPosition()).toEqual({ kind: 'found', position: { lat: 3, lng: 4 } });
});

test.each([
  [true, 'permission-needed'],
  [false, 'permission-blocked'],
])('maps a missing permission with canAskAgain %s to %s', async (canAskAgain, kind) => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await deviceCurrentPosition.getPosition()).toEqual({ kind });
});

test('is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceCurrentPosition.getPosition()).toEqual({ kind: 'unavailable' });
});

test('is unavailable when no fix arrives in 15 s', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = deviceCurrentPosition.getPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ kind: 'unavailable' });
});
