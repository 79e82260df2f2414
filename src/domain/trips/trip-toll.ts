import type Big from 'big.js';
import type { Expense } from '../expenses/expense';

export const PROVISIONAL_TOLL_SOURCES: readonly Expense['source'][] = ['plan', 'trip'];

/**
 * Whether `expense` only holds the toll field of its trip, as planned or as typed there. It is replaced by a
 * toll receipt, and is deleted with the trip.
 */
export function isProvisionalToll(expense: Expense): boolean {
  return PROVISIONAL_TOLL_SOURCES.includes(expense.source);
}

/** A toll that was scanned, photographed or entered as an expense of its own. */
export function isTollReceipt(expense: Expense): boolean {
  return expense.category === 'toll' && !isProvisionalToll(expense);
}

/**
 * Returns the first of `receipts`, and each later one that brings their sum closer to `plannedAmount`. A route
 * can pass several toll booths, but the receipts of the way back belong to another trip.
 */
export function matchTollReceipts(receipts: readonly Expense[], plannedAmount: Big): Expense[] {
  const matches: Expense[] = [];
  let remainingAmount = plannedAmount;
  for (const receipt of receipts) {
    const nextRemainingAmount = remainingAmount.minus(receipt.amount);
    if (matches.length > 0 && nextRemainingAmount.abs().gte(remainingAmount.abs())) continue;
    matches.push(receipt);
    remainingAmount = nextRemainingAmount;
  }
  return matches;
}
