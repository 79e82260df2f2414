import type { Statement } from '../../database/database';
import {
  deleteFuelPrice,
  insertFuelPrice,
  selectExpenseFuelPrice,
  updateFuelPriceAmount,
} from '../../database/fuel-prices';
import { requireSettings } from '../../database/settings';
import type { CalendarDate } from '../../domain/calendar-date';
import { getPaidPricePerLitre, type Expense } from '../../domain/expenses/expense';
import type { FuelPrice } from '../../domain/fuel/fuel-price';
import type { Clock } from '../../ports/clock';
import { getDayStart, getToday } from '../local-time';
import type { ServiceContext } from '../service-context';

type PaidPrice = Pick<FuelPrice, 'grade' | 'date' | 'currency' | 'pricePerLitre'>;

function getPaidPrice(expense: Expense): PaidPrice | null {
  const { grade, date, currency } = expense;
  const pricePerLitre = getPaidPricePerLitre(expense);
  return grade && pricePerLitre && { grade, date, currency, pricePerLitre };
}

function isSameHistoryEntry(first: PaidPrice, second: PaidPrice): boolean {
  return first.grade === second.grade && first.date === second.date && first.currency === second.currency;
}

/** A receipt from today applies from now, so that it replaces a price that was entered earlier today. */
function getEffectiveAt(clock: Clock, date: CalendarDate): number {
  return date === getToday(clock) ? clock.getNow() : getDayStart(clock, date);
}

/** Run these after the statement that saves `expense`. `storedExpense` is null for a new expense. */
export async function buildFuelPriceStatements(
  { database, ports }: ServiceContext,
  expense: Expense,
  storedExpense: Expense | null,
): Promise<Statement[]> {
  const price = getPaidPrice(expense);
  const storedPrice = await selectExpenseFuelPrice(database, expense.id);
  const deleteStatements = storedPrice ? deleteFuelPrice(database, storedPrice) : [];
  if (!price) return deleteStatements;

  // An edit of other fields keeps a correction or deletion that the user made in the price history.
  const formerPrice = storedExpense && getPaidPrice(storedExpense);
  if (formerPrice?.pricePerLitre.eq(price.pricePerLitre) && isSameHistoryEntry(formerPrice, price)) return [];

  if (storedPrice && isSameHistoryEntry(storedPrice, price)) {
    return updateFuelPriceAmount(database, { ...storedPrice, ...price });
  }

  // The history holds prices in the current or a former home currency, so fuel bought abroad sets none.
  const { currency: homeCurrency } = await requireSettings(database);
  if (price.currency !== homeCurrency && price.currency !== storedPrice?.currency) return deleteStatements;

  const effectiveAt = getEffectiveAt(ports.clock, price.date);
  return [
    ...deleteStatements,
    ...insertFuelPrice(database, { ...price, effectiveAt, source: 'expense', expenseId: expense.id }),
  ];
}
