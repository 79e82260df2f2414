import { MS_PER_SECOND } from '../calendar-date';
import type { ObdSample } from '../obd/sample';
import { advanceTrip, type RecordingState } from './advance-trip';
import { getLiveTrip } from './trip-phase';

/** Bounds the age of the stored position, which samples cannot restore. */
const MAX_CHECKPOINT_AGE_MS = 10 * MS_PER_SECOND;

/** Whether a trip has started or finished since `checkpoint`. */
export function hasLiveTripChanged(checkpoint: RecordingState, state: RecordingState): boolean {
  return getLiveTrip(checkpoint.phase)?.createdAt !== getLiveTrip(state.phase)?.createdAt;
}

/** False only while `checkpoint` and the samples after it give the totals of `state`. */
export function isCheckpointDue(checkpoint: RecordingState, state: RecordingState, now: number): boolean {
  const savedTrip = getLiveTrip(checkpoint.phase);
  const trip = getLiveTrip(state.phase);
  if (!savedTrip || !trip || savedTrip.sampledAt === null) return true;
  return (
    hasLiveTripChanged(checkpoint, state) ||
    trip.vehicle !== savedTrip.vehicle ||
    trip.distance.gpsKm !== savedTrip.distance.gpsKm ||
    now - checkpoint.updatedAt >= MAX_CHECKPOINT_AGE_MS
  );
}

/** The state at launch. `samples` are those stored after `checkpoint`, oldest first. */
export function restoreState(checkpoint: RecordingState, samples: ObdSample[]): RecordingState {
  const trip = getLiveTrip(checkpoint.phase);
  if (!trip) return checkpoint;

  // With its last GPS speed, the trip would take the process's downtime for a tunnel.
  let state: RecordingState = { ...checkpoint, phase: { kind: 'live', trip: { ...trip, gpsSpeed: null } } };
  for (const sample of samples) {
    state = advanceTrip(state, { kind: 'sample', sample, vehicle: trip.vehicle }, sample.recordedAt);
  }
  return state;
}
