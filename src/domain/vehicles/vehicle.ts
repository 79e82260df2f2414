import Big from 'big.js';
import type { FuelGrade, FuelType } from '../fuel/grades';
import type { Purpose } from '../trips/trip';

/** Archived vehicles do not count. */
export const MAX_VEHICLE_COUNT = 20;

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

type EngineDefaults = Pick<Vehicle, 'greenMinRpm' | 'greenMaxRpm' | 'fuelCorrectionFactor'>;

export const ENGINE_DEFAULTS: Record<FuelType, EngineDefaults> = {
  petrol: { greenMinRpm: 1500, greenMaxRpm: 2500, fuelCorrectionFactor: new Big(1) },
  // A diesel runs lean, so the stoichiometric airflow formula gives about twice its real consumption.
  diesel: { greenMinRpm: 1200, greenMaxRpm: 2000, fuelCorrectionFactor: new Big('0.5') },
};
