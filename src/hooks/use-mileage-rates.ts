import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';

/** Oldest first. */
export function useMileageRates() {
  return useLocalQuery(['mileage-rates'], useServices().mileageRates.listRates);
}
