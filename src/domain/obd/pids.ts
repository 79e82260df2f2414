import type { ObdSignal } from './sample';

/** A service 01 parameter id: two upper-case hex digits. */
export type Pid = string;

interface SignalDefinition {
  pid: Pid;
  /** The leading data bytes that hold the value, as one big-endian integer. */
  valueByteCount: number;
  /** The integer divided by this is the value. */
  divisor: number;
}

/** Source: SAE J1979. */
export const SIGNAL_DEFINITIONS: Record<ObdSignal, SignalDefinition> = {
  rpm: { pid: '0C', valueByteCount: 2, divisor: 4 },
  speedKmh: { pid: '0D', valueByteCount: 1, divisor: 1 },
  fuelRateLph: { pid: '5E', valueByteCount: 2, divisor: 20 },
  fuelRateGramsPerSecond: { pid: '9D', valueByteCount: 2, divisor: 50 },
  airflowGramsPerSecond: { pid: '10', valueByteCount: 2, divisor: 100 },
  absoluteLoadPercent: { pid: '43', valueByteCount: 2, divisor: 2.55 },
  odometerKm: { pid: 'A6', valueByteCount: 4, divisor: 10 },
};

/** Each of these is a bitmap of which of the next 32 PIDs are supported. The last covers the odometer. */
export const SUPPORT_BITMAP_PIDS: readonly Pid[] = ['00', '20', '40', '60', '80', 'A0'];

const PIDS_BY_DATA_BYTE_COUNT = [
  { byteCount: 1, pids: ['04', '05', '06', '07', '08', '09', '0A', '0B', '0D', '0E', '0F'] },
  { byteCount: 2, pids: ['02', '03', '0C', '10', '43', '5E'] },
  { byteCount: 4, pids: ['01', '9D', 'A6', ...SUPPORT_BITMAP_PIDS] },
];

/** A multi-PID message has no separators, so it can be read only as far as the lengths are known. */
export function getDataByteCount(pid: Pid): number | undefined {
  return PIDS_BY_DATA_BYTE_COUNT.find(({ pids }) => pids.includes(pid))?.byteCount;
}

export function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** All bits set means "not available": some cars report 255 km/h with the engine off. */
export function decodeSignal(signal: ObdSignal, dataHex: string): number | null {
  const { valueByteCount, divisor } = SIGNAL_DEFINITIONS[signal];
  const integer = parseInt(dataHex.slice(0, valueByteCount * 2), 16);
  return integer === 256 ** valueByteCount - 1 ? null : integer / divisor;
}

/** The most significant bit stands for the PID after `bitmapPid`. */
export function decodeSupportBitmap(bitmapPid: Pid, dataHex: string): Pid[] {
  const firstPidNumber = parseInt(bitmapPid, 16) + 1;
  const bits = parseInt(dataHex, 16).toString(2).padStart(32, '0');
  return [...bits].flatMap((bit, index) => (bit === '1' ? [formatHex(firstPidNumber + index, 2)] : []));
}
