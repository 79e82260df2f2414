import { deleteMileageRate, insertMileageRate, selectMileageRates } from '../database/mileage-rates';
import type { MileageRate } from '../domain/mileage-rates/mileage-rate';
import type { ServiceContext } from './service-context';

export function createMileageRateService({ database, write }: ServiceContext) {
  return {
    listRates: () => selectMileageRates(database),
    addRates: (rates: readonly MileageRate[]) =>
      write(rates.map((rate) => insertMileageRate(database, rate))),
    replaceRate: (savedRate: MileageRate, rate: MileageRate) =>
      write([deleteMileageRate(database, savedRate), insertMileageRate(database, rate)]),
    deleteRate: (rate: MileageRate) => write([deleteMileageRate(database, rate)]),
  };
}
