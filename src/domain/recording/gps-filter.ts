import { MS_PER_HOUR, MS_PER_SECOND } from '../calendar-date';
import { calculateDistanceKm } from '../coordinates';
import { calculateSpeedKmh, getErrorRadiusKm, isAccurateFix, type GpsFix } from './gps-fix';
import { updateGpsTrack, createGpsTrack, type GpsStep, type GpsTrack } from './gps-track';

/** Keeps inaccurate, repeated and out-of-order fixes and position jumps out of `track`. */
export interface GpsFilter {
  track: GpsTrack;
  /** The speed between the last two accepted positions. */
  speedKmh: number;
  /** A fix that implies a sudden gain in speed. The next fix decides whether it is accepted. */
  pendingFix: GpsFix | null;
}

interface FilterResult {
  filter: GpsFilter;
  steps: GpsStep[];
}

const SUDDEN_SPEED_GAIN_KMH = 20;
const MAX_ACCELERATION_KMH_PER_SECOND = 10;
const MAX_SPEED_GAIN_KMH = 150;
const MAX_AIRCRAFT_SPEED_KMH = 1200;
/** A position that is repeated for longer than this is a stop. */
const MAX_REPEAT_MS = 30 * MS_PER_SECOND;

export function createGpsFilter(fix: GpsFix): GpsFilter {
  return { track: createGpsTrack(fix), speedKmh: 0, pendingFix: null };
}

function acceptFix(filter: GpsFilter, fix: GpsFix, maxWakeUpKm: number): FilterResult {
  const { track, step } = updateGpsTrack(filter.track, fix, maxWakeUpKm);
  const speedKmh = calculateSpeedKmh(filter.track.latest, fix);
  return { filter: { track, speedKmh, pendingFix: null }, steps: [step] };
}

/** Whether the speed that `pendingFix` implies fits the speed before it or the speed after it. */
function isReachable({ track, speedKmh }: GpsFilter, pendingFix: GpsFix, next: GpsFix): boolean {
  const elapsedMs = pendingFix.recordedAt - track.latest.recordedAt;
  const gainKmh = SUDDEN_SPEED_GAIN_KMH + (elapsedMs / MS_PER_SECOND) * MAX_ACCELERATION_KMH_PER_SECOND;
  const errorKm = getErrorRadiusKm(track.latest) + getErrorRadiusKm(pendingFix);
  const toleranceKmh = Math.min(gainKmh, MAX_SPEED_GAIN_KMH) + (errorKm * MS_PER_HOUR) / elapsedMs;
  const impliedSpeedKmh = calculateSpeedKmh(track.latest, pendingFix);
  if (impliedSpeedKmh > MAX_AIRCRAFT_SPEED_KMH) return false;
  return (
    impliedSpeedKmh - speedKmh <= toleranceKmh ||
    Math.abs(impliedSpeedKmh - calculateSpeedKmh(pendingFix, next)) <= toleranceKmh
  );
}

function isSuddenSpeedGain({ track, speedKmh }: GpsFilter, fix: GpsFix): boolean {
  return calculateSpeedKmh(track.latest, fix) - speedKmh > SUDDEN_SPEED_GAIN_KMH;
}

/** Whether `next` continues from the position before `pendingFix`, and not from `pendingFix`. */
function isOutlier(filter: GpsFilter, pendingFix: GpsFix, next: GpsFix): boolean {
  const { latest } = filter.track;
  const directKm = calculateDistanceKm(latest, next);
  if (directKm < calculateDistanceKm(pendingFix, next)) return true;
  return directKm < calculateDistanceKm(latest, pendingFix) && !isSuddenSpeedGain(filter, next);
}

/** A receiver with no new position in mid-drive may repeat its last one under a new timestamp. */
function isRepeatedPosition({ track, pendingFix }: GpsFilter, fix: GpsFix): boolean {
  const previous = pendingFix ?? track.latest;
  if (fix.lat !== previous.lat || fix.lng !== previous.lng) return false;
  const isMoving = (track.motion !== null || pendingFix !== null) && fix.speedKmh !== 0;
  return isMoving && fix.recordedAt - previous.recordedAt <= MAX_REPEAT_MS;
}

function resolvePendingFix(filter: GpsFilter, next: GpsFix, maxWakeUpKm: number): FilterResult {
  const { pendingFix } = filter;
  if (!pendingFix) return { filter, steps: [] };
  if (isOutlier(filter, pendingFix, next)) return { filter: { ...filter, pendingFix: null }, steps: [] };
  if (!isReachable(filter, pendingFix, next)) return { filter: createGpsFilter(pendingFix), steps: [] };
  return acceptFix(filter, pendingFix, maxWakeUpKm);
}

/** Returns the steps that the valid `fix` settles: none, its own, or also that of the pending fix before it. */
export function filterFix(
  filter: GpsFilter | null,
  fix: GpsFix,
  maxWakeUpKm: number,
): { filter: GpsFilter | null; steps: GpsStep[] } {
  if (!isAccurateFix(fix)) return { filter, steps: [] };
  if (!filter) return { filter: createGpsFilter(fix), steps: [] };
  if (fix.recordedAt <= (filter.pendingFix ?? filter.track.latest).recordedAt) return { filter, steps: [] };
  if (isRepeatedPosition(filter, fix)) return { filter, steps: [] };

  const resolved = resolvePendingFix(filter, fix, maxWakeUpKm);
  if (isSuddenSpeedGain(resolved.filter, fix)) {
    return { filter: { ...resolved.filter, pendingFix: fix }, steps: resolved.steps };
  }

  const accepted = acceptFix(resolved.filter, fix, maxWakeUpKm);
  return { filter: accepted.filter, steps: [...resolved.steps, ...accepted.steps] };
}
