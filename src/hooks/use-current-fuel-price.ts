import type { FuelPrice } from '../domain/fuel/fuel-price';
import type { FuelGrade } from '../domain/fuel/grades';
import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';

/** Undefined while loading, and null if the user has to enter a price. */
export function useCurrentFuelPrice(grade: FuelGrade): FuelPrice | null | undefined {
  const { fuelPrices } = useServices();
  return useLocalQuery(['current-fuel-price', grade], () => fuelPrices.getCurrentPrice(grade)).data;
}
