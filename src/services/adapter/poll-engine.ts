import { FUEL_SIGNALS, selectSamplePids, type AdapterProfile } from '../../domain/obd/adapter-profile';
import { decodeValues } from '../../domain/obd/decode-values';
import type { PidReading } from '../../domain/obd/parse-obd-reply';
import { SIGNAL_DEFINITIONS, type Pid } from '../../domain/obd/pids';
import type { ObdSample, ObdSignal } from '../../domain/obd/sample';
import type { Clock } from '../../ports/clock';
import type { Elm327Client } from './elm327-client';

const SAMPLE_INTERVAL_MS = 1000;
const MAX_UNANSWERED_POLL_COUNT = 3;
/** Polling can keep a parked car's ECUs answering. This outlasts the 5 minutes that finish a trip. */
const MAX_STANDSTILL_MS = 330_000;
/** Without multi-PID requests the odometer costs a round trip of its own. */
const SAMPLES_PER_ODOMETER_REQUEST = 10;

export type PollingOutcome =
  'unanswered' | 'silent-in-motion' | 'silent-at-standstill' | 'standstill-timeout';

export interface PollingContext {
  client: Elm327Client;
  clock: Clock;
  onSample: (sample: ObdSample) => void;
}

async function requestPidsSingly(
  client: Elm327Client,
  supportedPids: readonly Pid[],
  includeOdometer: boolean,
): Promise<PidReading[]> {
  const readings: PidReading[] = [];

  async function requestSignal(signal: ObdSignal) {
    const { pid } = SIGNAL_DEFINITIONS[signal];
    if (supportedPids.includes(pid)) readings.push(...(await client.requestPids([pid])));
  }

  await requestSignal('rpm');
  await requestSignal('speedKmh');
  if (readings.length === 0) return readings;

  for (const signal of FUEL_SIGNALS) {
    await requestSignal(signal);
    if (decodeValues(readings)[signal] !== null) break;
  }
  if (includeOdometer) await requestSignal('odometerKm');
  return readings;
}

/** Emits one sample a second. A car that does not answer the first poll gets no second one. */
export async function pollEngine(
  { client, clock, onSample }: PollingContext,
  { supportedPids, supportsMultiPid }: AdapterProfile,
): Promise<PollingOutcome> {
  const samplePids = selectSamplePids(supportedPids);
  let sampleCount = 0;
  let unansweredPollCount = 0;
  let isMoving = false;
  let lastActiveAt = clock.getNow();

  while (true) {
    const requestedAt = clock.getNow();
    const readings = supportsMultiPid
      ? await client.requestPids(samplePids)
      : await requestPidsSingly(client, supportedPids, sampleCount % SAMPLES_PER_ODOMETER_REQUEST === 0);
    const sample = { ...decodeValues(readings), recordedAt: clock.getNow() };

    if (sample.rpm === null && sample.speedKmh === null) {
      unansweredPollCount += 1;
      if (sampleCount === 0) return 'unanswered';
      if (unansweredPollCount === MAX_UNANSWERED_POLL_COUNT) {
        return isMoving ? 'silent-in-motion' : 'silent-at-standstill';
      }
    } else {
      unansweredPollCount = 0;
      sampleCount += 1;
      isMoving = (sample.speedKmh ?? 0) > 0;
      if (isMoving || (sample.rpm ?? 0) > 0) lastActiveAt = sample.recordedAt;
      onSample(sample);
    }
    if (sample.recordedAt - lastActiveAt >= MAX_STANDSTILL_MS) return 'standstill-timeout';

    // The elapsed time is negative if the device's clock was set back.
    const elapsedMs = Math.max(0, clock.getNow() - requestedAt);
    await client.waitForDelay(Math.max(0, SAMPLE_INTERVAL_MS - elapsedMs));
  }
}
