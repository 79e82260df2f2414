import type { Coordinates } from '../coordinates';
import type { GpsStep } from './gps-track';
import { integrateHourlyRate, isContinuous, type Reading } from './reading';

/** Measures a trip by OBD speed, and by GPS wherever that is missing. No part is counted twice. */
export interface TripDistance {
  totalKm: number;
  /** The part of `totalKm` that GPS measured. */
  gpsKm: number;
  /** Epoch ms of the first and the last movement. */
  movement: { startAt: number; endAt: number } | null;
  start: Coordinates | null;
  lastPosition: Coordinates | null;
  /** The part of `totalKm` that OBD speed measured after `lastPosition`. */
  obdKmSincePosition: number;
  obdSpeed: Reading | null;
  /** Epoch ms since which OBD speed accounts for all movement. */
  obdCoverageStartAt: number;
  /** GPS distance after `obdSpeed`. It counts only if the next reading does not come in time. */
  pendingGpsKm: number;
}

export const INITIAL_TRIP_DISTANCE: TripDistance = {
  totalKm: 0,
  gpsKm: 0,
  movement: null,
  start: null,
  lastPosition: null,
  obdKmSincePosition: 0,
  obdSpeed: null,
  obdCoverageStartAt: 0,
  pendingGpsKm: 0,
};

/** A position further than this along the route from a trip's start or end does not stand for it. */
const MAX_ENDPOINT_OFFSET_KM = 0.5;

function extendMovement({ movement }: TripDistance, startAt: number, endAt: number) {
  return {
    startAt: Math.min(movement?.startAt ?? startAt, startAt),
    endAt: Math.max(movement?.endAt ?? endAt, endAt),
  };
}

function commitPendingGps(distance: TripDistance): TripDistance {
  const { totalKm, gpsKm, pendingGpsKm } = distance;
  return { ...distance, totalKm: totalKm + pendingGpsKm, gpsKm: gpsKm + pendingGpsKm, pendingGpsKm: 0 };
}

export function addObdSpeed(distance: TripDistance, obdSpeed: Reading): TripDistance {
  const previous = distance.obdSpeed;
  if (!previous || !isContinuous(previous, obdSpeed.recordedAt)) {
    const isStillParked = distance.movement === null && obdSpeed.value === 0;
    const obdCoverageStartAt = isStillParked ? 0 : obdSpeed.recordedAt;
    return { ...commitPendingGps(distance), obdSpeed, obdCoverageStartAt };
  }

  const addedKm = integrateHourlyRate(previous, obdSpeed);
  return {
    ...distance,
    totalKm: distance.totalKm + addedKm,
    movement:
      addedKm > 0 ? extendMovement(distance, previous.recordedAt, obdSpeed.recordedAt) : distance.movement,
    obdKmSincePosition: distance.obdKmSincePosition + addedKm,
    obdSpeed,
    pendingGpsKm: 0,
  };
}

export function addGpsDistance(distance: TripDistance, step: GpsStep): TripDistance {
  const { obdSpeed, obdCoverageStartAt, obdKmSincePosition, totalKm } = distance;
  const isCoveredByObd =
    obdSpeed !== null && step.startAt >= obdCoverageStartAt && isContinuous(obdSpeed, step.endAt);
  if (step.distanceKm === 0) return isCoveredByObd ? distance : commitPendingGps(distance);

  const isNearStart = totalKm - step.distanceKm <= MAX_ENDPOINT_OFFSET_KM;
  const nextDistance = {
    ...distance,
    start: distance.start ?? (isNearStart ? step.start : null),
    lastPosition: step.end,
    obdKmSincePosition: 0,
    pendingGpsKm: distance.pendingGpsKm + Math.max(0, step.distanceKm - obdKmSincePosition),
  };
  if (isCoveredByObd) return nextDistance;
  return { ...commitPendingGps(nextDistance), movement: extendMovement(distance, step.startAt, step.endAt) };
}

/** Whether the adapter was still answering when the vehicle last moved. */
export function isLastMovementCoveredByObd({ obdSpeed, movement }: TripDistance): boolean {
  return obdSpeed !== null && obdSpeed.recordedAt >= (movement?.endAt ?? 0);
}

export function isStopConfirmedByObd(distance: TripDistance): boolean {
  return distance.obdSpeed?.value === 0 && isLastMovementCoveredByObd(distance);
}

export function getEndPosition({ lastPosition, obdKmSincePosition }: TripDistance): Coordinates | null {
  return obdKmSincePosition <= MAX_ENDPOINT_OFFSET_KM ? lastPosition : null;
}
