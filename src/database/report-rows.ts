import Big from 'big.js';
import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { DateRange } from '../domain/date-range';
import type { VehicleDistance } from '../domain/reports/mileage';
import type { ReportExpense, ReportTrip } from '../domain/reports/report-rows';
import {
  convertToKm,
  convertToLitres,
  convertToPricePerLitre,
  type DistanceUnit,
  type Units,
} from '../domain/units';
import type { Database } from './database';
import { expenses } from './schema/expenses';
import { isConfirmedTrip, trips } from './schema/trips';
import { vehicles } from './schema/vehicles';

const ONE = new Big(1);

/** A `decimal` column ÷ `unitSize`, rounded half up, as an integer count of its last decimal place. */
function roundColumn(column: SQLWrapper, decimalPlaces: number, unitSize = ONE): SQL {
  // A mile and a gallon are whole numbers of billionths, so the division gives a tie exactly.
  const unitBillionths = unitSize.times(1e9).toNumber();
  return sql`cast(round(${column} * 1000.0 * ${10 ** decimalPlaces} / ${unitBillionths}) as integer)`;
}

function roundDistanceColumn(column: SQLWrapper, unit: DistanceUnit): SQL {
  return roundColumn(column, 1, convertToKm(ONE, unit));
}

/** One JSON value per row is cheaper to transfer and to map than one value per column. */
function buildJsonObject<Value>(fields: Record<keyof Value, SQLWrapper>): SQL<Value> {
  const members = Object.entries<SQLWrapper>(fields).map(([name, value]) => sql`${name}, ${value}`);
  return sql`json_object(${sql.join(members, sql`, `)})`.mapWith((json: string) => JSON.parse(json) as Value);
}

function buildJsonMoney(amount: SQLWrapper, currency: SQLWrapper): SQL {
  return sql`json(iif(${amount} is null, null, ${buildJsonObject({ hundredths: roundColumn(amount, 2), currency })}))`;
}

/** The confirmed trips of every vehicle and purpose, oldest first. */
export async function selectReportTrips(
  database: Database,
  range: DateRange,
  units: Units,
): Promise<ReportTrip[]> {
  const trip = buildJsonObject<ReportTrip>({
    id: trips.id,
    vehicleId: trips.vehicleId,
    vehicleName: vehicles.nickname,
    date: trips.date,
    purpose: trips.purpose,
    source: trips.source,
    startLabel: trips.startLabel,
    endLabel: trips.endLabel,
    reason: trips.reason,
    notes: trips.notes,
    fuelGrade: trips.fuelGrade,
    fuelMethod: trips.fuelMethod,
    distanceTenths: buildJsonObject({
      km: roundDistanceColumn(trips.distanceKm, 'km'),
      mi: roundDistanceColumn(trips.distanceKm, 'mi'),
    }),
    startOdometerTenths: roundDistanceColumn(trips.startOdometerKm, units.distance),
    endOdometerTenths: roundDistanceColumn(trips.endOdometerKm, units.distance),
    fuelHundredths: roundColumn(trips.fuelL, 2, convertToLitres(ONE, units.volume)),
    cost: buildJsonMoney(trips.cost, trips.currency),
    co2KgHundredths: roundColumn(trips.co2Kg, 2),
  });
  const rows = await database
    .select({ trip })
    .from(trips)
    .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
    .where(and(isConfirmedTrip, between(trips.date, range.startDate, range.endDate)))
    .orderBy(trips.date, trips.startAt, trips.id);
  return rows.map((row) => row.trip);
}

/** The expenses of every vehicle and purpose, oldest first. */
export async function selectReportExpenses(
  database: Database,
  range: DateRange,
  units: Units,
): Promise<ReportExpense[]> {
  const expense = buildJsonObject<ReportExpense>({
    id: expenses.id,
    tripId: expenses.tripId,
    vehicleId: expenses.vehicleId,
    vehicleName: vehicles.nickname,
    date: expenses.date,
    purpose: expenses.purpose,
    source: expenses.source,
    category: expenses.category,
    station: expenses.station,
    photoPath: expenses.photoPath,
    amount: buildJsonMoney(expenses.amount, expenses.currency),
    fuelGrade: sql`coalesce(${expenses.grade}, ${vehicles.fuelGrade})`,
    volumeL: sql`${expenses.volumeL} / 1e6`,
    volumeHundredths: roundColumn(expenses.volumeL, 2, convertToLitres(ONE, units.volume)),
    unitPriceThousandths: roundColumn(expenses.pricePerLitre, 3, convertToPricePerLitre(ONE, units.volume)),
    odometerTenths: roundDistanceColumn(expenses.odometerKm, units.distance),
  });
  const rows = await database
    .select({ expense })
    .from(expenses)
    .innerJoin(vehicles, eq(vehicles.id, expenses.vehicleId))
    .where(between(expenses.date, range.startDate, range.endDate))
    .orderBy(expenses.date, expenses.createdAt, expenses.id);
  return rows.map((row) => row.expense);
}

/** Each vehicle's sum of the business distances that a report for `range` prints in `unit`. */
export async function selectBusinessDistances(
  database: Database,
  range: DateRange,
  unit: DistanceUnit,
): Promise<VehicleDistance[]> {
  return database
    .select({
      vehicleId: trips.vehicleId,
      distanceTenths: sql<number>`sum(${roundDistanceColumn(trips.distanceKm, unit)})`,
    })
    .from(trips)
    .where(
      and(
        isConfirmedTrip,
        eq(trips.purpose, 'business'),
        between(trips.date, range.startDate, range.endDate),
      ),
    )
    .groupBy(trips.vehicleId);
}
