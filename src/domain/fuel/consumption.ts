import Big from 'big.js';
import type { FuelType } from './grades';

export const CO2_KG_PER_LITRE: Record<FuelType, Big> = { petrol: new Big('2.31'), diesel: new Big('2.68') };

export function calculateRatedFuelL(distanceKm: Big, ratedLPer100: Big): Big {
  return distanceKm.times(ratedLPer100).div(100);
}

export function calculateCo2Kg(fuelL: Big, fuelType: FuelType): Big {
  return fuelL.times(CO2_KG_PER_LITRE[fuelType]);
}
