import { MS_PER_HOUR, MS_PER_SECOND } from '../calendar-date';
import { calculateDistanceKm } from '../coordinates';
import { calculateSpeedKmh, getErrorRadiusKm, isAccurateFix, type GpsFix } from './gps-fix';
import { advanceGpsTrack, createGpsTrack, type GpsStep, type GpsTrack } from './gps-track';

/** Keeps inaccurate, repeated and out-of-order fixes and position jumps out of `track`. */
export interface GpsFilter {
  track: GpsTrack;
  /** The speed between the last two accepted positions. */
  speedKmh: number;
  /** A fix that implies a sudden gain in speed. The next fix decides whether it is accepted. */
  suspect: GpsFix | null;
}

interface FilterResult {
  filter: GpsFilter;
  steps: GpsStep[];
}

const SUSPECT_SPEED_GAIN_KMH = 20;
const MAX_ACCELERATION_KMH_PER_SECOND = 10;
const MAX_SPEED_GAIN_KMH = 150;
const MAX_AIRCRAFT_SPEED_KMH = 1200;

function createGpsFilter(fix: GpsFix): GpsFilter {
  return { track: createGpsTrack(fix), speedKmh: 0, suspect: null };
}

function acceptFix(filter: GpsFilter, fix: GpsFix, maxWakeUpKm: number): FilterResult {
  const { track, step } = advanceGpsTrack(filter.track, fix, maxWakeUpKm);
  const speedKmh = calculateSpeedKmh(filter.track.latest, fix);
  return { filter: { track, speedKmh, suspect: null }, steps: [step] };
}

function isReachable({ track, speedKmh }: GpsFilter, suspect: GpsFix, next: GpsFix): boolean {
  const elapsedMs = suspect.recordedAt - track.latest.recordedAt;
  const gainKmh = SUSPECT_SPEED_GAIN_KMH + (elapsedMs / MS_PER_SECOND) * MAX_ACCELERATION_KMH_PER_SECOND;
  const adjacentSpeedKmh = Math.max(speedKmh, calculateSpeedKmh(suspect, next));
  const limitKmh = Math.min(adjacentSpeedKmh + Math.min(gainKmh, MAX_SPEED_GAIN_KMH), MAX_AIRCRAFT_SPEED_KMH);
  const errorKm = getErrorRadiusKm(track.latest) + getErrorRadiusKm(suspect);
  return calculateDistanceKm(track.latest, suspect) <= (limitKmh * elapsedMs) / MS_PER_HOUR + errorKm;
}

function resolveSuspect(filter: GpsFilter, next: GpsFix, maxWakeUpKm: number): FilterResult {
  const { suspect, track } = filter;
  if (!suspect) return { filter, steps: [] };

  const longerLegKm = Math.max(
    calculateDistanceKm(track.latest, suspect),
    calculateDistanceKm(suspect, next),
  );
  const hasJumpedBack = calculateDistanceKm(track.latest, next) < longerLegKm;
  if (hasJumpedBack) return { filter: { ...filter, suspect: null }, steps: [] };
  if (!isReachable(filter, suspect, next)) return { filter: createGpsFilter(suspect), steps: [] };
  return acceptFix(filter, suspect, maxWakeUpKm);
}

/** Returns the steps that the valid `fix` settles: none, its own, or also that of the suspect fix before it. */
export function filterFix(
  filter: GpsFilter | null,
  fix: GpsFix,
  maxWakeUpKm: number,
): { filter: GpsFilter | null; steps: GpsStep[] } {
  if (!isAccurateFix(fix)) return { filter, steps: [] };
  if (!filter) return { filter: createGpsFilter(fix), steps: [] };
  if (fix.recordedAt <= (filter.suspect ?? filter.track.latest).recordedAt) return { filter, steps: [] };

  const resolved = resolveSuspect(filter, fix, maxWakeUpKm);
  const speedGainKmh = calculateSpeedKmh(resolved.filter.track.latest, fix) - resolved.filter.speedKmh;
  if (speedGainKmh > SUSPECT_SPEED_GAIN_KMH) {
    return { filter: { ...resolved.filter, suspect: fix }, steps: resolved.steps };
  }

  const accepted = acceptFix(resolved.filter, fix, maxWakeUpKm);
  return { filter: accepted.filter, steps: [...resolved.steps, ...accepted.steps] };
}
