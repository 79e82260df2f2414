import { eq } from 'drizzle-orm';
import type { MileageRate } from '../domain/mileage-rates/mileage-rate';
import type { Database, Statement } from './database';
import { mileageRates } from './schema/mileage-rates';

/** Oldest first. The table grows by a row or two a year. */
export async function selectMileageRates(database: Database): Promise<MileageRate[]> {
  const rows = await database.select().from(mileageRates).orderBy(mileageRates.startDate);
  return rows.map(
    ({ tierThreshold: threshold, tierAmountPerUnit: amountPerUnit, tierScope: scope, ...rate }) => ({
      ...rate,
      tier: threshold !== null && amountPerUnit && scope ? { threshold, amountPerUnit, scope } : null,
    }),
  );
}

export function insertMileageRate(database: Database, { tier, ...rate }: MileageRate): Statement {
  return database.insert(mileageRates).values({
    ...rate,
    tierThreshold: tier?.threshold,
    tierAmountPerUnit: tier?.amountPerUnit,
    tierScope: tier?.scope,
  });
}

export function deleteMileageRate(database: Database, { startDate }: MileageRate): Statement {
  return database.delete(mileageRates).where(eq(mileageRates.startDate, startDate));
}
