import type { KeepAwake } from '../../src/ports/keep-awake';

export function createFakeKeepAwake() {
  let isLocked = false;

  const keepAwake: KeepAwake = {
    acquireLock() {
      isLocked = true;
      return () => {
        isLocked = false;
      };
    },
  };

  return { ...keepAwake, isLocked: () => isLocked };
}
