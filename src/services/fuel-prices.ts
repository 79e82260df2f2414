import type Big from 'big.js';
import { PAGE_SIZE, type Database } from '../database/database';
import {
  deleteFuelPrice,
  insertFuelPrice,
  selectFuelPrices,
  updateFuelPriceAmount,
} from '../database/fuel-prices';
import { requireSettings } from '../database/settings';
import type { FuelPrice } from '../domain/fuel/fuel-price';
import type { FuelGrade } from '../domain/fuel/grades';
import { getToday } from './local-time';
import type { ServiceContext } from './service-context';

/** Returns null if `grade` has no price, or if its latest price is in a former home currency. */
export async function getCurrentFuelPrice(database: Database, grade: FuelGrade): Promise<FuelPrice | null> {
  const { currency } = await requireSettings(database);
  const [latestPrice] = await selectFuelPrices(database, grade, 1);
  return latestPrice?.currency === currency ? latestPrice : null;
}

/** Adds a price in the home currency that applies from now. */
export async function setCurrentFuelPrice(
  { database, ports, write }: ServiceContext,
  price: Pick<FuelPrice, 'grade' | 'pricePerLitre' | 'source'>,
): Promise<void> {
  const { currency } = await requireSettings(database);
  await write(
    insertFuelPrice(database, {
      ...price,
      currency,
      effectiveAt: ports.clock.getNow(),
      date: getToday(ports.clock),
      expenseId: null,
    }),
  );
}

export function createFuelPriceService(context: ServiceContext) {
  const { database, write } = context;
  return {
    getCurrentPrice: (grade: FuelGrade) => getCurrentFuelPrice(database, grade),
    listPrices: (grade: FuelGrade, lastPrice: FuelPrice | null) =>
      selectFuelPrices(database, grade, PAGE_SIZE, lastPrice),
    addPrice: (grade: FuelGrade, pricePerLitre: Big) =>
      setCurrentFuelPrice(context, { grade, pricePerLitre, source: 'manual' }),
    correctPrice: (price: FuelPrice, pricePerLitre: Big) =>
      write(updateFuelPriceAmount(database, { ...price, pricePerLitre })),
    deletePrice: (price: FuelPrice) => write(deleteFuelPrice(database, price)),
  };
}
