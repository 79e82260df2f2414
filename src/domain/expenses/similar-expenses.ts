import type Big from 'big.js';
import { isProvisionalToll } from '../trips/trip-toll';
import type { Expense, ExpenseDetails } from './expense';

/** The stored expenses that a new one may count a second time. */
export interface SimilarExpenses {
  /** The same receipt, saved before. */
  duplicate?: Expense;
  /** A planned or typed toll that an unlinked toll receipt may be for. */
  tripToll?: Expense;
}

/** Allows for a volume that was typed with fewer decimals than the receipt has. */
const VOLUME_TOLERANCE_L = 0.2;
const ODOMETER_TOLERANCE_KM = 2;

export function isSamePayment(first: ExpenseDetails, second: ExpenseDetails): boolean {
  return (
    first.date === second.date &&
    first.category === second.category &&
    first.currency === second.currency &&
    first.amount.eq(second.amount)
  );
}

/** A missing value is compatible with any other. */
function areCompatible(first: Big | null, second: Big | null, tolerance: number): boolean {
  return first === null || second === null || first.minus(second).abs().lte(tolerance);
}

/** Vehicles and stations are not compared, because the first entry may have had the wrong one. */
function isSameReceipt(first: ExpenseDetails, second: ExpenseDetails): boolean {
  return (
    isSamePayment(first, second) &&
    areCompatible(first.volumeL, second.volumeL, VOLUME_TOLERANCE_L) &&
    areCompatible(first.odometerKm, second.odometerKm, ODOMETER_TOLERANCE_KM) &&
    (first.tripId === null || second.tripId === null || first.tripId === second.tripId)
  );
}

/** The provisional toll of the same vehicle whose amount is nearest to that of an unlinked toll. */
function findTripToll(details: ExpenseDetails, dayExpenses: readonly Expense[]): Expense | undefined {
  if (details.category !== 'toll' || details.tripId !== null) return undefined;
  const getDifference = (toll: Expense) => toll.amount.minus(details.amount).abs();
  return dayExpenses
    .filter((expense) => isProvisionalToll(expense) && expense.vehicleId === details.vehicleId)
    .sort((first, second) => getDifference(first).cmp(getDifference(second)))[0];
}

/** `dayExpenses` are the other expenses with the date of `details`, or of a trip that ended on it. */
export function findSimilarExpenses(
  details: ExpenseDetails,
  dayExpenses: readonly Expense[],
): SimilarExpenses {
  return {
    duplicate: dayExpenses.find((expense) => !isProvisionalToll(expense) && isSameReceipt(details, expense)),
    tripToll: findTripToll(details, dayExpenses),
  };
}
