import { systemClock } from '../../src/platform/clock';

test('gives a positive UTC offset east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);

  expect(systemClock.getUtcOffsetMinutes(0)).toBe(120);
});

describe('a timer', () => {
  beforeEach(() => jest.useFakeTimers());

  test('fires after its delay', () => {
    const onElapsed = jest.fn();
    systemClock.startTimer(1000, onElapsed);

    jest.advanceTimersByTime(1000);

    expect(onElapsed).toHaveBeenCalledTimes(1);
  });

  test('does not fire once it is cancelled', () => {
    const onElapsed = jest.fn();
    const cancelTimer = systemClock.startTimer(1000, onElapsed);

    cancelTimer();
    jest.advanceTimersByTime(1000);

    expect(onElapsed).not.toHaveBeenCalled();
  });
});
