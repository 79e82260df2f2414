/** Null is a value that the car does not support or did not give this time. It is never zero. */
export interface ObdValues {
  rpm: number | null;
  speedKmh: number | null;
  /** PID 015E. */
  fuelRateLph: number | null;
  /** PID 019D. */
  fuelRateGramsPerSecond: number | null;
  /** PID 0110. */
  airflowGramsPerSecond: number | null;
  /** PID 0143. Exceeds 100 under boost. */
  absoluteLoadPercent: number | null;
  /** PID 01A6. */
  odometerKm: number | null;
}

export type ObdSignal = keyof ObdValues;

export interface ObdSample extends ObdValues {
  /** Epoch ms. */
  recordedAt: number;
}
