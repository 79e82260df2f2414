import Big from 'big.js';
import { calculateRatedFuelL } from '../fuel/consumption';
import type { FuelMethod } from '../trips/trip';
import { summarizeFuel } from './fuel-totals';
import { getCurrentSpeedKmh, getCurrentValue, type LiveTrip } from './live-trip';

export type LiveConsumption = { kind: 'per-distance'; lPer100: Big } | { kind: 'per-hour'; fuelRateLph: Big };

/** A figure is null while its signal is missing or stale, and an amount also while there is no price. */
export interface LiveFigures {
  rpm: number | null;
  distanceKm: Big;
  consumption: LiveConsumption | null;
  /** Where `consumption` and `costPerMinute` come from at present. */
  fuelSource: FuelMethod;
  costPerMinute: Big | null;
  savings: Big | null;
}

/** Consumption per distance tends to infinity as the vehicle stops. */
const MIN_PER_DISTANCE_SPEED_KMH = 5;
/** The precision that fuel is stored with. Rounding to it keeps the savings of a rated trip at exactly 0. */
const FUEL_DECIMAL_PLACES = 6;

function calculateConsumption(fuelRateLph: number, speedKmh: number | null): LiveConsumption {
  // No fuel has no value in mpg.
  if (speedKmh === null || speedKmh < MIN_PER_DISTANCE_SPEED_KMH || fuelRateLph === 0) {
    return { kind: 'per-hour', fuelRateLph: new Big(fuelRateLph) };
  }
  return { kind: 'per-distance', lPer100: new Big((fuelRateLph / speedKmh) * 100) };
}

function calculateSavedFuelL({ fuel, distance, vehicle }: LiveTrip): Big {
  const { fuelL } = summarizeFuel(fuel, distance.totalKm, vehicle.ratedLPer100);
  const baselineFuelL = calculateRatedFuelL(new Big(distance.totalKm), new Big(vehicle.ratedLPer100));
  return baselineFuelL.minus(fuelL).round(FUEL_DECIMAL_PLACES);
}

export function calculateLiveFigures(trip: LiveTrip, pricePerLitre: Big | null, now: number): LiveFigures {
  const speedKmh = getCurrentSpeedKmh(trip, now);
  const signalLph = getCurrentValue(trip.fuel.latestRate, 'obd', now);
  const ratedLph = speedKmh === null || speedKmh === 0 ? null : (speedKmh * trip.vehicle.ratedLPer100) / 100;
  const fuelRateLph = signalLph ?? ratedLph;
  const signalSource = trip.fuel.latestRate?.isEstimate ? 'estimated' : 'measured';
  return {
    rpm: getCurrentValue(trip.engine.rpm, 'obd', now),
    distanceKm: new Big(trip.distance.totalKm),
    consumption: fuelRateLph === null ? null : calculateConsumption(fuelRateLph, speedKmh),
    fuelSource: signalLph === null ? 'rated' : signalSource,
    costPerMinute: fuelRateLph === null ? null : (pricePerLitre?.times(fuelRateLph).div(60) ?? null),
    savings: pricePerLitre?.times(calculateSavedFuelL(trip)) ?? null,
  };
}
