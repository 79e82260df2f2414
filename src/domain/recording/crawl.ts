import { MS_PER_MINUTE } from '../calendar-date';
import { calculateDistanceKm } from '../coordinates';
import { getDriftRadiusKm, type GpsFix } from './gps-fix';

/** Progress at walking speed after driving: a traffic queue if driving resumes, else the driver on foot. */
export interface Crawl {
  /** The greatest distance from the last driven position. */
  distanceKm: number;
  /** Epoch ms of the last progress. Null once the phone has turned back, which a queue does not. */
  progressAt: number | null;
}

export const NO_CRAWL: Crawl = { distanceKm: 0, progressAt: null };

const MAX_CRAWL_MS = 10 * MS_PER_MINUTE;

/** `anchor` is the last driven position. */
export function advanceCrawl(crawl: Crawl, anchor: GpsFix, fix: GpsFix): Crawl {
  const distanceKm = calculateDistanceKm(anchor, fix);
  if (Math.abs(distanceKm - crawl.distanceKm) <= getDriftRadiusKm(anchor, fix)) return crawl;
  if (distanceKm < crawl.distanceKm) return { ...crawl, progressAt: null };
  return fix.recordedAt - anchor.recordedAt <= MAX_CRAWL_MS
    ? { distanceKm, progressAt: fix.recordedAt }
    : crawl;
}
