import { z } from 'zod';
import { createDecimalField, createTextField, makeOptional } from '../form-fields';
import { FUEL_GRADES } from '../fuel/grades';
import { PURPOSES } from '../trips/trip';
import {
  type ConsumptionUnit,
  convertConsumption,
  convertToLitres,
  type Units,
  type VolumeUnit,
} from '../units';
import { FIRST_CATALOG_YEAR, VEHICLE_LIST_IDS } from './catalog-format';
import { joinMakeAndModel, type Vehicle, type VehicleDetails } from './vehicle';
import {
  clearUnlistedNames,
  matchCatalog,
  toDisplayedRating,
  toDisplayedTankSize,
  type VehicleFormValues,
} from './vehicle-form-values';

interface SchemaOptions {
  units: Units;
  latestYear: number;
  /** The vehicle that is edited, or null for a new one. */
  vehicle: Vehicle | null;
  otherNicknames: string[];
}

type Range = [min: number, max: number];

const EARLIEST_CUSTOM_YEAR = 1900;
const MAX_NAME_LENGTH = 30;
const MAX_TRIM_LENGTH = 150;
/** Long enough for any default nickname. */
const MAX_NICKNAME_LENGTH = 64;

const RATING_RANGES: Record<ConsumptionUnit, Range> = {
  'l-per-100-km': [1, 50],
  'us-mpg': [4, 250],
  'uk-mpg': [5, 300],
};
const TANK_SIZE_RANGES: Record<VolumeUnit, Range> = { L: [3, 600], gal: [0.5, 160] };
const DISPLACEMENT_RANGE_L: Range = [0.05, 16];

function createRangeField([min, max]: Range, message = `Enter a number from ${min} to ${max}`) {
  return createDecimalField('decimals').refine((value) => value.gte(min) && value.lte(max), message);
}

function createYearField([min, max]: Range, message: string) {
  return z
    .string()
    .transform(Number)
    .refine((year) => Number.isInteger(year) && year >= min && year <= max, message);
}

function isNicknameUsed(nickname: string, otherNicknames: string[]): boolean {
  return otherNicknames.some((otherNickname) => otherNickname.toLowerCase() === nickname.toLowerCase());
}

/** Lists and reports identify a vehicle by its nickname, so a second Ford Transit is "Ford Transit 2". */
function createDefaultNickname(baseName: string, otherNicknames: string[]): string {
  let nickname = baseName;
  for (let suffix = 2; isNicknameUsed(nickname, otherNicknames); suffix += 1)
    nickname = `${baseName} ${suffix}`;
  return nickname;
}

function createFieldsSchema({ units, latestYear, otherNicknames }: SchemaOptions) {
  const sharedFields = {
    fuelGrade: z.enum(FUEL_GRADES),
    rating: createRangeField(RATING_RANGES[units.consumption]),
    tankSize: createRangeField(TANK_SIZE_RANGES[units.volume]),
    displacementL: makeOptional(createRangeField(DISPLACEMENT_RANGE_L, 'Enter it in litres, like 1.6')),
    nickname: makeOptional(
      createTextField(MAX_NICKNAME_LENGTH).refine(
        (nickname) => !isNicknameUsed(nickname, otherNicknames),
        'Another vehicle has this nickname',
      ),
    ),
    defaultPurpose: z.enum(PURPOSES),
  };
  return z.discriminatedUnion('source', [
    z.object({
      source: z.enum(VEHICLE_LIST_IDS),
      year: createYearField([FIRST_CATALOG_YEAR, latestYear], `Choose a year from ${FIRST_CATALOG_YEAR}`),
      make: z.string().min(1, 'Choose a make'),
      model: z.string().min(1, 'Choose a model'),
      trim: z.string().min(1, 'Choose a trim'),
      ...sharedFields,
    }),
    z.object({
      source: z.literal('custom'),
      year: createYearField(
        [EARLIEST_CUSTOM_YEAR, latestYear],
        `Enter a year from ${EARLIEST_CUSTOM_YEAR} to ${latestYear}`,
      ),
      make: createTextField(MAX_NAME_LENGTH),
      model: createTextField(MAX_NAME_LENGTH),
      trim: makeOptional(createTextField(MAX_TRIM_LENGTH)),
      ...sharedFields,
    }),
  ]);
}

function toVehicleDetails(
  fields: z.output<ReturnType<typeof createFieldsSchema>>,
  { units, vehicle, otherNicknames }: SchemaOptions,
): VehicleDetails {
  const { source, rating, tankSize, nickname, ...details } = fields;
  const { trim } = matchCatalog({ ...fields, year: String(fields.year), trim: fields.trim ?? '' });

  // A prefilled figure is rounded, so while it is unchanged the exact one is saved.
  const exactRating = [vehicle?.ratedLPer100, trim?.ratedLPer100].find(
    (ratedLPer100) => ratedLPer100 && toDisplayedRating(ratedLPer100, units).eq(rating),
  );
  const isTankSizeUnchanged = vehicle && toDisplayedTankSize(vehicle.tankL, units).eq(tankSize);

  return {
    ...details,
    isCustom: source === 'custom',
    nickname: nickname ?? createDefaultNickname(joinMakeAndModel(details), otherNicknames),
    ratedLPer100: exactRating ?? convertConsumption(rating, units.consumption),
    tankL: isTankSizeUnchanged ? vehicle.tankL : convertToLitres(tankSize, units.volume),
  };
}

export function createVehicleFormSchema(options: SchemaOptions) {
  return z
    .custom<VehicleFormValues>()
    .transform(clearUnlistedNames)
    .pipe(createFieldsSchema(options))
    .transform((fields) => toVehicleDetails(fields, options));
}
