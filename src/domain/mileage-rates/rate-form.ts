import { z } from 'zod';
import type { CalendarDate } from '../calendar-date';
import {
  createDecimalField,
  createMinorUnitCheck,
  getUnitPriceDigitRule,
  makeOptional,
} from '../form-fields';
import { DISTANCE_UNITS } from '../units';
import { formatRateAmount, RATE_DECIMAL_PLACES, TIER_SCOPES, type MileageRate } from './mileage-rate';

const RATE_LIMIT = 100_000;
const THRESHOLD_LIMIT = 1_000_000;

/** Authorities quote rates in cents or pence, and none pays this many dollars, euros or pounds. */
const MINOR_UNIT_RATE_THRESHOLD = 5;

/** A rate whose amount the user may have yet to type. */
export type RateDraft = Omit<MileageRate, 'amountPerUnit'> & Partial<Pick<MileageRate, 'amountPerUnit'>>;

function createRateField(currency: string) {
  return createDecimalField(getUnitPriceDigitRule(currency))
    .refine(
      (amount) => amount.round(RATE_DECIMAL_PLACES).eq(amount),
      `Use at most ${RATE_DECIMAL_PLACES} decimals`,
    )
    .refine((amount) => amount.lt(RATE_LIMIT), 'Must be less than 100,000')
    .superRefine(createMinorUnitCheck(currency, MINOR_UNIT_RATE_THRESHOLD));
}

const thresholdField = createDecimalField('thousands')
  .transform((threshold) => threshold.toNumber())
  .refine((threshold) => Number.isInteger(threshold) && threshold > 0, 'Use a whole number above 0')
  .refine((threshold) => threshold < THRESHOLD_LIMIT, 'Must be less than 1,000,000');

/** `otherStartDates` are those of the saved rates, without the one being edited. */
export function createRateFormSchema(currency: string, otherStartDates: readonly CalendarDate[]) {
  const rateField = createRateField(currency);
  return z
    .object({
      amountPerUnit: rateField.refine((amount) => amount.gt(0), 'Must be more than 0'),
      unit: z.enum(DISTANCE_UNITS),
      startDate: z.iso
        .date('Choose a date')
        .refine((date) => !otherStartDates.includes(date), 'Another rate starts on this date'),
      taxYearStart: z.string(),
      tierThreshold: makeOptional(thresholdField),
      tierAmountPerUnit: makeOptional(rateField),
      tierScope: z.enum(TIER_SCOPES),
    })
    .refine((form) => form.tierThreshold === null || form.tierAmountPerUnit !== null, {
      path: ['tierAmountPerUnit'],
      message: 'Enter the rate after that distance, or 0',
    })
    .refine((form) => form.tierAmountPerUnit === null || form.tierThreshold !== null, {
      path: ['tierThreshold'],
      message: 'Enter the distance where the second rate starts',
    })
    .transform(({ tierThreshold, tierAmountPerUnit, tierScope, ...rate }): MileageRate => {
      const hasTier = tierThreshold !== null && tierAmountPerUnit !== null;
      const tier = hasTier
        ? { threshold: tierThreshold, amountPerUnit: tierAmountPerUnit, scope: tierScope }
        : null;
      return { ...rate, currency, tier };
    });
}

type RateFormInput = z.input<ReturnType<typeof createRateFormSchema>>;

export function toRateFormInput({
  amountPerUnit,
  unit,
  startDate,
  taxYearStart,
  tier,
}: RateDraft): RateFormInput {
  return {
    amountPerUnit: amountPerUnit ? formatRateAmount(amountPerUnit) : '',
    unit,
    startDate,
    taxYearStart,
    tierThreshold: tier ? String(tier.threshold) : '',
    tierAmountPerUnit: tier ? formatRateAmount(tier.amountPerUnit) : '',
    tierScope: tier?.scope ?? 'all-vehicles',
  };
}
