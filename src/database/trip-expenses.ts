import { and, between, eq, inArray, isNull } from 'drizzle-orm';
import type { CalendarDate } from '../domain/calendar-date';
import type { Expense } from '../domain/expenses/expense';
import type { UnpricedTrip } from '../domain/trips/trip';
import { PROVISIONAL_TOLL_SOURCES } from '../domain/trips/trip-toll';
import type { Database, Statement } from './database';
import { expenses } from './schema/expenses';

type ProvisionalToll = Pick<Expense, 'id' | 'amount' | 'currency' | 'source' | 'createdAt'>;

function getLinkFields({ id, vehicleId, purpose }: UnpricedTrip) {
  return { tripId: id, vehicleId, purpose };
}

function isProvisionalTollOfTrip(tripId: string) {
  return and(eq(expenses.tripId, tripId), inArray(expenses.source, PROVISIONAL_TOLL_SOURCES));
}

export async function selectTripExpenses(database: Database, tripId: string): Promise<Expense[]> {
  return database.select().from(expenses).where(eq(expenses.tripId, tripId)).orderBy(expenses.createdAt);
}

/** The tolls of the trip's vehicle from its date to `endDate` that are linked to no trip, oldest first. */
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
        isNull(expenses.tripId),
      ),
    )
    .orderBy(expenses.date, expenses.createdAt);
}

export function linkExpense(database: Database, expenseId: string, trip: UnpricedTrip): Statement {
  return database.update(expenses).set(getLinkFields(trip)).where(eq(expenses.id, expenseId));
}

export function restoreExpensePurpose(database: Database, { id, purpose }: Expense): Statement {
  return database.update(expenses).set({ purpose }).where(eq(expenses.id, id));
}

export function unlinkTripExpenses(database: Database, tripId: string): Statement {
  return database.update(expenses).set({ tripId: null }).where(eq(expenses.tripId, tripId));
}

/** Gives the linked expenses the purpose and vehicle of `trip`. */
export function updateTripExpenses(database: Database, trip: UnpricedTrip): Statement {
  return database.update(expenses).set(getLinkFields(trip)).where(eq(expenses.tripId, trip.id));
}

export function insertProvisionalToll(
  database: Database,
  trip: UnpricedTrip,
  toll: ProvisionalToll,
): Statement {
  return database
    .insert(expenses)
    .values({ ...toll, ...getLinkFields(trip), date: trip.date, category: 'toll' });
}

export function updateProvisionalToll(
  database: Database,
  tripId: string,
  changes: Partial<Pick<Expense, 'amount' | 'date' | 'source'>>,
): Statement {
  return database.update(expenses).set(changes).where(isProvisionalTollOfTrip(tripId));
}

/** Deletes the planned or typed toll of the trip, and no receipt. */
export function deleteProvisionalToll(database: Database, tripId: string): Statement {
  return database.delete(expenses).where(isProvisionalTollOfTrip(tripId));
}
