import { SIGNAL_DEFINITIONS, type Pid } from './pids';
import type { ObdSignal } from './sample';

/** The ATSP argument that makes the adapter search for the protocol. */
export const AUTOMATIC_PROTOCOL = '0';

/** SAE J1850, ISO 9141 and KWP 2000, which allow one PID in a request. */
export const PRE_CAN_PROTOCOLS: readonly string[] = ['1', '2', '3', '4', '5'];

/** In order of preference. */
export const FUEL_SIGNALS: readonly ObdSignal[] = [
  'fuelRateLph',
  'fuelRateGramsPerSecond',
  'airflowGramsPerSecond',
  'absoluteLoadPercent',
];

const MAX_PIDS_PER_REQUEST = 6;

/** What one car and one adapter support together. It is cached so that a reconnect skips discovery. */
export interface AdapterProfile {
  /** The ELM327 protocol digit. */
  protocol: string;
  supportedPids: Pid[];
  supportsMultiPid: boolean;
}

/** The PIDs of the one request that gives a whole sample. */
export function selectSamplePids(supportedPids: readonly Pid[]): Pid[] {
  const signals: ObdSignal[] = ['rpm', 'speedKmh', 'odometerKm', ...FUEL_SIGNALS];
  return signals
    .map((signal) => SIGNAL_DEFINITIONS[signal].pid)
    .filter((pid) => supportedPids.includes(pid))
    .slice(0, MAX_PIDS_PER_REQUEST);
}
