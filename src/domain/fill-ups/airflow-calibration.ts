import type Big from 'big.js';
import { sumDecimals } from '../money';
import { isValidCorrectionFactor } from '../obd/engine-settings-form';
import type { Trip } from '../trips/trip';
import type { FillUpInterval } from './fill-up-intervals';

export type TripFuelSums = Pick<Trip, 'distanceKm' | 'fuelL' | 'airflowFuelL' | 'uncorrectedAirflowFuelL'>;

interface CalibrationSample {
  interval: FillUpInterval;
  /** Over the vehicle's confirmed trips in the interval. */
  tripSums: TripFuelSums;
}

/** A fill-up has no time of day, so the trips of its date may belong to either adjacent interval. */
const DISTANCE_TOLERANCE_RATIO = 0.1;
const MIN_AIRFLOW_FUEL_RATIO = 0.8;
const FACTOR_DECIMAL_PLACES = 2;

function isCoveredByAirflowTrips({ interval, tripSums }: CalibrationSample): boolean {
  const distanceDifferenceKm = tripSums.distanceKm.minus(interval.distanceKm).abs();
  return (
    distanceDifferenceKm.lte(interval.distanceKm.times(DISTANCE_TOLERANCE_RATIO)) &&
    tripSums.uncorrectedAirflowFuelL.gt(0) &&
    tripSums.airflowFuelL.gte(tripSums.fuelL.times(MIN_AIRFLOW_FUEL_RATIO))
  );
}

/** The pumped volume, scaled to the distance of the trips, less their fuel that did not come from airflow. */
function calculateActualAirflowFuelL({ interval, tripSums }: CalibrationSample): Big {
  const burnedFuelL = interval.volumeL.times(tripSums.distanceKm).div(interval.distanceKm);
  return burnedFuelL.minus(tripSums.fuelL.minus(tripSums.airflowFuelL));
}

/**
 * The factor that makes fuel estimated from airflow equal the fuel bought. Returns null if trips with airflow
 * data cover no interval, or if the factor is outside the range that Adapter Settings accepts.
 */
export function calculateCorrectionFactor(samples: readonly CalibrationSample[]): Big | null {
  const coveredSamples = samples.filter(isCoveredByAirflowTrips);
  if (coveredSamples.length === 0) return null;

  const actualFuelL = sumDecimals(coveredSamples.map(calculateActualAirflowFuelL));
  const estimatedFuelL = sumDecimals(coveredSamples.map(({ tripSums }) => tripSums.uncorrectedAirflowFuelL));
  const factor = actualFuelL.div(estimatedFuelL).round(FACTOR_DECIMAL_PLACES);
  return isValidCorrectionFactor(factor) ? factor : null;
}
