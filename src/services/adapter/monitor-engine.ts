import { selectAdapterProfile, upsertAdapterProfile } from '../../database/adapter-profiles';
import { runBatch, type Database } from '../../database/database';
import { MS_PER_DAY } from '../../domain/calendar-date';
import { parseVoltage } from '../../domain/obd/elm327-text';
import type { PairedAdapter } from './paired-adapter';
import { discoverProfile, initializeAdapter } from './discover-profile';
import type { Elm327Client } from './elm327-client';
import { pollEngine, type PollingContext, type PollingOutcome } from './poll-engine';

const VOLTAGE_INTERVAL_MS = 2000;
/** A rise, not a level, because the voltmeter of a clone is uncalibrated. */
const ENGINE_START_RISE_VOLTS = 0.5;
/** A battery at rest is about a volt below this, and an alternator above it. */
const MIN_CHARGING_VOLTS = 13.7;
/** Any command keeps the adapter awake at about 55 mA, which would drain the battery of an unused car. */
const MAX_VOLTAGE_POLLING_MS = MS_PER_DAY;
/** The voltage rises only once, and the ECU may still be booting then. */
const VOLTAGE_RISE_RETRY_COUNT = 2;
/** No voltage rise follows when a car that is still running goes silent. */
const INTERRUPTION_RETRY_COUNT = 10;
const PROBE_RETRY_DELAY_MS = 3000;
const MIN_MOVEMENT_PROBE_INTERVAL_MS = 10_000;

type ProbeTrigger = 'connect' | 'voltage-rise' | 'movement';

interface MonitorContext extends PollingContext {
  adapter: PairedAdapter;
  database: Database;
  /** Epoch ms of the latest GPS movement. */
  getLastMovementAt: () => number;
  /** The adapter answers, and no samples are being read. */
  onEngineSilent: () => void;
}

/** The adapter measures this at the socket, without using the car's bus. */
async function readVoltage(client: Elm327Client): Promise<number | null> {
  return parseVoltage(await client.sendAtCommand('ATRV'));
}

/** Probes the car once and, if it responds, keeps polling. */
async function probeAndPoll(context: MonitorContext, trigger: ProbeTrigger): Promise<PollingOutcome> {
  const { client, database, adapter } = context;
  const cachedProfile = await selectAdapterProfile(database, adapter.vehicleId);
  if (cachedProfile) {
    await initializeAdapter(client, cachedProfile.protocol);
    const outcome = await pollEngine(context, cachedProfile);
    // Only the silence of a moving car suggests that the profile is out of date.
    if (outcome !== 'unanswered' || trigger !== 'movement') return outcome;
  }

  const discovery = await discoverProfile(client);
  if (!discovery) return 'unanswered';
  if (discovery.isComplete) {
    await runBatch(database, [upsertAdapterProfile(database, adapter.vehicleId, discovery.profile)]);
  }
  return pollEngine(context, discovery.profile);
}

async function isStillRunning(client: Elm327Client, outcome: PollingOutcome): Promise<boolean> {
  if (outcome !== 'silent-at-standstill') return outcome === 'silent-in-motion';
  const voltage = await readVoltage(client);
  return voltage !== null && voltage >= MIN_CHARGING_VOLTS;
}

async function probeWithRetries(context: MonitorContext, trigger: ProbeTrigger): Promise<void> {
  let remainingRetryCount = trigger === 'voltage-rise' ? VOLTAGE_RISE_RETRY_COUNT : 0;
  while (true) {
    const outcome = await probeAndPoll(context, trigger);
    if (outcome !== 'unanswered') {
      remainingRetryCount = (await isStillRunning(context.client, outcome)) ? INTERRUPTION_RETRY_COUNT : 0;
    }
    if (remainingRetryCount === 0) return;
    remainingRetryCount -= 1;
    await context.client.waitForDelay(PROBE_RETRY_DELAY_MS);
  }
}

async function waitForProbeTrigger(
  { client, clock, getLastMovementAt }: MonitorContext,
  initialVoltage: number | null,
): Promise<ProbeTrigger> {
  const startedAt = clock.getNow();
  let lowestVoltage = initialVoltage ?? Infinity;

  while (true) {
    const elapsedMs = clock.getNow() - startedAt;
    if (elapsedMs >= MIN_MOVEMENT_PROBE_INTERVAL_MS && getLastMovementAt() >= startedAt) return 'movement';

    const voltage = elapsedMs < MAX_VOLTAGE_POLLING_MS ? await readVoltage(client) : null;
    if (voltage !== null) {
      if (voltage - lowestVoltage >= ENGINE_START_RISE_VOLTS) return 'voltage-rise';
      lowestVoltage = Math.min(lowestVoltage, voltage);
    }
    await client.waitForDelay(VOLTAGE_INTERVAL_MS);
  }
}

/**
 * Reads samples whenever the car runs, and rejects when the connection ends. A parked car's bus is not
 * polled, because requests can keep its ECUs awake or set off its alarm.
 */
export async function monitorEngine(context: MonitorContext): Promise<never> {
  let trigger: ProbeTrigger = 'connect';
  while (true) {
    // Read before the probe, so that an engine start during a failed probe still shows as a rise.
    const voltage = await readVoltage(context.client);
    context.onEngineSilent();
    await probeWithRetries(context, trigger);
    context.onEngineSilent();
    trigger = await waitForProbeTrigger(context, voltage);
  }
}
