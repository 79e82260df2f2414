import Big from 'big.js';
import type { FuelGrade } from '../fuel/grades';
import { VEHICLE_LISTS } from './catalog-data/loaders';
import { FIRST_CATALOG_YEAR, type VehicleListId } from './catalog-format';
import { type CatalogModel, type EditionRange, selectModels } from './edition-selection';

/** A model year in one official list. */
export interface CatalogScope {
  listId: VehicleListId;
  year: number;
}

export interface CatalogTrim {
  name: string;
  fuelGrade: FuelGrade;
  ratedLPer100: Big;
  displacementL: Big | null;
}

/** Countries whose cars are mostly US-market models. */
const US_MARKET_COUNTRIES = ['US', 'MX', 'PR', 'GU', 'VI', 'AS', 'MP'];

export function getDefaultListId(country: string): VehicleListId {
  if (country === 'CA') return 'ca';
  return US_MARKET_COUNTRIES.includes(country) ? 'us' : 'uk';
}

function getEditionRange({ listId, year }: CatalogScope): EditionRange {
  const latestEditionYear = Math.max(...Object.keys(VEHICLE_LISTS[listId].editionLoaders).map(Number));
  const targetYear = Math.min(year, latestEditionYear);
  // A UK edition is a snapshot of one day, and omits models that were on sale earlier or later that year.
  if (listId === 'uk') return { targetYear, minYear: targetYear - 2, maxYear: targetYear + 1 };
  // A North American edition is complete, except the latest, which grows as models go on sale.
  return { targetYear, minYear: Math.min(targetYear, latestEditionYear - 1), maxYear: targetYear };
}

export function listModels(scope: CatalogScope, make: string): CatalogModel[] {
  if (scope.year < FIRST_CATALOG_YEAR) return [];
  const index = VEHICLE_LISTS[scope.listId].loadIndex();
  // `make` can be typed text, which may name a property of Object.prototype.
  const modelRecords = Object.hasOwn(index, make) ? index[make] : undefined;
  return selectModels(modelRecords ?? [], getEditionRange(scope));
}

export function listMakes(scope: CatalogScope): string[] {
  const makes = Object.keys(VEHICLE_LISTS[scope.listId].loadIndex());
  return makes.filter((make) => listModels(scope, make).length > 0);
}

/** Loads the one edition that holds `model`. */
export function listTrims(listId: VehicleListId, make: string, model: CatalogModel): CatalogTrim[] {
  const edition = VEHICLE_LISTS[listId].editionLoaders[model.editionYear]?.();
  return (edition?.[make]?.[model.name] ?? []).map(([name, fuelGrade, ratedLPer100, displacementL]) => ({
    name,
    fuelGrade,
    ratedLPer100: new Big(ratedLPer100),
    displacementL: displacementL === null ? null : new Big(displacementL),
  }));
}
