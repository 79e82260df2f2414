import { runBatch } from '../../database/database';
import { deleteCheckpoint, selectCheckpoint, upsertCheckpoint } from '../../database/recorder-checkpoints';
import {
  deleteTripSamples,
  prepareTripSampleInsert,
  selectTripSamplesAfter,
} from '../../database/trip-samples';
import type { ObdSample } from '../../domain/obd/sample';
import {
  advanceTrip,
  INITIAL_RECORDING_STATE,
  type RecordingEvent,
  type RecordingState,
} from '../../domain/recording/advance-trip';
import { hasLiveTripChanged, isCheckpointDue, restoreState } from '../../domain/recording/checkpoint';
import { getLiveTrip } from '../../domain/recording/trip-phase';
import { createSerialQueue } from '../../domain/serial-queue';
import { buildRecordedTripStatements } from '../recorded-trips';
import type { ServiceContext } from '../service-context';

function removeOldestTrip(state: RecordingState): RecordingState {
  return { ...state, finishedTrips: state.finishedTrips.slice(1) };
}

/**
 * Holds the recording state. The checkpoint and the samples stored after it restore the live trip, and a finished
 * trip leaves the checkpoint in the transaction that inserts it, so a kill neither loses nor repeats a trip.
 */
export function createRecordingStore(context: ServiceContext) {
  const { database, ports } = context;
  const insertTripSample = prepareTripSampleInsert(database);
  const enqueueWrite = createSerialQueue();
  let state = INITIAL_RECORDING_STATE;
  let savedState = state;
  let unsavedSamples: ObdSample[] = [];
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

  async function writeCheckpoint(checkpoint: RecordingState) {
    // Not `context.write`, which would reload every screen.
    await runBatch(database, [
      ...(hasLiveTripChanged(savedState, checkpoint) ? [deleteTripSamples(database)] : []),
      upsertCheckpoint(database, checkpoint),
    ]);
    savedState = checkpoint;
  }

  async function writeLiveState() {
    const samples = unsavedSamples.splice(0);
    // A failed write has dropped samples, so only a checkpoint can store their totals.
    if (hasWriteFailed || isCheckpointDue(savedState, state, ports.clock.getNow()))
      await writeCheckpoint(state);
    for (const sample of samples) await insertTripSample(sample);
  }

  async function writeChanges() {
    if (state === savedState) return;
    try {
      await writeFinishedTrips();
      await writeLiveState();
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
      const sampledAt = getLiveTrip(savedState.phase)?.sampledAt;
      state = restoreState(savedState, sampledAt ? await selectTripSamplesAfter(database, sampledAt) : []);
    },

    applyEvent(event: RecordingEvent, now: number) {
      const previousState = state;
      state = advanceTrip(state, event, now);
      if (hasLiveTripChanged(previousState, state)) unsavedSamples = [];
      if (event.kind === 'sample' && event.vehicle.id === getLiveTrip(state.phase)?.vehicle.id) {
        unsavedSamples.push(event.sample);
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
