import { FUEL_GRADES, GRADE_LABELS } from '../domain/fuel/grades';
import { COUNTRIES } from '../domain/regions';
import { PURPOSE_LABELS, PURPOSES } from '../domain/trips/trip';
import type { Vehicle } from '../domain/vehicles/vehicle';

export const GRADE_OPTIONS = FUEL_GRADES.map((grade) => ({ value: grade, label: GRADE_LABELS[grade] }));

export const PURPOSE_OPTIONS = PURPOSES.map((purpose) => ({
  value: purpose,
  label: PURPOSE_LABELS[purpose],
}));

export const CURRENCY_OPTIONS = [
  ...new Map(COUNTRIES.map(({ currency, currencyName }) => [currency, currencyName])),
]
  .sort(([first], [second]) => (first < second ? -1 : 1))
  .map(([currency, currencyName]) => ({ value: currency, label: currency, description: currencyName }));

/** Omits archived vehicles, except the one with `includedVehicleId`. */
export function listVehicleOptions(vehicles: readonly Vehicle[], includedVehicleId?: string) {
  return vehicles
    .filter(({ id, isArchived }) => !isArchived || id === includedVehicleId)
    .map(({ id, nickname }) => ({ value: id, label: nickname }));
}
