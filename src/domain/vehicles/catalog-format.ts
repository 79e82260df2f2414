import type { FuelGrade } from '../fuel/grades';

export const VEHICLE_LIST_IDS = ['us', 'ca', 'uk'] as const;
export type VehicleListId = (typeof VEHICLE_LIST_IDS)[number];

export const FIRST_CATALOG_YEAR = 2009;

export type TrimRecord = [
  name: string,
  fuelGrade: FuelGrade,
  ratedLPer100: number,
  displacementL: number | null,
];

/** One year of a list: trims by make and model, each in display order. */
export type Edition = Record<string, Record<string, TrimRecord[]>>;

/** The years of the editions that hold a model, ascending. */
export type ModelRecord = [model: string, editionYears: number[]];

/** The models of each make over all editions of a list, both in display order. */
export type ModelIndex = Record<string, ModelRecord[]>;

/** The files of one official list. A file is evaluated when its loader is first called. */
export interface VehicleList {
  loadIndex: () => ModelIndex;
  editionLoaders: Record<number, () => Edition>;
}
