import type { FuelMethod } from '../trips/trip';
import type { FuelRate } from './fuel-rate';
import { integrateHourlyRate, isContinuous } from './reading';

export interface FuelTotals {
  latestRate: FuelRate | null;
  measuredL: number;
  airflowL: number;
  uncorrectedAirflowL: number;
  /** The distance driven with a fuel signal. The rest of the trip uses the rated consumption. */
  signalKm: number;
  /** The trip's distance at `latestRate`. */
  latestRateKm: number;
}

export const INITIAL_FUEL_TOTALS: FuelTotals = {
  latestRate: null,
  measuredL: 0,
  airflowL: 0,
  uncorrectedAirflowL: 0,
  signalKm: 0,
  latestRateKm: 0,
};

const MIN_MEASURED_SHARE = 0.95;

/** `distanceKm` is the trip's distance at `rate`. */
export function addFuelRate(
  totals: FuelTotals,
  rate: FuelRate,
  { distanceKm, correctionFactor }: { distanceKm: number; correctionFactor: number },
): FuelTotals {
  const previous = totals.latestRate;
  const latest = { latestRate: rate, latestRateKm: distanceKm };
  if (!previous || !isContinuous(previous, rate.recordedAt)) return { ...totals, ...latest };

  const fuelL = integrateHourlyRate(previous, rate);
  const airflowL = previous.isEstimate || rate.isEstimate ? fuelL : 0;
  return {
    ...latest,
    measuredL: totals.measuredL + (fuelL - airflowL),
    airflowL: totals.airflowL + airflowL,
    uncorrectedAirflowL: totals.uncorrectedAirflowL + airflowL / correctionFactor,
    signalKm: totals.signalKm + (distanceKm - totals.latestRateKm),
  };
}

/** Marks `distanceKm`, which was added to the trip late, as driven before `latestRate` with no fuel signal. */
export function addEarlierDistance(totals: FuelTotals, distanceKm: number): FuelTotals {
  return { ...totals, latestRateKm: totals.latestRateKm + distanceKm };
}

export function summarizeFuel(
  totals: FuelTotals,
  distanceKm: number,
  ratedLPer100: number,
): { fuelL: number; fuelMethod: FuelMethod } {
  const signalL = totals.measuredL + totals.airflowL;
  const fuelL = signalL + (Math.max(0, distanceKm - totals.signalKm) * ratedLPer100) / 100;
  if (signalL === 0 && totals.signalKm === 0) return { fuelL, fuelMethod: 'rated' };

  const isMeasured =
    totals.signalKm >= distanceKm * MIN_MEASURED_SHARE && totals.measuredL >= signalL * MIN_MEASURED_SHARE;
  return { fuelL, fuelMethod: isMeasured ? 'measured' : 'estimated' };
}
