/** A trip has either one provisional toll or toll receipts, never both, so that no toll is counted twice. */
import type Big from 'big.js';
import type { Database, Statement } from '../database/database';
import { requireSettings } from '../database/settings';
import {
  deleteProvisionalToll,
  insertProvisionalToll,
  linkExpense,
  selectTripExpenses,
  selectUnlinkedTolls,
  updateProvisionalToll,
} from '../database/trip-expenses';
import { selectDayTrips } from '../database/trips';
import { addCalendarDays, type CalendarDate } from '../domain/calendar-date';
import type { Expense } from '../domain/expenses/expense';
import type { UnpricedTrip } from '../domain/trips/trip';
import { isProvisionalToll, isTollReceipt, matchTollReceipts } from '../domain/trips/trip-toll';
import type { Clock } from '../ports/clock';
import { getLocalDate } from './local-time';
import type { ServiceContext } from './service-context';

/** The last date that a toll of `trip` can have. It counts from `trip.date`, which no time zone change moves. */
export function getTripEndDate(clock: Clock, { date, startAt, endAt }: UnpricedTrip): CalendarDate {
  const isOvernight = getLocalDate(clock, startAt) !== getLocalDate(clock, endAt);
  return isOvernight ? addCalendarDays(date, 1) : date;
}

/** Run these after the statement that saves `expense`. A linked toll receipt replaces the provisional toll. */
export function buildTollReplacementStatements(database: Database, expense: Expense): Statement[] {
  return expense.tripId !== null && isTollReceipt(expense)
    ? [deleteProvisionalToll(database, expense.tripId)]
    : [];
}

/** The receipts for the planned toll that were saved before its trip existed, and so are not linked. */
export async function listPlannedTollReceipts(
  { database, ports }: ServiceContext,
  trip: UnpricedTrip,
): Promise<Expense[]> {
  if (trip.plannedTollPrice === null) return [];
  const unlinkedTolls = await selectUnlinkedTolls(database, trip, getTripEndDate(ports.clock, trip));
  // A receipt from before the start is prepaid, unless it can be from an earlier drive of that date.
  const [firstTrip] = await selectDayTrips(database, trip.vehicleId, trip.date);
  const isFirstTrip = !firstTrip || firstTrip.startAt >= trip.startAt;
  const receipts = unlinkedTolls.filter((toll) => isFirstTrip || toll.createdAt >= trip.startAt);
  return matchTollReceipts(receipts, trip.plannedTollPrice);
}

/** Run these when `trip` starts to count. They add its planned toll, or link the receipts for it. */
export async function buildPlannedTollStatements(
  context: ServiceContext,
  trip: UnpricedTrip,
): Promise<Statement[]> {
  const { database, ports } = context;
  const { plannedTollPrice: amount, plannedTollCurrency: currency } = trip;
  if (amount === null || currency === null) return [];

  const receipts = await listPlannedTollReceipts(context, trip);
  if (receipts.length > 0) return receipts.map((receipt) => linkExpense(database, receipt.id, trip));

  const id = ports.createId();
  return [
    insertProvisionalToll(database, trip, { id, amount, currency, source: 'plan', createdAt: trip.endAt }),
  ];
}

/**
 * Stores the toll field of `trip`. A null `amount` removes the toll. An unlinked receipt of the same vehicle,
 * date and amount is taken to be this toll, and is linked instead.
 */
export async function buildTypedTollStatements(
  { database, ports }: ServiceContext,
  trip: UnpricedTrip,
  amount: Big | null,
): Promise<Statement[]> {
  if (amount === null) return [deleteProvisionalToll(database, trip.id)];
  const tripExpenses = await selectTripExpenses(database, trip.id);
  const storedToll = tripExpenses.find(isProvisionalToll);
  if (storedToll?.amount.eq(amount) || tripExpenses.some(isTollReceipt)) return [];

  const { currency } = storedToll ?? (await requireSettings(database));
  const unlinkedTolls = await selectUnlinkedTolls(database, trip, getTripEndDate(ports.clock, trip));
  const receipt = unlinkedTolls.find((toll) => toll.currency === currency && toll.amount.eq(amount));
  if (receipt) return [deleteProvisionalToll(database, trip.id), linkExpense(database, receipt.id, trip)];
  if (storedToll) return [updateProvisionalToll(database, trip.id, { amount, source: 'trip' })];

  const id = ports.createId();
  const createdAt = ports.clock.getNow();
  return [insertProvisionalToll(database, trip, { id, amount, currency, source: 'trip', createdAt })];
}
