import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import type { Clock } from '../../src/ports/clock';

interface Timer {
  dueAt: number;
  onElapsed: () => void;
}

export function createFakeClock(startTime = '2026-03-18T12:00:00Z') {
  let now = Date.parse(startTime);
  let getOffsetMinutes: Clock['getUtcOffsetMinutes'] = () => 0;
  const timers = new Set<Timer>();

  function findNextTimer(endAt: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueAt <= endAt)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }

  const clock: Clock = {
    getNow: () => now,
    getUtcOffsetMinutes: (epochMs) => getOffsetMinutes(epochMs),
    startTimer(delayMs, onElapsed) {
      const timer = { dueAt: now + delayMs, onElapsed };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  return {
    ...clock,

    /** Moves the time without running timers, as when the process is suspended. */
    setTime(time: string | number) {
      now = new Date(time).getTime();
    },

    setTimeZone(getUtcOffsetMinutes: Clock['getUtcOffsetMinutes']) {
      getOffsetMinutes = getUtcOffsetMinutes;
    },

    /** Moves the time forward, running each due timer and the promises that it settles. */
    async advanceTime(durationMs: number) {
      const endAt = now + durationMs;
      await waitForPendingPromises();
      for (let timer = findNextTimer(endAt); timer; timer = findNextTimer(endAt)) {
        timers.delete(timer);
        now = Math.max(now, timer.dueAt);
        timer.onElapsed();
        await waitForPendingPromises();
      }
      now = endAt;
    },
  };
}
