import { and, count, desc, eq, gte, inArray, lt, lte, max, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '../domain/calendar-date';
import type { Purpose, Trip, UnpricedTrip } from '../domain/trips/trip';
import { REVIEW_COUNT_LIMIT, type TripFilter, type TripScope } from '../domain/trips/trip-filter';
import { PAGE_SIZE, type Database, type Statement } from './database';
import { repriceTrip } from './fuel-prices';
import { isConfirmedTrip, isIncompleteBusinessTrip, isTripToReview, trips } from './schema/trips';

const LOG_ORDER = [trips.date, trips.startAt, trips.id];
const NEWEST_FIRST = LOG_ORDER.map(desc);

function buildIncompleteCondition({ startDate, endDate, vehicleIds }: TripScope): SQL | undefined {
  return and(
    isIncompleteBusinessTrip,
    startDate ? gte(trips.date, startDate) : undefined,
    endDate ? lte(trips.date, endDate) : undefined,
    vehicleIds ? inArray(trips.vehicleId, vehicleIds) : undefined,
  );
}

function buildFilterCondition(filter: TripFilter): SQL | undefined {
  switch (filter.kind) {
    case 'all':
      return undefined;
    case 'to-review':
      return isTripToReview;
    case 'business':
    case 'personal':
      return and(eq(trips.purpose, filter.kind), isConfirmedTrip);
    case 'incomplete':
      return buildIncompleteCondition(filter);
  }
}

/** One page, newest first, starting after `lastTrip`. */
export async function selectTrips(
  database: Database,
  filter: TripFilter,
  lastTrip: Trip | null,
): Promise<Trip[]> {
  const isOlder = lastTrip
    ? sql`${LOG_ORDER} < ${[lastTrip.date, lastTrip.startAt, lastTrip.id]}`
    : undefined;
  return database
    .select()
    .from(trips)
    .where(and(isOlder, buildFilterCondition(filter)))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
}

export async function selectTrip(database: Database, tripId: string): Promise<Trip | null> {
  const [trip] = await database.select().from(trips).where(eq(trips.id, tripId));
  return trip ?? null;
}

/** In driving order, unconfirmed trips included. */
export async function selectDayTrips(
  database: Database,
  vehicleId: string,
  date: CalendarDate,
): Promise<Trip[]> {
  return database
    .select()
    .from(trips)
    .where(and(eq(trips.vehicleId, vehicleId), eq(trips.date, date)))
    .orderBy(trips.startAt);
}

/** The latest `startAt` below `limitAt` among the trips of `date`. */
export async function selectLatestStartAt(
  database: Database,
  date: CalendarDate,
  limitAt: number,
): Promise<number | null> {
  const [row] = await database
    .select({ startAt: max(trips.startAt) })
    .from(trips)
    .where(and(eq(trips.date, date), lt(trips.startAt, limitAt)));
  return row?.startAt ?? null;
}

export async function countIncompleteTrips(database: Database, scope: TripScope): Promise<number> {
  return database.$count(trips, buildIncompleteCondition(scope));
}

/** At most `REVIEW_COUNT_LIMIT`. */
export async function countTripsToReview(database: Database): Promise<number> {
  const tripsToReview = database
    .select({ id: trips.id })
    .from(trips)
    .where(isTripToReview)
    .limit(REVIEW_COUNT_LIMIT);
  const [row] = await database.select({ tripCount: count() }).from(tripsToReview.as('limited_trips'));
  return row?.tripCount ?? 0;
}

/** The distinct reasons in the latest page of trips with `purpose`, newest first. */
export async function selectRecentReasons(database: Database, purpose: Purpose): Promise<string[]> {
  const rows = await database
    .select({ reason: trips.reason })
    .from(trips)
    .where(eq(trips.purpose, purpose))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE);
  return [...new Set(rows.flatMap((row) => row.reason ?? []))];
}

/** Inserts `trip` and gives it the fuel price at its start. */
export function insertTrip(database: Database, trip: UnpricedTrip): Statement[] {
  return [database.insert(trips).values(trip), repriceTrip(database, trip.id)];
}

export function updateTrip(database: Database, tripId: string, changes: Partial<UnpricedTrip>): Statement {
  return database.update(trips).set(changes).where(eq(trips.id, tripId));
}

export function deleteTrip(database: Database, tripId: string): Statement {
  return database.delete(trips).where(eq(trips.id, tripId));
}
