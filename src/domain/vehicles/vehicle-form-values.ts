import type Big from 'big.js';
import type { FuelGrade } from '../fuel/grades';
import type { Purpose } from '../trips/trip';
import { convertConsumption, convertFromLitres, type Units } from '../units';
import { type CatalogTrim, getDefaultListId, listModels, listTrims } from './catalog';
import { VEHICLE_LIST_IDS, type VehicleListId } from './catalog-format';
import type { CatalogModel } from './edition-selection';
import { joinMakeAndModel, type Vehicle } from './vehicle';

export type VehicleSource = VehicleListId | 'custom';

/** A field that is not chosen yet is empty. */
export interface VehicleIdentity {
  source: VehicleSource;
  year: string;
  make: string;
  model: string;
  trim: string;
}

/** Numbers are text in the user's units. */
export interface VehicleFormValues extends VehicleIdentity {
  fuelGrade: FuelGrade;
  rating: string;
  tankSize: string;
  displacementL: string;
  nickname: string;
  defaultPurpose: Purpose;
}

export type PickerName = 'year' | 'make' | 'model' | 'trim';

/** What the chosen list holds for the chosen year, make, model and trim. */
interface CatalogMatch {
  models: CatalogModel[];
  model?: CatalogModel;
  trims: CatalogTrim[];
  trim?: CatalogTrim;
}

export function toDisplayedRating(ratedLPer100: Big, units: Units): Big {
  return convertConsumption(ratedLPer100, units.consumption).round(
    units.consumption === 'l-per-100-km' ? 2 : 1,
  );
}

export function toDisplayedTankSize(tankL: Big, units: Units): Big {
  return convertFromLitres(tankL, units.volume).round(2);
}

export function matchCatalog(values: VehicleIdentity): CatalogMatch {
  const { source: listId, make } = values;
  if (listId === 'custom') return { models: [], trims: [] };
  const models = listModels({ listId, year: Number(values.year) }, make);
  const model = models.find(({ name }) => name === values.model);
  const trims = model ? listTrims(listId, make, model) : [];
  return { models, model, trims, trim: trims.find(({ name }) => name === values.trim) };
}

/** The form keeps names from another source, so that switching back loses nothing. They count as not chosen. */
export function clearUnlistedNames(values: VehicleFormValues): VehicleFormValues {
  if (values.source === 'custom') return values;
  const { models, model, trim } = matchCatalog(values);
  return {
    ...values,
    make: models.length > 0 ? values.make : '',
    model: model?.name ?? '',
    trim: trim?.name ?? '',
  };
}

function applyTrim(values: VehicleFormValues, trim: CatalogTrim, units: Units): VehicleFormValues {
  return {
    ...values,
    trim: trim.name,
    fuelGrade: trim.fuelGrade,
    rating: toDisplayedRating(trim.ratedLPer100, units).toFixed(),
    displacementL: trim.displacementL?.toFixed() ?? '',
  };
}

/** Keeps the later choices that are still listed, and takes a model's only trim. */
export function applyPickerChoice(
  values: VehicleFormValues,
  name: PickerName,
  choice: string,
  units: Units,
): VehicleFormValues {
  if (choice === values[name]) return values;
  const nextValues = { ...values, [name]: choice };
  const match = matchCatalog(nextValues);
  const trim = match.trims.length === 1 ? match.trims[0] : match.trim;
  return trim
    ? applyTrim(nextValues, trim, units)
    : { ...clearUnlistedNames(nextValues), rating: '', displacementL: '' };
}

/** A trim that the new list holds takes its figures from it. */
export function applySource(
  values: VehicleFormValues,
  source: VehicleSource,
  units: Units,
): VehicleFormValues {
  if (source === values.source) return values;
  const nextValues = { ...values, source };
  const { trim } = matchCatalog(nextValues);
  return trim ? applyTrim(nextValues, trim, units) : nextValues;
}

export function createEmptyFormValues(country: string): VehicleFormValues {
  return {
    source: getDefaultListId(country),
    year: '',
    make: '',
    model: '',
    trim: '',
    fuelGrade: 'regular',
    rating: '',
    tankSize: '',
    displacementL: '',
    nickname: '',
    defaultPurpose: 'personal',
  };
}

/** A vehicle that no list holds any more opens as a custom vehicle. */
export function toFormValues(vehicle: Vehicle, country: string, units: Units): VehicleFormValues {
  const values: VehicleFormValues = {
    source: 'custom',
    year: String(vehicle.year),
    make: vehicle.make,
    model: vehicle.model,
    trim: vehicle.trim ?? '',
    fuelGrade: vehicle.fuelGrade,
    rating: toDisplayedRating(vehicle.ratedLPer100, units).toFixed(),
    tankSize: toDisplayedTankSize(vehicle.tankL, units).toFixed(),
    displacementL: vehicle.displacementL?.toFixed() ?? '',
    // A default nickname is left empty, so that it follows a corrected make or model.
    nickname: vehicle.nickname === joinMakeAndModel(vehicle) ? '' : vehicle.nickname,
    defaultPurpose: vehicle.defaultPurpose,
  };
  if (vehicle.isCustom) return values;
  const candidates = [getDefaultListId(country), ...VEHICLE_LIST_IDS].map((source) => ({
    ...values,
    source,
  }));
  return candidates.find((candidate) => matchCatalog(candidate).trim) ?? values;
}
