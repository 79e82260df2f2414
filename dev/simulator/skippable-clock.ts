import { systemClock } from '../../src/platform/clock';
import type { Clock } from '../../src/ports/clock';

interface Timer {
  dueAt: number;
  runNow: () => void;
}

const SKIP_STEP_MS = 1000;
const TIMER_RESOLUTION_MS = 20;

export type SkippableClock = ReturnType<typeof createSkippableClock>;

/** Runs in real time, ahead of the system clock by whatever has been skipped. */
export function createSkippableClock() {
  const timers = new Set<Timer>();
  let skippedMs = 0;

  const clock: Clock = {
    getNow: () => systemClock.getNow() + skippedMs,
    getUtcOffsetMinutes: systemClock.getUtcOffsetMinutes,
    startTimer(delayMs, onElapsed) {
      const timer: Timer = {
        dueAt: clock.getNow() + delayMs,
        runNow: () => timers.delete(timer) && onElapsed(),
      };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  function runDueTimers() {
    const now = clock.getNow();
    [...timers].filter(({ dueAt }) => dueAt <= now).forEach(({ runNow }) => runNow());
  }

  setInterval(runDueTimers, TIMER_RESOLUTION_MS);

  return {
    ...clock,
    /** Fast-forwards a second at a time, so that every timer in between runs. */
    async skipTime(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SKIP_STEP_MS) {
        skippedMs += SKIP_STEP_MS;
        runDueTimers();
        await new Promise((resolve) => setTimeout(resolve));
      }
    },
  };
}
