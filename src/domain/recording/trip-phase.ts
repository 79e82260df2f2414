import { MS_PER_MINUTE } from '../calendar-date';
import type { ObdSample } from '../obd/sample';
import { MAX_WALKING_SPEED_KMH, PARKED_TIMEOUT_MS } from './gps-fix';
import type { GpsStep } from './gps-track';
import {
  addGpsStep,
  addObdSample,
  createLiveTrip,
  getCurrentSpeedKmh,
  getLastActivityAt,
  getTimeoutMs,
  isAdapterResponding,
  type AdapterSearch,
  type LiveTrip,
} from './live-trip';
import { isContinuous } from './reading';
import type { RecordingVehicle } from './recording-vehicle';
import {
  updateStartDetection,
  INITIAL_START_DETECTION,
  isStartDetected,
  type StartDetection,
} from './start-detection';
import { isStopConfirmedByObd } from './trip-distance';

export type TripPhase =
  | { kind: 'parked' }
  /** GPS shows movement that is not a trip yet. It is measured already, so that the trip includes it. */
  | { kind: 'detecting'; trip: LiveTrip; detection: StartDetection }
  | { kind: 'live'; trip: LiveTrip }
  /** The user stopped the trip, and the drive or the idling that goes on must not start another. */
  | { kind: 'suppressed'; activity: 'driving' | 'idling'; lastActivityAt: number };

export interface PhaseTransition {
  phase: TripPhase;
  closedTrip?: LiveTrip | null;
}

export interface GpsContext {
  /** The vehicle that a GPS trip is recorded for, and the state of the search for its adapter. */
  vehicle: RecordingVehicle;
  adapterSearch: AdapterSearch;
}

export const PARKED_PHASE: TripPhase = { kind: 'parked' };

const MAX_IDENTIFICATION_DELAY_MS = MS_PER_MINUTE;

export function getLiveTrip(phase: TripPhase): LiveTrip | null {
  return phase.kind === 'live' ? phase.trip : null;
}

export function closePhase(phase: TripPhase): PhaseTransition {
  return { phase: PARKED_PHASE, closedTrip: getLiveTrip(phase) };
}

export function isPhaseExpired(phase: TripPhase, now: number): boolean {
  if (phase.kind === 'parked') return false;
  const lastActivityAt = phase.kind === 'suppressed' ? phase.lastActivityAt : getLastActivityAt(phase.trip);
  const timeoutMs = phase.kind === 'live' ? getTimeoutMs(phase.trip) : PARKED_TIMEOUT_MS;
  return now - lastActivityAt >= timeoutMs;
}

/** Whether an adapter that first answers at `now` is in the vehicle that makes the GPS trip. */
function isAwaitingAdapter({ sampledAt, distance }: LiveTrip, now: number): boolean {
  return sampledAt === null && now - (distance.movement?.endAt ?? now) <= MAX_IDENTIFICATION_DELAY_MS;
}

export function applyObdSample(
  phase: TripPhase,
  sample: ObdSample,
  vehicle: RecordingVehicle,
): PhaseTransition {
  const now = sample.recordedAt;
  const isMoving = (sample.speedKmh ?? 0) > 0;
  const continueTrip = (trip: LiveTrip): TripPhase => ({
    kind: 'live',
    trip: addObdSample(trip, sample, vehicle),
  });

  if (phase.kind === 'live' && phase.trip.sampledAt !== null) {
    if (phase.trip.vehicle.id === vehicle.id) return { phase: continueTrip(phase.trip) };
    const isFirstToMove = isMoving && phase.trip.distance.movement === null;
    if (isAdapterResponding(phase.trip, now) && !isFirstToMove) return { phase };
  }
  if (!isMoving && !sample.rpm) return { phase };
  if (phase.kind === 'suppressed' && (phase.activity === 'driving' || !isMoving)) {
    return { phase: { ...phase, lastActivityAt: isMoving ? now : phase.lastActivityAt } };
  }
  if ('trip' in phase && isAwaitingAdapter(phase.trip, now)) return { phase: continueTrip(phase.trip) };
  return { ...closePhase(phase), phase: continueTrip(createLiveTrip(vehicle, now)) };
}

/** The adapter stopped responding at a standstill and the driver left, so `step` is on a bus or a train. */
function isInAnotherVehicle({ distance }: LiveTrip, step: GpsStep): boolean {
  const { obdSpeed } = distance;
  const isParked = obdSpeed !== null && isStopConfirmedByObd(distance) && !isContinuous(obdSpeed, step.endAt);
  return isParked && step.slowProgressAt !== null && step.distanceKm > 0;
}

export function applyGpsStep(phase: TripPhase, step: GpsStep, context: GpsContext): PhaseTransition {
  if (phase.kind === 'live') {
    if (step.startAt - getLastActivityAt(phase.trip) >= PARKED_TIMEOUT_MS) {
      // The trip outlasted the parked timeout as a possible tunnel, and `step` does not continue it.
      return { ...applyGpsStep(PARKED_PHASE, step, context), closedTrip: phase.trip };
    }
    if (isInAnotherVehicle(phase.trip, step)) return closePhase(phase);
    return { phase: { kind: 'live', trip: addGpsStep(phase.trip, step, context.adapterSearch) } };
  }
  if (phase.kind !== 'detecting' && step.distanceKm === 0) return { phase };
  if (phase.kind === 'suppressed' && phase.activity === 'driving') {
    return { phase: { ...phase, lastActivityAt: step.endAt } };
  }

  const candidate =
    phase.kind === 'detecting'
      ? phase
      : { trip: createLiveTrip(context.vehicle, step.endAt), detection: INITIAL_START_DETECTION };
  const trip = addGpsStep(candidate.trip, step, context.adapterSearch);
  const detection = updateStartDetection(candidate.detection, step);
  if (isStartDetected(detection, step.endAt)) return { phase: { kind: 'live', trip } };
  return { phase: { kind: 'detecting', trip, detection } };
}

export function applyUserStart(phase: TripPhase, vehicle: RecordingVehicle, now: number): TripPhase {
  if (phase.kind === 'live') return phase;
  const trip = phase.kind === 'detecting' ? phase.trip : createLiveTrip(vehicle, now);
  return { kind: 'live', trip: { ...trip, vehicle, createdAt: now, isStartedByUser: true } };
}

export function applyUserStop(phase: TripPhase, now: number): PhaseTransition {
  if (phase.kind !== 'live') return { phase };
  const activity = (getCurrentSpeedKmh(phase.trip, now) ?? 0) > MAX_WALKING_SPEED_KMH ? 'driving' : 'idling';
  return { phase: { kind: 'suppressed', activity, lastActivityAt: now }, closedTrip: phase.trip };
}
