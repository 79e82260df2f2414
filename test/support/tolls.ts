import Big from 'big.js';
import type { Expense } from '../../src/domain/expenses/expense';
import { addExpense } from './expenses';
import type { TestApp } from './test-app';
import { readExpenses } from './trip-log';

/** Saves a toll of 5 EUR dated 2026-03-17, as the expense form does. */
export function saveTollReceipt(app: TestApp, overrides: Partial<Expense> = {}) {
  return addExpense(app, { category: 'toll', amount: new Big(5), ...overrides });
}

/** `['plan 4.5', 'manual 5 unlinked']` */
export async function describeExpenses(app: TestApp): Promise<string[]> {
  return (await readExpenses(app)).map(
    ({ source, amount, tripId }) => `${source} ${amount.toString()}${tripId ? '' : ' unlinked'}`,
  );
}
