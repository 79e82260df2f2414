import type { ObdValues } from '../../src/domain/obd/sample';

/** Pulling away, town, a faster road, braking and a red light. Each phase changes the speed at a constant rate. */
const PHASES = [
  { durationSeconds: 10, kmhPerSecond: 5 },
  { durationSeconds: 30, kmhPerSecond: 0 },
  { durationSeconds: 10, kmhPerSecond: 3 },
  { durationSeconds: 50, kmhPerSecond: 0 },
  { durationSeconds: 16, kmhPerSecond: -5 },
  { durationSeconds: 10, kmhPerSecond: 0 },
];

const ACCELERATION_BY_SECOND = PHASES.flatMap(({ durationSeconds, kmhPerSecond }) =>
  new Array<number>(durationSeconds).fill(kmhPerSecond),
);

const IDLE_RPM = 800;
const IDLE_FUEL_RATE_LPH = 0.7;

/** The state of a small petrol car `elapsedSeconds` into a drive that repeats `PHASES`. */
export function getDriveCycleState(elapsedSeconds: number) {
  const accelerations = ACCELERATION_BY_SECOND.slice(0, elapsedSeconds % ACCELERATION_BY_SECOND.length);
  const speedKmh = accelerations.reduce((total, kmhPerSecond) => total + kmhPerSecond, 0);
  const kmhPerSecond = accelerations.at(-1) ?? 0;
  const throttle = Math.max(0, kmhPerSecond);
  return {
    speedKmh,
    rpm: IDLE_RPM + speedKmh * (17 + 4 * throttle + Math.sin(elapsedSeconds)),
    fuelRateLph: kmhPerSecond < 0 ? 0 : IDLE_FUEL_RATE_LPH + speedKmh * (0.036 + 0.02 * throttle),
  } satisfies Partial<ObdValues>;
}
