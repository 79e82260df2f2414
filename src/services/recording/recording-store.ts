import { runBatch, type Statement } from '../../database/database';
import { deleteCheckpoint, selectCheckpoint, upsertCheckpoint } from '../../database/recorder-checkpoints';
import { deleteTripSamples, insertTripSample } from '../../database/trip-samples';
import {
  advanceTrip,
  INITIAL_RECORDING_STATE,
  type RecordingEvent,
} from '../../domain/recording/advance-trip';
import { calculateFuelRate } from '../../domain/recording/fuel-rate';
import { buildRecordedTripStatements } from '../recorded-trips';
import type { ServiceContext } from '../service-context';

/**
 * Holds the recording state and stores each change in one transaction, so that a process that is killed
 * at any point neither loses nor repeats a trip. Calls must not overlap.
 */
export function createRecordingStore(context: ServiceContext) {
  const { database } = context;
  let state = INITIAL_RECORDING_STATE;
  let savedState = state;

  function buildSampleStatements(event: RecordingEvent): Statement[] {
    if (state.phase.kind !== 'live')
      return savedState.phase.kind === 'live' ? [deleteTripSamples(database)] : [];
    if (event.kind !== 'sample') return [];
    const { recordedAt, rpm, speedKmh } = event.sample;
    const fuelRateLph = calculateFuelRate(event.sample, event.vehicle)?.value ?? null;
    return [insertTripSample(database, { recordedAt, rpm, speedKmh, fuelRateLph })];
  }

  async function saveFinishedTrips() {
    // One transaction a trip, because a trip's purpose and toll depend on the trips stored before it.
    for (const trip of state.finishedTrips) {
      const nextState = { ...state, finishedTrips: state.finishedTrips.slice(1) };
      const tripStatements = await buildRecordedTripStatements(context, trip);
      await context.write([
        ...tripStatements,
        deleteTripSamples(database),
        upsertCheckpoint(database, nextState),
      ]);
      state = nextState;
    }
  }

  return {
    getState: () => state,
    hasWriteFailed: () => state !== savedState,

    async loadCheckpoint() {
      savedState = (await selectCheckpoint(database)) ?? INITIAL_RECORDING_STATE;
      state = savedState;
    },

    /** If the write fails, recording goes on in memory and the next event writes again. */
    async applyEvent(event: RecordingEvent, now: number) {
      const wasSaved = state === savedState;
      state = advanceTrip(state, event, now);
      if (state === savedState) return;
      try {
        await saveFinishedTrips();
        // Not `context.write`, which would reload every screen each second.
        await runBatch(database, [...buildSampleStatements(event), upsertCheckpoint(database, state)]);
        savedState = state;
      } catch (error) {
        if (wasSaved) context.reportError(error);
      }
    },

    async discardState() {
      await runBatch(database, [deleteTripSamples(database), deleteCheckpoint(database)]);
      savedState = INITIAL_RECORDING_STATE;
      state = savedState;
    },
  };
}
