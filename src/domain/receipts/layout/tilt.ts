import { RADIANS_PER_DEGREE } from '../../coordinates';
import { rankByScore } from '../ranking';
import { deskewBoxes, getOffsetRatio, type TextBox } from './text-box';

/** From −10° to 10° in steps of 0.5°. */
const CORRECTIONS_DEGREES = Array.from({ length: 41 }, (_, index) => index / 2 - 10);
/** In aligned pairs. A large correction can also align each label with the amount of the next row. */
const PENALTY_PER_DEGREE = 0.3;
/** Two boxes count as one aligned pair at no offset, falling to none at this offset in text heights. */
const MAX_ALIGNED_OFFSET_RATIO = 0.5;

/**
 * Returns the tilt of the printed rows in radians. A frame has no tilt of its own, and corner points
 * miss the skew of perspective, so their estimate is corrected to the angle that aligns the most boxes.
 */
export function estimateTilt(boxes: readonly TextBox[]): number {
  const medianTilt = getMedianTilt(boxes);
  const [correctionDegrees = 0] = rankByScore(CORRECTIONS_DEGREES, (degrees) => {
    const alignment = scoreAlignment(deskewBoxes(boxes, medianTilt + degrees * RADIANS_PER_DEGREE));
    return alignment - Math.abs(degrees) * PENALTY_PER_DEGREE;
  });
  return medianTilt + correctionDegrees * RADIANS_PER_DEGREE;
}

/** Weighted by width, because the tilt of a short box is imprecise. */
function getMedianTilt(boxes: readonly TextBox[]): number {
  let remainingWidth = boxes.reduce((sum, box) => sum + box.width, 0) / 2;
  for (const box of [...boxes].sort((a, b) => a.tiltRadians - b.tiltRadians)) {
    remainingWidth -= box.width;
    if (remainingWidth <= 0) return box.tiltRadians;
  }
  return 0;
}

function scoreAlignment(sortedBoxes: readonly TextBox[]): number {
  return sortedBoxes.reduce((score, box, index) => {
    const nextBox = sortedBoxes[index + 1];
    return nextBox ? score + Math.max(0, 1 - getOffsetRatio(box, nextBox) / MAX_ALIGNED_OFFSET_RATIO) : score;
  }, 0);
}
