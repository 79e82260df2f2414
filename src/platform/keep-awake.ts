import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../ports/keep-awake';

const LOCK_TAG = 'live-trip';

/** On Android both calls reject while there is no activity, and so no screen to keep on. */
function ignoreMissingActivity() {}

export const deviceKeepAwake: KeepAwake = {
  acquireLock() {
    const releaseLock = () => void deactivateKeepAwake(LOCK_TAG).catch(ignoreMissingActivity);
    // A tag left by a destroyed activity would make the library skip the new activity's window.
    releaseLock();
    activateKeepAwakeAsync(LOCK_TAG).catch(ignoreMissingActivity);
    return releaseLock;
  },
};
