import type { Expense } from '../expenses/expense';

/**
 * Whether `expense` only holds the toll field of its trip, as planned or as typed there. It gives way to a
 * toll receipt, and is deleted with the trip.
 */
export function isProvisionalToll({ category, source, photoPath }: Expense): boolean {
  return category === 'toll' && (source === 'plan' || source === 'trip') && photoPath === null;
}

/** A toll that was scanned, photographed or entered as an expense of its own. */
export function isTollReceipt(expense: Expense): boolean {
  return expense.category === 'toll' && !isProvisionalToll(expense);
}
