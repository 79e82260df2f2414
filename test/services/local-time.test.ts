import { getDayStart, getToday } from '../../src/services/local-time';
import { createFakeClock } from '../fakes/clock';

function createClockWithTransition(transitionTime, offsetBefore, offsetAfter) {
  const clock = createFakeClock();
  clock.setTimeZone((epochMs) => (epochMs < Date.parse(transitionTime) ? offsetBefore : offsetAfter));
  return clock;
}

test('takes today from the time zone of the device', () => {
  const clock = createFakeClock('2026-03-01T03:00:00Z');
  clock.setTimeZone(() => -300);

  expect(getToday(clock)).toBe('2026-02-28');
});

test('finds midnight on a day whose clocks change before UTC midnight', () => {
  const sydneyClock = createClockWithTransition('2026-10-03T16:00:00Z', 600, 660);

  expect(getDayStart(sydneyClock, '2026-10-04')).toBe(Date.parse('2026-10-03T14:00:00Z'));
});

test('starts a day that skips midnight at its first instant', () => {
  const santiagoClock = createClockWithTransition('2026-09-06T04:00:00Z', -240, -180);

  expect(getDayStart(santiagoClock, '2026-09-06')).toBe(Date.parse('2026-09-06T04:00:00Z'));
});
