import { MS_PER_MINUTE } from '../calendar-date';
import type { ObdSample } from '../obd/sample';
import type { RecordedTrip } from '../trips/recorded-trip';
import {
  updateDepartureDetection,
  classifyDisplacement,
  getMaxWakeUpKm,
  INITIAL_DEPARTURE_DETECTION,
  startVerification,
  type DepartureDetection,
} from './departure-detection';
import { createGpsFilter, filterFix, type GpsFilter } from './gps-filter';
import { isAccurateFix, isValidFix, type GpsFix } from './gps-fix';
import type { RecordingVehicle } from './recording-vehicle';
import { summarizeTrip } from './summarize-trip';
import { getEndPosition, isStopConfirmedByObd, type TripDistance } from './trip-distance';
import {
  applyGpsStep,
  applyObdSample,
  applyUserStart,
  applyUserStop,
  closePhase,
  isPhaseExpired,
  PARKED_PHASE,
  type GpsContext,
  type PhaseTransition,
  type TripPhase,
} from './trip-phase';

/** The recorder's complete state. It is plain JSON, so that it can be stored as the checkpoint. */
export interface RecordingState {
  phase: TripPhase;
  gpsFilter: GpsFilter | null;
  departure: DepartureDetection;
  /** Trips that the caller has yet to store and remove from this list, oldest first. */
  finishedTrips: RecordedTrip[];
  /** Epoch ms at which the last trip ended. A late fix from before then belongs to that trip. */
  countedUntil: number;
  /** Epoch ms of the last event other than a tick. */
  updatedAt: number;
}

export type RecordingEvent =
  | { kind: 'tick' }
  | { kind: 'sample'; sample: ObdSample; vehicle: RecordingVehicle }
  | ({ kind: 'fixes'; fixes: GpsFix[] } & GpsContext)
  | { kind: 'geofence-exit' }
  | { kind: 'user-start'; vehicle: RecordingVehicle }
  | { kind: 'user-stop' }
  /** The trip's vehicle was archived or deleted. */
  | { kind: 'vehicle-removed' };

export const INITIAL_RECORDING_STATE: RecordingState = {
  phase: PARKED_PHASE,
  gpsFilter: null,
  departure: INITIAL_DEPARTURE_DETECTION,
  finishedTrips: [],
  countedUntil: 0,
  updatedAt: 0,
};

/** After the clock is set back by more than this, stored timestamps cannot be compared with new ones. */
const MAX_CLOCK_CORRECTION_MS = MS_PER_MINUTE;

function getFilterAfterTrip(filter: GpsFilter | null, distance: TripDistance): GpsFilter | null {
  // Without an end position the last fix is inside the closed trip, and must not start the next one.
  if (!filter || !getEndPosition(distance)) return null;
  // After a stop that the adapter measured, the phone's displacement is neither a tunnel nor a queue.
  return isStopConfirmedByObd(distance) ? createGpsFilter(filter.track.latest) : filter;
}

function applyTransition(state: RecordingState, { phase, closedTrip }: PhaseTransition): RecordingState {
  if (!closedTrip) return { ...state, phase };

  const recordedTrip = summarizeTrip(closedTrip);
  const parkedPosition = getEndPosition(closedTrip.distance);
  return {
    ...state,
    phase,
    gpsFilter: getFilterAfterTrip(state.gpsFilter, closedTrip.distance),
    departure: { ...state.departure, parkedPosition, verifyUntil: null },
    finishedTrips: recordedTrip ? [...state.finishedTrips, recordedTrip] : state.finishedTrips,
    countedUntil: recordedTrip?.endAt ?? state.countedUntil,
  };
}

/** Timeouts are derived from timestamps, because timers run late or never in the background. */
function applyTimeouts(state: RecordingState, now: number): RecordingState {
  const nextState = isPhaseExpired(state.phase, now)
    ? applyTransition(state, closePhase(state.phase))
    : state;
  const { departure } = nextState;
  if (departure.verifyUntil === null || now < departure.verifyUntil) return nextState;
  return { ...nextState, departure: { ...departure, verifyUntil: null } };
}

export function hasPendingTimeout({ phase, departure }: RecordingState): boolean {
  return phase.kind !== 'parked' || departure.verifyUntil !== null;
}

function applyFix(state: RecordingState, fix: GpsFix, context: GpsContext): RecordingState {
  const { departure, phase } = state;
  const { filter, steps } = filterFix(state.gpsFilter, fix, getMaxWakeUpKm(departure));
  // A walk that only coarse fixes saw must not be counted later as a drive before a late wake-up.
  const isLastPositionStale =
    phase.kind === 'parked' && !isAccurateFix(fix) && classifyDisplacement(departure, fix) === 'slow';
  const trackedState = {
    ...state,
    gpsFilter: isLastPositionStale ? null : filter,
    departure: updateDepartureDetection(departure, fix),
  };
  return steps
    .filter((step) => step.endAt > state.countedUntil)
    .reduce(
      (nextState, step) => applyTransition(nextState, applyGpsStep(nextState.phase, step, context)),
      trackedState,
    );
}

/** Applies each fix at its own time, so that a late batch gives the same trips as prompt fixes. */
function applyFixes(
  state: RecordingState,
  fixes: GpsFix[],
  context: GpsContext,
  now: number,
): RecordingState {
  return fixes
    .filter(isValidFix)
    .map((fix) => ({ ...fix, recordedAt: Math.min(fix.recordedAt, now) }))
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .reduce((nextState, fix) => applyFix(applyTimeouts(nextState, fix.recordedAt), fix, context), state);
}

function applyEvent(previousState: RecordingState, event: RecordingEvent, now: number): RecordingState {
  if (event.kind === 'fixes') return applyTimeouts(applyFixes(previousState, event.fixes, event, now), now);

  const state = applyTimeouts(previousState, now);
  switch (event.kind) {
    case 'tick':
      return state;
    case 'sample':
      return applyTransition(state, applyObdSample(state.phase, event.sample, event.vehicle));
    case 'geofence-exit':
      return { ...state, departure: startVerification(state.departure, now) };
    case 'user-start':
      return {
        ...state,
        phase: applyUserStart(state.phase, event.vehicle, now),
        // GPS may have been off, so the last fix is not where this trip starts.
        gpsFilter: state.phase.kind === 'parked' ? null : state.gpsFilter,
      };
    case 'user-stop':
      return applyTransition(state, applyUserStop(state.phase, now));
    case 'vehicle-removed':
      return applyTransition(state, closePhase(state.phase));
  }
}

/** Applies `event` at the epoch ms `now`. Returns `state` itself for a tick that changes nothing. */
export function advanceTrip(state: RecordingState, event: RecordingEvent, now: number): RecordingState {
  if (now < state.updatedAt - MAX_CLOCK_CORRECTION_MS) {
    const { finishedTrips } = applyTransition(state, closePhase(state.phase));
    return advanceTrip({ ...INITIAL_RECORDING_STATE, finishedTrips }, event, now);
  }

  const nextState = applyEvent(state, event, now);
  return event.kind === 'tick' ? nextState : { ...nextState, updatedAt: now };
}
