import type Big from 'big.js';
import { z } from 'zod';
import type { CalendarDate } from '../calendar-date';
import {
  amountField,
  createDecimalField,
  createPastDateField,
  createTextField,
  createUnitPriceField,
  getUnitPriceLimit,
  makeOptional,
  odometerField,
} from '../form-fields';
import { FUEL_GRADES, getFuelType, type FuelGrade } from '../fuel/grades';
import { PURPOSES } from '../trips/trip';
import {
  convertFromLitres,
  convertToKm,
  convertToLitres,
  convertToPricePerLitre,
  type Units,
  type VolumeUnit,
} from '../units';
import type { Vehicle } from '../vehicles/vehicle';
import { canLinkToTrip, EXPENSE_CATEGORIES, type ExpenseDetails } from './expense';
import type { ExpenseDraft } from './expense-draft';
import {
  MAX_STATION_LENGTH,
  toDisplayedFigures,
  VOLUME_DECIMAL_PLACES,
  type ExpenseFormValues,
} from './expense-form-values';

interface SchemaOptions {
  draft: ExpenseDraft;
  units: Units;
  today: CalendarDate;
  /** The vehicle and the currency that are selected in the form. */
  vehicle: Vehicle;
  currency: string;
}

type ExpenseFields = z.output<ReturnType<typeof createFieldsSchema>>;

/** The filler neck holds some fuel beyond the nominal tank size. */
const MAX_VOLUME_TO_TANK_RATIO = 1.1;

const BLANK_FUEL_FIELDS = {
  volume: '',
  unitPrice: '',
  grade: null,
  odometer: '',
  isFullTank: false,
  hasMissedFill: false,
};

/** The fields of another category are hidden, so they are neither validated nor saved. */
function clearHiddenFields(values: ExpenseFormValues): ExpenseFormValues {
  return {
    ...values,
    ...(values.category !== 'fuel' && BLANK_FUEL_FIELDS),
    tripId: canLinkToTrip(values.category) ? values.tripId : null,
  };
}

function createVolumeField(tankL: Big, unit: VolumeUnit) {
  const maxVolume = convertFromLitres(tankL.times(MAX_VOLUME_TO_TANK_RATIO), unit).round(
    VOLUME_DECIMAL_PLACES,
  );
  return createDecimalField('decimals')
    .transform((volume) => volume.round(VOLUME_DECIMAL_PLACES))
    .refine((volume) => volume.gt(0), 'Must be more than 0')
    .refine(
      (volume) => volume.lte(maxVolume),
      `This vehicle’s tank takes at most ${maxVolume.toFixed()} ${unit}`,
    );
}

function createFieldsSchema({ draft, units, today, vehicle, currency }: SchemaOptions) {
  return z.object({
    tripId: z.string().nullable(),
    vehicleId: z.string(),
    purpose: z.enum(PURPOSES),
    date: createPastDateField(today, draft.date),
    category: z.enum(EXPENSE_CATEGORIES),
    amount: amountField,
    currency: z.string(),
    station: makeOptional(createTextField(MAX_STATION_LENGTH)),
    photoPath: z.string().nullable(),
    volume: makeOptional(createVolumeField(vehicle.tankL, units.volume)),
    unitPrice: makeOptional(createUnitPriceField(currency)),
    grade: z.enum(FUEL_GRADES).nullable(),
    odometer: makeOptional(odometerField),
    isFullTank: z.boolean(),
    hasMissedFill: z.boolean(),
  });
}

function toExpenseDetails(
  { volume, unitPrice, odometer, ...details }: ExpenseFields,
  { draft, units, vehicle }: SchemaOptions,
): ExpenseDetails {
  // A prefilled figure is rounded, so while it is unchanged the exact one is saved.
  const prefilled = toDisplayedFigures(draft, units);
  return {
    ...details,
    grade: details.category === 'fuel' ? (details.grade ?? vehicle.fuelGrade) : null,
    volumeL: volume && (prefilled.volume?.eq(volume) ? draft.volumeL : convertToLitres(volume, units.volume)),
    pricePerLitre:
      unitPrice &&
      (prefilled.unitPrice?.eq(unitPrice)
        ? draft.pricePerLitre
        : convertToPricePerLitre(unitPrice, units.volume)),
    odometerKm:
      odometer &&
      (prefilled.odometer?.eq(odometer) ? draft.odometerKm : convertToKm(odometer, units.distance)),
  };
}

/** Catches a dropped decimal separator, which would inflate the expense and the fuel price of later trips. */
function isAmountPlausible({ amount, volume, currency }: ExpenseFields): boolean {
  return !volume?.gt(0) || amount.div(volume).lt(getUnitPriceLimit(currency));
}

/** False means that the wrong vehicle is selected or the grade was misread. Null is the vehicle's own grade. */
export function canBurnGrade(vehicle: Vehicle, grade: FuelGrade | null): boolean {
  return grade === null || getFuelType(grade) === getFuelType(vehicle.fuelGrade);
}

export function createExpenseFormSchema(options: SchemaOptions) {
  const fieldsSchema = createFieldsSchema(options)
    .refine(isAmountPlausible, {
      path: ['amount'],
      message: 'That’s too much for this volume. Check both, and the currency',
    })
    .refine(({ grade }) => canBurnGrade(options.vehicle, grade), {
      path: ['grade'],
      message: `${options.vehicle.nickname} doesn’t run on this. Change the grade or the vehicle`,
    });
  return z
    .custom<ExpenseFormValues>()
    .transform(clearHiddenFields)
    .pipe(fieldsSchema)
    .transform((fields) => toExpenseDetails(fields, options));
}
