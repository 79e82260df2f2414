import { selectDayExpenses } from '../../database/expenses';
import { selectTripExpenses } from '../../database/trip-expenses';
import { selectDayTrips } from '../../database/trips';
import { addCalendarDays } from '../../domain/calendar-date';
import type { Expense, ExpenseDetails } from '../../domain/expenses/expense';
import {
  findSimilarExpenses,
  isSamePayment,
  type SimilarExpenses,
} from '../../domain/expenses/similar-expenses';
import type { ServiceContext } from '../service-context';
import { getTripEndDate } from '../trip-tolls';

/** The expenses of the vehicle's trip that started the day before and ended on `date`. */
async function listOvernightTripExpenses(
  { database, ports }: ServiceContext,
  { vehicleId, date }: ExpenseDetails,
): Promise<Expense[]> {
  const previousDayTrips = await selectDayTrips(database, vehicleId, addCalendarDays(date, -1));
  const overnightTrip = previousDayTrips.find((trip) => getTripEndDate(ports.clock, trip) === date);
  return overnightTrip ? selectTripExpenses(database, overnightTrip.id) : [];
}

/** Finds none for an edit that keeps the payment and the vehicle, so that the user is asked only once. */
export async function getSimilarExpenses(
  context: ServiceContext,
  details: ExpenseDetails,
  storedExpense?: Expense,
): Promise<SimilarExpenses> {
  if (storedExpense?.vehicleId === details.vehicleId && isSamePayment(storedExpense, details)) return {};
  const dayExpenses = [
    ...(await selectDayExpenses(context.database, details.date)),
    ...(await listOvernightTripExpenses(context, details)),
  ];
  const otherExpenses = dayExpenses.filter((expense) => expense.id !== storedExpense?.id);
  return findSimilarExpenses(details, otherExpenses);
}
