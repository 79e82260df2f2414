import { runBatch } from '../../database/database';
import { deleteCheckpoint, selectCheckpoint, upsertCheckpoint } from '../../database/recorder-checkpoints';
import { deleteTripSamples, insertTripSample, type TripSample } from '../../database/trip-samples';
import {
  advanceTrip,
  INITIAL_RECORDING_STATE,
  type RecordingEvent,
  type RecordingState,
} from '../../domain/recording/advance-trip';
import { calculateFuelRate } from '../../domain/recording/fuel-rate';
import { createSerialQueue } from '../../domain/serial-queue';
import { buildRecordedTripStatements } from '../recorded-trips';
import type { ServiceContext } from '../service-context';

function removeOldestTrip(state: RecordingState): RecordingState {
  return { ...state, finishedTrips: state.finishedTrips.slice(1) };
}

/**
 * Holds the recording state. Every write includes the checkpoint in its transaction, so a process that is
 * killed at any point neither loses nor repeats a trip.
 */
export function createRecordingStore(context: ServiceContext) {
  const { database } = context;
  const enqueueWrite = createSerialQueue();
  let state = INITIAL_RECORDING_STATE;
  let savedState = state;
  let unsavedSamples: TripSample[] = [];
  let hasWriteFailed = false;

  async function writeFinishedTrips() {
    // One transaction a trip, because a trip's purpose and toll depend on the trips stored before it.
    for (const trip of state.finishedTrips) {
      await context.write([
        ...(await buildRecordedTripStatements(context, trip)),
        deleteTripSamples(database),
        upsertCheckpoint(database, removeOldestTrip(state)),
      ]);
      state = removeOldestTrip(state);
    }
  }

  async function writeCheckpoint() {
    const checkpoint = state;
    const sampleStatements = unsavedSamples.splice(0).map((sample) => insertTripSample(database, sample));
    const hasTripEnded = savedState.phase.kind === 'live' && checkpoint.phase.kind !== 'live';
    // Not `context.write`, which would reload every screen each second.
    await runBatch(database, [
      ...(hasTripEnded ? [deleteTripSamples(database)] : sampleStatements),
      upsertCheckpoint(database, checkpoint),
    ]);
    savedState = checkpoint;
  }

  async function writeChanges() {
    if (state === savedState) return;
    try {
      await writeFinishedTrips();
      await writeCheckpoint();
      hasWriteFailed = false;
    } catch (error) {
      if (!hasWriteFailed) context.reportError(error);
      hasWriteFailed = true;
      unsavedSamples = [];
    }
  }

  return {
    getState: () => state,
    hasWriteFailed: () => hasWriteFailed,

    async loadCheckpoint() {
      savedState = (await selectCheckpoint(database)) ?? INITIAL_RECORDING_STATE;
      state = savedState;
    },

    applyEvent(event: RecordingEvent, now: number) {
      state = advanceTrip(state, event, now);
      if (state.phase.kind !== 'live') {
        unsavedSamples = [];
      } else if (event.kind === 'sample') {
        const fuelRateLph = calculateFuelRate(event.sample, event.vehicle)?.value ?? null;
        unsavedSamples.push({ ...event.sample, fuelRateLph });
      }
    },

    /** Events that arrive during a write share the next one. Never rejects: after a failure the state stays in memory. */
    saveChanges: () => enqueueWrite(writeChanges),

    discardState: () =>
      enqueueWrite(async () => {
        await runBatch(database, [deleteTripSamples(database), deleteCheckpoint(database)]);
        savedState = INITIAL_RECORDING_STATE;
        state = savedState;
        hasWriteFailed = false;
      }),
  };
}
