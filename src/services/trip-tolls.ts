/** A trip has either one provisional toll or toll receipts, never both, so that no toll is counted twice. */
import type Big from 'big.js';
import type { Database, Statement } from '../database/database';
import { requireSettings } from '../database/settings';
import {
  deleteProvisionalTolls,
  insertTripToll,
  linkExpense,
  selectTripExpenses,
  selectUnlinkedTolls,
  updateTripToll,
} from '../database/trip-expenses';
import type { Expense } from '../domain/expenses/expense';
import type { UnpricedTrip } from '../domain/trips/trip';
import { isProvisionalToll, isTollReceipt } from '../domain/trips/trip-toll';
import { getLocalDate } from './local-time';
import type { ServiceContext } from './service-context';

/** Run these with the statement that saves `expense`. If it is a linked toll, they delete the toll that it replaces. */
export async function buildTollReplacementStatements(
  database: Database,
  expense: Pick<Expense, 'id' | 'tripId' | 'category'>,
): Promise<Statement[]> {
  if (expense.tripId === null || expense.category !== 'toll') return [];
  const tripExpenses = await selectTripExpenses(database, expense.tripId);
  const otherExpenses = tripExpenses.filter(({ id }) => id !== expense.id);
  return [deleteProvisionalTolls(database, otherExpenses)];
}

/** Run these when `trip` starts to count. They add its planned toll, if it has one. */
export async function buildPlannedTollStatements(
  { database, ports }: ServiceContext,
  trip: UnpricedTrip,
): Promise<Statement[]> {
  const { plannedTollPrice: amount, plannedTollCurrency: currency } = trip;
  if (amount === null || currency === null) return [];

  // A receipt that was saved at the toll booth or on arrival had no trip to be linked to yet.
  const receipts = await selectUnlinkedTolls(database, trip, getLocalDate(ports.clock, trip.endAt));
  if (receipts.length > 0) return receipts.map((receipt) => linkExpense(database, receipt.id, trip));

  return [
    insertTripToll(database, trip, {
      id: ports.createId(),
      amount,
      currency,
      source: 'plan',
      createdAt: trip.endAt,
    }),
  ];
}

/** Stores the toll field of `trip`. A null `amount` removes the toll. */
export async function buildTypedTollStatements(
  { database, ports }: ServiceContext,
  trip: UnpricedTrip,
  amount: Big | null,
): Promise<Statement[]> {
  const tripExpenses = await selectTripExpenses(database, trip.id);
  if (amount === null || tripExpenses.some(isTollReceipt))
    return [deleteProvisionalTolls(database, tripExpenses)];

  const toll = tripExpenses.find(isProvisionalToll);
  if (toll) {
    const source = amount.eq(toll.amount) ? toll.source : 'trip';
    return [updateTripToll(database, toll.id, { amount, source, date: trip.date })];
  }

  const { currency } = await requireSettings(database);
  return [
    insertTripToll(database, trip, {
      id: ports.createId(),
      amount,
      currency,
      source: 'trip',
      createdAt: ports.clock.getNow(),
    }),
  ];
}
