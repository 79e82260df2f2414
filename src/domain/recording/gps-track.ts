import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../calendar-date';
import { calculateDistanceKm, type Coordinates } from '../coordinates';
import { updateSlowMovement, NO_SLOW_MOVEMENT, type SlowMovement } from './slow-movement';
import {
  calculateSpeedKmh,
  getDriftRadiusKm,
  getMeasuredSpeedKmh,
  MAX_TUNNEL_MS,
  MAX_WALKING_SPEED_KMH,
  MIN_DRIVING_SPEED_KMH,
  PARKED_TIMEOUT_MS,
  type GpsFix,
} from './gps-fix';

/** Separates a vehicle's movement from parked drift and walking. */
export interface GpsTrack {
  latest: GpsFix;
  /** Distance is counted up to here. */
  origin: GpsFix;
  /** Epoch ms. Until then slow movement leaves `origin` in position, and is counted if driving resumes. */
  originExpiresAt: number;
  /** The last fix at rest or at walking speed. */
  rest: GpsFix;
  slowMovement: SlowMovement;
  /** Null unless the step to `latest` was movement. */
  motion: {
    stepStart: Coordinates;
    speedKmh: number;
    /** Epoch ms of the last step above walking speed. */
    aboveWalkingAt: number;
  } | null;
}

/** The movement that one fix adds. `distanceKm` and `speedKmh` are 0 if the vehicle is not moving. */
export interface GpsStep {
  start: Coordinates;
  end: Coordinates;
  /** Epoch ms. */
  startAt: number;
  /** Epoch ms. */
  endAt: number;
  distanceKm: number;
  speedKmh: number;
  /** Epoch ms of the last progress at walking speed, which postpones the trip's timeout. */
  slowProgressAt: number | null;
}

const MIN_MOVING_SPEED_KMH = 3;
/** How long a vehicle that slows to walking speed without stopping still counts as moving. */
const MAX_DECELERATION_MS = 30 * MS_PER_SECOND;
/** How soon driving must be seen after a gap in fixes for the distance across the gap to count. */
const GAP_CONFIRMATION_MS = MS_PER_MINUTE;

export function createGpsTrack(fix: GpsFix): GpsTrack {
  return {
    latest: fix,
    origin: fix,
    originExpiresAt: fix.recordedAt,
    rest: fix,
    slowMovement: NO_SLOW_MOVEMENT,
    motion: null,
  };
}

function isTurnOver90Degrees(start: Coordinates, corner: Coordinates, end: Coordinates): boolean {
  const rightAngleKm = Math.hypot(calculateDistanceKm(start, corner), calculateDistanceKm(corner, end));
  return calculateDistanceKm(start, end) < rightAngleKm;
}

/** Drift changes direction with nearly every fix, and a vehicle does not. */
function isStillMoving({ motion, latest }: GpsTrack, fix: GpsFix, speedKmh: number): boolean {
  if (!motion || isTurnOver90Degrees(motion.stepStart, latest, fix)) return false;
  return speedKmh > MAX_WALKING_SPEED_KMH || fix.recordedAt - motion.aboveWalkingAt <= MAX_DECELERATION_MS;
}

function isDeparting({ rest }: GpsTrack, fix: GpsFix): boolean {
  if ((fix.speedKmh ?? 0) > MAX_WALKING_SPEED_KMH) return true;
  const isBeyondDrift = calculateDistanceKm(rest, fix) > getDriftRadiusKm(rest, fix);
  return isBeyondDrift && calculateSpeedKmh(rest, fix) > MAX_WALKING_SPEED_KMH;
}

function createStep({ origin, rest, slowMovement }: GpsTrack, fix: GpsFix, speedKmh: number): GpsStep {
  const unobservedMs = (calculateDistanceKm(origin, rest) / MIN_DRIVING_SPEED_KMH) * MS_PER_HOUR;
  return {
    start: { lat: origin.lat, lng: origin.lng },
    end: { lat: fix.lat, lng: fix.lng },
    startAt: Math.max(origin.recordedAt, Math.round(rest.recordedAt - unobservedMs)),
    endAt: fix.recordedAt,
    distanceKm: speedKmh > 0 ? calculateDistanceKm(origin, fix) : 0,
    speedKmh,
    slowProgressAt: slowMovement.progressAt,
  };
}

function isTunnelExit({ latest, motion }: GpsTrack, fix: GpsFix): boolean {
  return (
    motion !== null &&
    fix.recordedAt - latest.recordedAt <= MAX_TUNNEL_MS &&
    calculateSpeedKmh(latest, fix) >= MIN_DRIVING_SPEED_KMH
  );
}

/** The part of the time before `fix` that driving on at the last speed does not explain. */
function estimateStopMs(track: GpsTrack, fix: GpsFix): number {
  const { latest, motion } = track;
  const elapsedMs = fix.recordedAt - latest.recordedAt;
  if (!motion || !isTunnelExit(track, fix)) return elapsedMs;
  return elapsedMs - (calculateDistanceKm(latest, fix) / motion.speedKmh) * MS_PER_HOUR;
}

/** Keeps the position before the gap as the origin if a slow tunnel or a late wake-up explains the distance. */
function resumeAfterGap(track: GpsTrack, fix: GpsFix, maxWakeUpKm: number): GpsTrack {
  const { latest } = track;
  if (!isTunnelExit(track, fix) && calculateDistanceKm(latest, fix) > maxWakeUpKm) return createGpsTrack(fix);
  return { ...createGpsTrack(fix), origin: latest, originExpiresAt: fix.recordedAt + GAP_CONFIRMATION_MS };
}

function addStationaryFix(track: GpsTrack, fix: GpsFix, isAtRest: boolean): GpsTrack {
  const walkedKm = (MAX_WALKING_SPEED_KMH * (fix.recordedAt - track.rest.recordedAt)) / MS_PER_HOUR;
  const rest = isAtRest || walkedKm > getDriftRadiusKm(track.rest, fix) ? fix : track.rest;
  const expiresAt = Math.max(track.originExpiresAt, (track.slowMovement.progressAt ?? 0) + PARKED_TIMEOUT_MS);
  if (fix.recordedAt >= expiresAt) return { ...createGpsTrack(fix), origin: rest, rest };
  return {
    ...track,
    latest: fix,
    rest,
    slowMovement: updateSlowMovement(track.slowMovement, track.origin, fix),
    motion: null,
  };
}

function addMovingFix({ origin, motion }: GpsTrack, fix: GpsFix, speedKmh: number): GpsTrack {
  const aboveWalkingAt = motion && speedKmh <= MAX_WALKING_SPEED_KMH ? motion.aboveWalkingAt : fix.recordedAt;
  return {
    ...createGpsTrack(fix),
    originExpiresAt: fix.recordedAt + PARKED_TIMEOUT_MS,
    motion: { stepStart: origin, speedKmh, aboveWalkingAt },
  };
}

/**
 * `fix` must be later than `track.latest`. `maxWakeUpKm` is how far the vehicle can have driven
 * from its parked position before the first accurate fix.
 */
export function updateGpsTrack(
  track: GpsTrack,
  fix: GpsFix,
  maxWakeUpKm: number,
): { track: GpsTrack; step: GpsStep } {
  if (estimateStopMs(track, fix) >= PARKED_TIMEOUT_MS) {
    return { track: resumeAfterGap(track, fix, maxWakeUpKm), step: createStep(track, fix, 0) };
  }

  const positionSpeedKmh = calculateSpeedKmh(track.latest, fix);
  const speedKmh = getMeasuredSpeedKmh(fix) ?? positionSpeedKmh;
  const isAtRest = positionSpeedKmh < MIN_MOVING_SPEED_KMH;
  const isMoving = !isAtRest && (isStillMoving(track, fix, speedKmh) || isDeparting(track, fix));
  if (isMoving) return { track: addMovingFix(track, fix, speedKmh), step: createStep(track, fix, speedKmh) };

  const stationaryTrack = addStationaryFix(track, fix, isAtRest);
  return { track: stationaryTrack, step: createStep(stationaryTrack, fix, 0) };
}
