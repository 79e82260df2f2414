import { desc, eq, sql } from 'drizzle-orm';
import type { CalendarDate } from '../domain/calendar-date';
import type { Expense } from '../domain/expenses/expense';
import { PAGE_SIZE, type Database, type Statement } from './database';
import { expenses } from './schema/expenses';

const LIST_ORDER = [expenses.date, expenses.createdAt, expenses.id];

/** One page, newest first, starting after `lastExpense`. */
export async function selectExpenses(database: Database, lastExpense: Expense | null): Promise<Expense[]> {
  const isOlder = lastExpense
    ? sql`${LIST_ORDER} < ${[lastExpense.date, lastExpense.createdAt, lastExpense.id]}`
    : undefined;
  return database
    .select()
    .from(expenses)
    .where(isOlder)
    .orderBy(...LIST_ORDER.map(desc))
    .limit(PAGE_SIZE);
}

export async function selectExpense(database: Database, expenseId: string): Promise<Expense | null> {
  const [expense] = await database.select().from(expenses).where(eq(expenses.id, expenseId));
  return expense ?? null;
}

export async function selectDayExpenses(database: Database, date: CalendarDate): Promise<Expense[]> {
  return database.select().from(expenses).where(eq(expenses.date, date)).orderBy(expenses.createdAt);
}

export async function isPhotoReferenced(database: Database, photoPath: string): Promise<boolean> {
  return (await database.$count(expenses, eq(expenses.photoPath, photoPath))) > 0;
}

export function upsertExpense(database: Database, { id, ...columns }: Expense): Statement {
  return database
    .insert(expenses)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: expenses.id, set: columns });
}

export function deleteExpense(database: Database, expenseId: string): Statement {
  return database.delete(expenses).where(eq(expenses.id, expenseId));
}
