import { and, between, eq, gte, inArray, isNull } from 'drizzle-orm';
import type { CalendarDate } from '../domain/calendar-date';
import type { Expense } from '../domain/expenses/expense';
import type { UnpricedTrip } from '../domain/trips/trip';
import { isProvisionalToll } from '../domain/trips/trip-toll';
import type { Database, Statement } from './database';
import { expenses } from './schema/expenses';

type TripToll = Pick<Expense, 'id' | 'amount' | 'currency' | 'source' | 'createdAt'>;

function getLinkFields({ id, vehicleId, purpose }: UnpricedTrip) {
  return { tripId: id, vehicleId, purpose };
}

export async function selectTripExpenses(database: Database, tripId: string): Promise<Expense[]> {
  return database.select().from(expenses).where(eq(expenses.tripId, tripId)).orderBy(expenses.createdAt);
}

/** The tolls of the trip's vehicle that are linked to no trip, are dated during it and were saved after its start. */
export async function selectUnlinkedTolls(
  database: Database,
  trip: UnpricedTrip,
  endDate: CalendarDate,
): Promise<Expense[]> {
  return database
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.vehicleId, trip.vehicleId),
        eq(expenses.category, 'toll'),
        between(expenses.date, trip.date, endDate),
        gte(expenses.createdAt, trip.startAt),
        isNull(expenses.tripId),
      ),
    );
}

export function linkExpense(database: Database, expenseId: string, trip: UnpricedTrip): Statement {
  return database.update(expenses).set(getLinkFields(trip)).where(eq(expenses.id, expenseId));
}

export function unlinkTripExpenses(database: Database, tripId: string): Statement {
  return database.update(expenses).set({ tripId: null }).where(eq(expenses.tripId, tripId));
}

/** Gives the linked expenses the purpose and vehicle of `trip`. */
export function updateTripExpenses(database: Database, trip: UnpricedTrip): Statement {
  return database.update(expenses).set(getLinkFields(trip)).where(eq(expenses.tripId, trip.id));
}

export function insertTripToll(database: Database, trip: UnpricedTrip, toll: TripToll): Statement {
  return database
    .insert(expenses)
    .values({ ...toll, ...getLinkFields(trip), date: trip.date, category: 'toll' });
}

export function updateTripToll(
  database: Database,
  expenseId: string,
  changes: Pick<Expense, 'amount' | 'date' | 'source'>,
): Statement {
  return database.update(expenses).set(changes).where(eq(expenses.id, expenseId));
}

/** Deletes the planned or typed toll among `tripExpenses`, and no receipt. */
export function deleteProvisionalTolls(database: Database, tripExpenses: readonly Expense[]): Statement {
  const expenseIds = tripExpenses.filter(isProvisionalToll).map((expense) => expense.id);
  return database.delete(expenses).where(inArray(expenses.id, expenseIds));
}
