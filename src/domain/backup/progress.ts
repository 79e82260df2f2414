import { BackupError } from './backup-error';

export interface ProgressOptions {
  /** Called once for each whole percent. */
  onProgress: (percent: number) => void;
  signal: AbortSignal;
}

/** Returns a function to call after each step, which throws once `signal` is aborted. */
export function createStepCounter(stepCount: number, { onProgress, signal }: ProgressOptions): () => void {
  let finishedStepCount = 0;
  let reportedPercent = 0;

  return function finishStep() {
    if (signal.aborted) throw new BackupError('cancelled', 'signal is aborted');
    finishedStepCount += 1;
    const percent = Math.floor((100 * finishedStepCount) / stepCount);
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
  };
}
