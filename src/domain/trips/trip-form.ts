import type Big from 'big.js';
import { z } from 'zod';
import type { CalendarDate } from '../calendar-date';
import {
  amountField,
  createDecimalField,
  createPastDateField,
  createTextField,
  makeOptional,
  odometerField,
} from '../form-fields';
import { MONEY_DECIMAL_PLACES } from '../money';
import type { DistanceUnit } from '../units';
import type { Vehicle } from '../vehicles/vehicle';
import { locationNameField } from './saved-location';
import { PURPOSES, type Trip, type TripDistance } from './trip';
import { resolveTripDistance, toDistanceText } from './trip-form-distance';

const MAX_REASON_LENGTH = 200;
const MAX_NOTES_LENGTH = 1000;

/** `0`, `0.00`, `0,0` */
const ZERO_AMOUNT = /^\s*0+[.,]?0*\s*$/;

/** The fields of a trip that the user can enter. */
export type TripDetails = TripDistance &
  Pick<Trip, 'date' | 'vehicleId' | 'purpose' | 'startLabel' | 'endLabel' | 'reason' | 'notes'>;

export interface TripFormOutput {
  details: TripDetails;
  tollAmount: Big | null;
}

export type TripFormInput = z.input<ReturnType<typeof createTripFormSchema>>;

/** Zero means no toll, as a blank field does. */
const tollField = z
  .string()
  .transform((text) => text.replace(ZERO_AMOUNT, ''))
  .pipe(makeOptional(amountField));

/** `storedTrip` is null for a new manual trip. */
export function createTripFormSchema(storedTrip: Trip | null, unit: DistanceUnit, today: CalendarDate) {
  return z
    .object({
      date: createPastDateField(today, storedTrip?.date),
      vehicleId: z.string(),
      purpose: z.enum(PURPOSES),
      startLabel: makeOptional(locationNameField),
      endLabel: makeOptional(locationNameField),
      reason: makeOptional(createTextField(MAX_REASON_LENGTH)),
      notes: makeOptional(createTextField(MAX_NOTES_LENGTH)),
      toll: tollField,
      distance: makeOptional(createDecimalField('ambiguous')),
      startOdometer: makeOptional(odometerField),
      endOdometer: makeOptional(odometerField),
    })
    .transform(({ toll, distance, startOdometer, endOdometer, ...fields }, context): TripFormOutput => {
      const result = resolveTripDistance({ distance, startOdometer, endOdometer }, storedTrip, unit);
      if (result.kind === 'valid') return { details: { ...fields, ...result.values }, tollAmount: toll };
      context.addIssue({ code: 'custom', path: [result.field], message: result.message });
      return z.NEVER;
    });
}

export function createBlankTripInput(vehicle: Vehicle, today: CalendarDate): TripFormInput {
  return {
    date: today,
    vehicleId: vehicle.id,
    purpose: vehicle.defaultPurpose,
    startLabel: '',
    endLabel: '',
    reason: '',
    notes: '',
    toll: '',
    distance: '',
    startOdometer: '',
    endOdometer: '',
  };
}

export function toTripInput(trip: Trip, tollAmount: Big | null, unit: DistanceUnit): TripFormInput {
  return {
    date: trip.date,
    vehicleId: trip.vehicleId,
    purpose: trip.purpose,
    startLabel: trip.startLabel ?? '',
    endLabel: trip.endLabel ?? '',
    reason: trip.reason ?? '',
    notes: trip.notes ?? '',
    toll: tollAmount?.toFixed(MONEY_DECIMAL_PLACES) ?? '',
    distance: toDistanceText(trip.distanceKm, unit),
    startOdometer: toDistanceText(trip.startOdometerKm, unit),
    endOdometer: toDistanceText(trip.endOdometerKm, unit),
  };
}
