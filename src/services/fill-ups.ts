import type Big from 'big.js';
import { selectIntervalTripSums, selectLatestFillUps, selectLatestPricedFillUp } from '../database/fill-ups';
import { updateVehicle } from '../database/vehicles';
import { calculateCorrectionFactor } from '../domain/fill-ups/airflow-calibration';
import {
  calculateLPer100,
  findFillUpIntervals,
  sumIntervalDistances,
} from '../domain/fill-ups/fill-up-intervals';
import type { FuelGrade } from '../domain/fuel/grades';
import type { Vehicle } from '../domain/vehicles/vehicle';
import type { ServiceContext } from './service-context';

/** About a year of weekly fill-ups, which averages out the seasons. */
const MAX_FILL_UP_COUNT = 50;
const MAX_CALIBRATION_INTERVAL_COUNT = 5;
/** Enough that the rounding never shows in mpg. */
const RATING_DECIMAL_PLACES = 4;

export interface MeasuredConsumption {
  lPer100: Big;
  distanceKm: Big;
  intervalCount: number;
  /** Null unless trips with airflow data cover one of the latest intervals. */
  correctionFactor: Big | null;
}

export type Calibration = Pick<Vehicle, 'ratedLPer100' | 'fuelCorrectionFactor'>;

export function createFillUpService({ database, write }: ServiceContext) {
  /** Returns null if the latest fill-ups hold no full-to-full interval. */
  async function measureConsumption(vehicleId: string): Promise<MeasuredConsumption | null> {
    const intervals = findFillUpIntervals(await selectLatestFillUps(database, vehicleId, MAX_FILL_UP_COUNT));
    if (intervals.length === 0) return null;

    const calibrationSamples = await Promise.all(
      intervals.slice(-MAX_CALIBRATION_INTERVAL_COUNT).map(async (interval) => ({
        interval,
        tripSums: await selectIntervalTripSums(database, vehicleId, interval),
      })),
    );
    return {
      lPer100: calculateLPer100(intervals).round(RATING_DECIMAL_PLACES),
      distanceKm: sumIntervalDistances(intervals),
      intervalCount: intervals.length,
      correctionFactor: calculateCorrectionFactor(calibrationSamples),
    };
  }

  return {
    measureConsumption,
    getLatestPricedFillUp: (vehicleId: string, grade: FuelGrade) =>
      selectLatestPricedFillUp(database, vehicleId, grade),
    /** Stored trips keep the rating and the factor that they were driven with. */
    calibrateVehicle: (vehicleId: string, { ratedLPer100, fuelCorrectionFactor }: Calibration) =>
      write([updateVehicle(database, vehicleId, { ratedLPer100, fuelCorrectionFactor })]),
  };
}
