import type { ObdSignal, ObdValues } from '../../src/domain/obd/sample';

/** Written from SAE J1979 apart from the app's own table, so that a mistake in either fails a test. */
const ENCODINGS: Record<ObdSignal, { pid: number; encode: (value: number) => number[] }> = {
  rpm: { pid: 0x0c, encode: (rpm) => encodeInteger(rpm * 4, 2) },
  speedKmh: { pid: 0x0d, encode: (speed) => encodeInteger(speed, 1) },
  airflowGramsPerSecond: { pid: 0x10, encode: (airflow) => encodeInteger(airflow * 100, 2) },
  absoluteLoadPercent: { pid: 0x43, encode: (load) => encodeInteger((load * 255) / 100, 2) },
  fuelRateLph: { pid: 0x5e, encode: (rate) => encodeInteger(rate * 20, 2) },
  fuelRateGramsPerSecond: {
    pid: 0x9d,
    // The engine's rate, then the whole vehicle's.
    encode: (rate) => [...encodeInteger(rate * 50, 2), ...encodeInteger(rate * 50, 2)],
  },
  odometerKm: { pid: 0xa6, encode: (distance) => encodeInteger(distance * 10, 4) },
};

const PIDS_PER_BITMAP = 32;

function encodeInteger(value: number, byteCount: number): number[] {
  const integer = Math.min(Math.max(Math.round(value), 0), 256 ** byteCount - 1);
  return Array.from({ length: byteCount }, (_, index) => (integer >>> (8 * (byteCount - 1 - index))) & 0xff);
}

function encodeSupportBitmap(bitmapPid: number, signals: readonly ObdSignal[]): number[] | null {
  const offsets = signals.map((signal) => ENCODINGS[signal].pid - bitmapPid).filter((offset) => offset > 0);
  if (bitmapPid > 0 && offsets.length === 0) return null;
  // The last bit stands for every PID beyond this bitmap.
  const bitValues = new Set(offsets.map((offset) => 2 ** Math.max(PIDS_PER_BITMAP - offset, 0)));
  return encodeInteger(
    [...bitValues].reduce((sum, bitValue) => sum + bitValue, 0),
    4,
  );
}

/** The data bytes with which the engine ECU answers `pid`, or null if it does not. */
export function encodePidData(
  pid: number,
  supportedSignals: readonly ObdSignal[],
  carState: ObdValues,
): number[] | null {
  if (pid % PIDS_PER_BITMAP === 0) return encodeSupportBitmap(pid, supportedSignals);
  const signal = supportedSignals.find((candidate) => ENCODINGS[candidate].pid === pid);
  if (!signal) return null;
  const value = carState[signal];
  return value === null ? null : ENCODINGS[signal].encode(value);
}
