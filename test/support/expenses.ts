import Big from 'big.js';
import type { Expense, ExpenseDetails } from '../../src/domain/expenses/expense';
import { buildExpense } from './builders';
import type { TestApp } from './test-app';

export const STAND_IN_RECEIPT_TEXT = 'TOTAL 54.20 / 36.13 L';

/** A full tank of regular petrol. */
export function buildFillUp(
  date: string,
  odometerKm: number | null,
  volumeL: number | null,
  overrides: Partial<Expense> = {},
): Expense {
  return buildExpense({
    date,
    odometerKm: odometerKm === null ? null : new Big(odometerKm),
    volumeL: volumeL === null ? null : new Big(volumeL),
    grade: 'regular',
    isFullTank: true,
    ...overrides,
  });
}

function toDetails({ id, source, createdAt, ...details }: Expense): ExpenseDetails {
  return details;
}

/** Saves `buildExpense(overrides)` through the service, and returns the stored row. */
export async function addExpense({ ports, services }: TestApp, overrides: Partial<Expense> = {}) {
  const expense = buildExpense(overrides);
  const { createId } = ports;
  ports.createId = () => expense.id;
  await services.expenses.addExpense(toDetails(expense), 'manual');
  ports.createId = createId;
  return services.expenses.getExpense(expense.id);
}

export async function editExpense({ services }: TestApp, expense: Expense, changes: Partial<ExpenseDetails>) {
  await services.expenses.editExpense(expense.id, { ...toDetails(expense), ...changes });
  return services.expenses.getExpense(expense.id);
}

export async function failExpenseWrites({ ports }: TestApp) {
  const connection = await ports.openSqlite();
  for (const operation of ['INSERT', 'DELETE']) {
    await connection.execute(
      `CREATE TRIGGER fail_${operation} BEFORE ${operation} ON expenses BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
    );
  }
}
