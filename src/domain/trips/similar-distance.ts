import type Big from 'big.js';

const MAX_DIFFERENCE_SHARE = '0.1';

/** Whether `distanceKm` is within 10% of `referenceKm`. */
export function isSimilarDistance(distanceKm: Big, referenceKm: Big): boolean {
  return distanceKm.minus(referenceKm).abs().lte(referenceKm.times(MAX_DIFFERENCE_SHARE));
}
