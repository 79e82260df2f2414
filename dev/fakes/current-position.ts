import type { CurrentPositionResult } from '../../src/domain/current-position';
import type { CurrentPosition } from '../../src/ports/current-position';
import { DEFAULT_POSITION } from './locations';

interface FakeCurrentPosition extends CurrentPosition {
  setResult(result: CurrentPositionResult): void;
}

const DEFAULT_RESULT: CurrentPositionResult = { kind: 'found', position: DEFAULT_POSITION };

export function createFakeCurrentPosition(): FakeCurrentPosition {
  let result = DEFAULT_RESULT;
  return {
    getPosition: async () => result,
    async requestPermission() {
      if (result.kind === 'permission-needed') result = DEFAULT_RESULT;
    },
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
