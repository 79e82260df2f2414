import Big from 'big.js';
import { MIN_TRIP_DISTANCE_KM } from '../recording/summarize-trip';
import { convertFromKm, convertToKm, type DistanceUnit } from '../units';
import type { TripDistance } from './trip';

/** In the user's distance unit. Null is a blank field. */
interface TypedDistance {
  distance: Big | null;
  startOdometer: Big | null;
  endOdometer: Big | null;
}

type DistanceResult =
  { kind: 'valid'; values: TripDistance } | { kind: 'invalid'; field: keyof TypedDistance; message: string };

/** These two are in the user's distance unit. Odometers show whole units. */
const DISTANCE_LIMIT = 10_000;
const ODOMETER_TOLERANCE = 1;

/** The text of a distance or odometer field. */
export function toDistanceText(distanceKm: Big | null, unit: DistanceUnit): string {
  return distanceKm ? convertFromKm(distanceKm, unit).round(1).toFixed() : '';
}

/** A field that still shows its stored value keeps that value, so that saving never rounds it. */
function resolveField(typedValue: Big | null, storedKm: Big | null, unit: DistanceUnit) {
  const isChanged = (typedValue?.toFixed() ?? '') !== toDistanceText(storedKm, unit);
  return { isChanged, km: isChanged ? typedValue && convertToKm(typedValue, unit) : storedKm };
}

function describeDistanceOutOfRange(distanceKm: Big, unit: DistanceUnit): string | null {
  if (distanceKm.lt(MIN_TRIP_DISTANCE_KM)) {
    return `A trip must be at least ${toDistanceText(new Big(MIN_TRIP_DISTANCE_KM), unit)} ${unit}`;
  }
  return convertFromKm(distanceKm, unit).gte(DISTANCE_LIMIT)
    ? `A trip must be less than 10,000 ${unit}`
    : null;
}

function rejectField(field: keyof TypedDistance, message: string): DistanceResult {
  return { kind: 'invalid', field, message };
}

/** Odometer readings give the distance unless that was typed too, in which case the two must agree. */
export function resolveTripDistance(
  typed: TypedDistance,
  stored: TripDistance | null,
  unit: DistanceUnit,
): DistanceResult {
  const distance = resolveField(typed.distance, stored?.distanceKm ?? null, unit);
  const start = resolveField(typed.startOdometer, stored?.startOdometerKm ?? null, unit);
  const end = resolveField(typed.endOdometer, stored?.endOdometerKm ?? null, unit);

  function checkRange(field: keyof TypedDistance, distanceKm: Big): DistanceResult {
    const message = stored?.distanceKm.eq(distanceKm) ? null : describeDistanceOutOfRange(distanceKm, unit);
    if (message !== null) return rejectField(field, message);
    return { kind: 'valid', values: { distanceKm, startOdometerKm: start.km, endOdometerKm: end.km } };
  }

  if (!start.km || !end.km) {
    if (!distance.km) return rejectField('distance', 'Enter the distance, or both odometer readings');
    return checkRange('distance', distance.km);
  }

  const odometerDistanceKm = end.km.minus(start.km);
  if (odometerDistanceKm.lte(0)) return rejectField('endOdometer', 'Must be more than the start reading');
  if (!distance.km) return checkRange('endOdometer', odometerDistanceKm);

  const isConsistent = convertFromKm(distance.km.minus(odometerDistanceKm).abs(), unit).lte(
    ODOMETER_TOLERANCE,
  );
  if (distance.isChanged && !isConsistent) {
    const odometerDistance = `${toDistanceText(odometerDistanceKm, unit)} ${unit}`;
    return rejectField(
      'distance',
      `The odometer readings are ${odometerDistance} apart. Change or clear them too`,
    );
  }

  const areOnlyReadingsChanged = !distance.isChanged && (start.isChanged || end.isChanged);
  // Whole-unit readings that are added later are less exact than a stored distance that they agree with.
  const isStoredDistanceConfirmed = isConsistent && !stored?.endOdometerKm;
  return areOnlyReadingsChanged && !isStoredDistanceConfirmed
    ? checkRange('endOdometer', odometerDistanceKm)
    : checkRange('distance', distance.km);
}
