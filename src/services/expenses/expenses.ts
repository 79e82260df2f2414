import { deleteExpense, selectExpense, selectExpenses, upsertExpense } from '../../database/expenses';
import { deleteFuelPrice, selectExpenseFuelPrice } from '../../database/fuel-prices';
import { selectDayTrips, selectTrip } from '../../database/trips';
import { addCalendarDays } from '../../domain/calendar-date';
import type { Expense, ExpenseDetails } from '../../domain/expenses/expense';
import { isSamePayment } from '../../domain/expenses/similar-expenses';
import type { Trip } from '../../domain/trips/trip';
import { isProvisionalToll } from '../../domain/trips/trip-toll';
import type { ServiceContext } from '../service-context';
import { buildTollReplacementStatements } from '../trip-tolls';
import { buildFuelPriceStatements } from './expense-fuel-price';
import { writeAndReleasePhotos } from './receipt-photos';
import { getSimilarExpenses } from './similar-expenses';

function listPhotoPaths(expense: Expense | null): string[] {
  return expense?.photoPath ? [expense.photoPath] : [];
}

/** A provisional toll becomes an expense of its own once it gets another category or trip, or a photo. */
function getEditedSource(storedExpense: Expense, details: ExpenseDetails): Expense['source'] {
  if (!isProvisionalToll(storedExpense)) return storedExpense.source;
  const isStillProvisional =
    details.category === 'toll' && details.tripId === storedExpense.tripId && details.photoPath === null;
  if (!isStillProvisional) return 'manual';
  return isSamePayment(storedExpense, details) ? storedExpense.source : 'trip';
}

export function createExpenseService(context: ServiceContext) {
  const { database, ports } = context;

  /** Returns null if the trip was deleted or is unconfirmed. */
  async function getLinkableTrip(tripId: string | null): Promise<Trip | null> {
    const trip = tripId === null ? null : await selectTrip(database, tripId);
    return trip?.reviewState === 'unconfirmed' ? null : trip;
  }

  /** The linked trip, and the vehicle's confirmed trips on the expense's date and the day before, newest first. */
  async function listLinkableTrips({
    vehicleId,
    date,
    tripId,
  }: Pick<Expense, 'vehicleId' | 'date' | 'tripId'>): Promise<Trip[]> {
    const linkedTrip = await getLinkableTrip(tripId);
    const otherTrips = [
      ...(await selectDayTrips(database, vehicleId, addCalendarDays(date, -1))),
      ...(await selectDayTrips(database, vehicleId, date)),
    ].filter((trip) => trip.reviewState !== 'unconfirmed' && trip.id !== tripId);
    return otherTrips.concat(linkedTrip ?? []).sort((first, second) => second.startAt - first.startAt);
  }

  async function applyLinkedTrip(expense: Expense): Promise<Expense> {
    const trip = await getLinkableTrip(expense.tripId);
    return trip
      ? { ...expense, vehicleId: trip.vehicleId, purpose: trip.purpose }
      : { ...expense, tripId: null };
  }

  async function saveExpense(enteredExpense: Expense, storedExpense: Expense | null): Promise<void> {
    const expense = await applyLinkedTrip(enteredExpense);
    const statements = [
      upsertExpense(database, expense),
      ...buildTollReplacementStatements(database, expense),
      ...(await buildFuelPriceStatements(context, expense, storedExpense)),
    ];
    await writeAndReleasePhotos(context, statements, listPhotoPaths(storedExpense));
  }

  return {
    listExpenses: (lastExpense: Expense | null) => selectExpenses(database, lastExpense),
    getExpense: (expenseId: string) => selectExpense(database, expenseId),
    getLinkableTrip,
    listLinkableTrips,
    getSimilarExpenses: (details: ExpenseDetails, storedExpense?: Expense) =>
      getSimilarExpenses(context, details, storedExpense),

    addExpense: (details: ExpenseDetails, source: 'manual' | 'scan') =>
      saveExpense({ ...details, id: ports.createId(), source, createdAt: ports.clock.getNow() }, null),

    editExpense: async (expenseId: string, details: ExpenseDetails): Promise<void> => {
      const storedExpense = await selectExpense(database, expenseId);
      if (!storedExpense) throw new RangeError(`expenseId must identify an expense, received ${expenseId}`);
      const source = getEditedSource(storedExpense, details);
      await saveExpense({ ...storedExpense, ...details, source }, storedExpense);
    },

    /** Deletes the expense with its photo and the fuel price that it set. */
    deleteExpense: async (expenseId: string): Promise<void> => {
      const expense = await selectExpense(database, expenseId);
      const price = await selectExpenseFuelPrice(database, expenseId);
      const statements = [
        ...(price ? deleteFuelPrice(database, price) : []),
        deleteExpense(database, expenseId),
      ];
      await writeAndReleasePhotos(context, statements, listPhotoPaths(expense));
    },
  };
}
