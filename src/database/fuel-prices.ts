import { and, asc, desc, eq, gt, gte, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { FuelPrice } from '../domain/fuel/fuel-price';
import type { FuelGrade } from '../domain/fuel/grades';
import type { Database, Statement } from './database';
import { fuelPrices } from './schema/fuel-prices';
import { trips } from './schema/trips';

const HISTORY_ORDER = [fuelPrices.effectiveAt, fuelPrices.id];
const OLDEST_FIRST = HISTORY_ORDER.map(asc);
const NEWEST_FIRST = HISTORY_ORDER.map(desc);

/** Newest first, starting after `lastPrice`. */
export async function selectFuelPrices(
  database: Database,
  grade: FuelGrade,
  limit: number,
  lastPrice: FuelPrice | null = null,
): Promise<FuelPrice[]> {
  const isOlder = lastPrice ? sql`${HISTORY_ORDER} < ${[lastPrice.effectiveAt, lastPrice.id]}` : undefined;
  return database
    .select()
    .from(fuelPrices)
    .where(and(eq(fuelPrices.grade, grade), isOlder))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function selectExpenseFuelPrice(
  database: Database,
  expenseId: string,
): Promise<FuelPrice | null> {
  const [price] = await database.select().from(fuelPrices).where(eq(fuelPrices.expenseId, expenseId));
  return price ?? null;
}

/** Inserts `price` and reprices the trips that it covers. */
export function insertFuelPrice(database: Database, price: Omit<FuelPrice, 'id'>): Statement[] {
  return [database.insert(fuelPrices).values(price), repriceCoveredTrips(database, price)];
}

/** Stores the amount of `price` and reprices the trips that it covers. */
export function updateFuelPriceAmount(database: Database, price: FuelPrice): Statement[] {
  return [
    database
      .update(fuelPrices)
      .set({ pricePerLitre: price.pricePerLitre })
      .where(eq(fuelPrices.id, price.id)),
    repriceCoveredTrips(database, price),
  ];
}

/** Deletes `price` and reprices the trips that it covered. */
export function deleteFuelPrice(database: Database, price: FuelPrice): Statement[] {
  return [
    database.delete(fuelPrices).where(eq(fuelPrices.id, price.id)),
    repriceCoveredTrips(database, price),
  ];
}

/** Run this after a statement that inserts the trip or changes its `startAt` or `fuelGrade`. */
export function repriceTrip(database: Database, tripId: string): Statement {
  return repriceTrips(database, eq(trips.id, tripId));
}

/** A price covers the trips up to the next price of its grade. The earliest also covers all trips before it. */
function repriceCoveredTrips(
  database: Database,
  { grade, effectiveAt }: Pick<FuelPrice, 'grade' | 'effectiveAt'>,
): Statement {
  const selectFirstEffectiveAt = (condition: SQL) =>
    selectFirstValue(
      database,
      fuelPrices.effectiveAt,
      and(eq(fuelPrices.grade, grade), condition),
      OLDEST_FIRST,
    );
  const earlierPriceAt = selectFirstEffectiveAt(lt(fuelPrices.effectiveAt, effectiveAt));
  const nextPriceAt = selectFirstEffectiveAt(gt(fuelPrices.effectiveAt, effectiveAt));

  return repriceTrips(
    database,
    and(
      eq(trips.fuelGrade, grade),
      gte(trips.startAt, sql`iif(${earlierPriceAt} is null, ${Number.MIN_SAFE_INTEGER}, ${effectiveAt})`),
      lt(trips.startAt, sql`coalesce(${nextPriceAt}, ${Number.MAX_SAFE_INTEGER})`),
    ),
  );
}

/** Gives each trip the latest price at its start, or the earliest price if the trip predates them all. */
function repriceTrips(database: Database, tripCondition: SQL | undefined): Statement {
  const hasTripGrade = eq(fuelPrices.grade, trips.fuelGrade);
  const isEffectiveAtStart = and(hasTripGrade, lte(fuelPrices.effectiveAt, trips.startAt));
  const selectApplicableValue = (column: SQLiteColumn) => {
    const latestValue = selectFirstValue(database, column, isEffectiveAtStart, NEWEST_FIRST);
    const earliestValue = selectFirstValue(database, column, hasTripGrade, OLDEST_FIRST);
    return sql`coalesce(${latestValue}, ${earliestValue})`;
  };

  return database
    .update(trips)
    .set({
      pricePerLitre: selectApplicableValue(fuelPrices.pricePerLitre),
      currency: selectApplicableValue(fuelPrices.currency),
    })
    .where(tripCondition);
}

function selectFirstValue(
  database: Database,
  column: SQLiteColumn,
  condition: SQL | undefined,
  order: SQL[],
) {
  return database
    .select({ value: column })
    .from(fuelPrices)
    .where(condition)
    .orderBy(...order)
    .limit(1);
}
