import type Big from 'big.js';
import { z } from 'zod';
import { createDecimalField } from '../form-fields';

const MIN_RPM = 500;
const MAX_RPM = 8000;
const MIN_CORRECTION_FACTOR = 0.1;
const MAX_CORRECTION_FACTOR = 3;

const rpmField = createDecimalField('thousands')
  .transform((rpm) => rpm.round().toNumber())
  .refine((rpm) => rpm >= MIN_RPM && rpm <= MAX_RPM, {
    message: `Must be between ${MIN_RPM} and ${MAX_RPM}`,
    abort: true,
  });

export const greenBandSchema = z
  .object({ greenMinRpm: rpmField, greenMaxRpm: rpmField })
  .refine(({ greenMinRpm, greenMaxRpm }) => greenMaxRpm > greenMinRpm, {
    path: ['greenMaxRpm'],
    message: 'Must be more than the lowest RPM',
  });

export function isValidCorrectionFactor(factor: Big): boolean {
  return factor.gte(MIN_CORRECTION_FACTOR) && factor.lte(MAX_CORRECTION_FACTOR);
}

export const correctionFactorSchema = z.object({
  fuelCorrectionFactor: createDecimalField('decimals').refine(
    isValidCorrectionFactor,
    `Must be between ${MIN_CORRECTION_FACTOR} and ${MAX_CORRECTION_FACTOR}`,
  ),
});
