import Big from 'big.js';
import type { FuelGrade, FuelType } from '../fuel/grades';
import type { Purpose } from '../trips/trip';

/** Archived vehicles do not count. */
const MAX_VEHICLE_COUNT = 20;

export const VEHICLE_LIMIT_MESSAGE = `You can have up to ${MAX_VEHICLE_COUNT} vehicles. Archive or delete one first.`;

export interface Vehicle {
  id: string;
  nickname: string;
  year: number;
  make: string;
  model: string;
  trim: string | null;
  isCustom: boolean;
  fuelGrade: FuelGrade;
  ratedLPer100: Big;
  tankL: Big;
  displacementL: Big | null;
  defaultPurpose: Purpose;
  /** BLE device id of the paired OBD-II adapter. */
  adapterId: string | null;
  adapterName: string | null;
  greenMinRpm: number;
  greenMaxRpm: number;
  /** Multiplies fuel that is estimated from airflow. */
  fuelCorrectionFactor: Big;
  isArchived: boolean;
  /** Epoch ms. */
  createdAt: number;
}

/** The fields that the user enters in the vehicle form. */
export type VehicleDetails = Pick<
  Vehicle,
  | 'nickname'
  | 'year'
  | 'make'
  | 'model'
  | 'trim'
  | 'isCustom'
  | 'fuelGrade'
  | 'ratedLPer100'
  | 'tankL'
  | 'displacementL'
  | 'defaultPurpose'
>;

type EngineDefaults = Pick<Vehicle, 'greenMinRpm' | 'greenMaxRpm' | 'fuelCorrectionFactor'>;

export const ENGINE_DEFAULTS: Record<FuelType, EngineDefaults> = {
  petrol: { greenMinRpm: 1500, greenMaxRpm: 2500, fuelCorrectionFactor: new Big(1) },
  // A diesel runs lean, so the stoichiometric airflow formula gives about twice its real consumption.
  diesel: { greenMinRpm: 1200, greenMaxRpm: 2000, fuelCorrectionFactor: new Big('0.5') },
};

export function isAtVehicleLimit(vehicles: readonly Vehicle[]): boolean {
  return vehicles.filter((vehicle) => !vehicle.isArchived).length >= MAX_VEHICLE_COUNT;
}

/** `Toyota Camry`, or `Mazda3` where the model already names its make. */
export function joinMakeAndModel({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return model.startsWith(make) ? model : `${make} ${model}`;
}
