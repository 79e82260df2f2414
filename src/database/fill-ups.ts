import { and, desc, eq, gt, isNotNull, lte, or } from 'drizzle-orm';
import type { Expense } from '../domain/expenses/expense';
import type { TripFuelSums } from '../domain/fill-ups/airflow-calibration';
import type { FillUp, FillUpInterval } from '../domain/fill-ups/fill-up-intervals';
import type { FuelGrade } from '../domain/fuel/grades';
import type { Database } from './database';
import { sumDecimalColumn } from './decimal';
import { expenses } from './schema/expenses';
import { isConfirmedTrip, trips } from './schema/trips';

const NEWEST_FIRST = [desc(expenses.date), desc(expenses.createdAt)];

function isFillUpOfVehicle(vehicleId: string) {
  return and(eq(expenses.vehicleId, vehicleId), eq(expenses.category, 'fuel'));
}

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
    .where(isFillUpOfVehicle(vehicleId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return fillUps.reverse();
}

/** The latest fill-up of the vehicle with `grade` that has a unit price or a volume. */
export async function selectLatestPricedFillUp(
  database: Database,
  vehicleId: string,
  grade: FuelGrade,
): Promise<Expense | null> {
  const hasPrice = or(isNotNull(expenses.pricePerLitre), isNotNull(expenses.volumeL));
  const [fillUp] = await database
    .select()
    .from(expenses)
    .where(and(isFillUpOfVehicle(vehicleId), eq(expenses.grade, grade), hasPrice))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return fillUp ?? null;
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
