import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deviceKeepAwake } from '../../src/platform/keep-awake';

jest.mock('expo-keep-awake');

test('holds a tag from acquisition until release', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));

  const releaseLock = deviceKeepAwake.acquireLock();
  expect(activeTags.size).toBe(1);

  releaseLock();
  expect(activeTags.size).toBe(0);
});
