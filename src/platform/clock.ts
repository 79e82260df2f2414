import type { Clock } from '../ports/clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
  startTimer(delayMs, onElapsed) {
    const timer = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timer);
  },
};
