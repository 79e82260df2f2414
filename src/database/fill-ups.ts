import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { TripFuelSums } from '../domain/fill-ups/airflow-calibration';
import type { FillUp, FillUpInterval } from '../domain/fill-ups/fill-up-intervals';
import type { Database } from './database';
import { sumDecimalColumn } from './decimal';
import { expenses } from './schema/expenses';
import { isConfirmedTrip, trips } from './schema/trips';

/** The latest `limit` fuel expenses of the vehicle, oldest first. */
export async function selectLatestFillUps(
  database: Database,
  vehicleId: string,
  limit: number,
): Promise<FillUp[]> {
  const { date, volumeL, odometerKm, isFullTank, hasMissedFill } = expenses;
  const fillUps = await database
    .select({ date, volumeL, odometerKm, isFullTank, hasMissedFill })
    .from(expenses)
    .where(and(eq(expenses.vehicleId, vehicleId), eq(expenses.category, 'fuel')))
    .orderBy(desc(expenses.date), desc(expenses.createdAt))
    .limit(limit);
  return fillUps.reverse();
}

/** The trips on the date of a fill-up count in the interval that it ends. */
export async function selectIntervalTripSums(
  database: Database,
  vehicleId: string,
  { startDate, endDate }: FillUpInterval,
): Promise<TripFuelSums> {
  const [sums] = await database
    .select({
      distanceKm: sumDecimalColumn(trips.distanceKm),
      fuelL: sumDecimalColumn(trips.fuelL),
      airflowFuelL: sumDecimalColumn(trips.airflowFuelL),
      uncorrectedAirflowFuelL: sumDecimalColumn(trips.uncorrectedAirflowFuelL),
    })
    .from(trips)
    .where(
      and(
        eq(trips.vehicleId, vehicleId),
        isConfirmedTrip,
        gt(trips.date, startDate),
        lte(trips.date, endDate),
      ),
    );
  if (!sums) throw new Error('An aggregate query without GROUP BY must return one row, received none');
  return sums;
}
