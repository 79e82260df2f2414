import { MS_PER_HOUR, MS_PER_SECOND } from '../calendar-date';

/** One value of a signal. */
export interface Reading {
  /** Epoch ms. */
  recordedAt: number;
  value: number;
}

/** A signal is interpolated between readings up to this far apart, and is unknown across a longer gap. */
const MAX_INTERPOLATION_MS = 15 * MS_PER_SECOND;

export function isContinuous(previous: Reading, recordedAt: number): boolean {
  return recordedAt - previous.recordedAt <= MAX_INTERPOLATION_MS;
}

/** Integrates a rate per hour by the trapezoidal rule. */
export function integrateHourlyRate(from: Reading, to: Reading): number {
  return (((from.value + to.value) / 2) * (to.recordedAt - from.recordedAt)) / MS_PER_HOUR;
}
