import { useConfirmation } from '../../components/confirmation';
import { CATEGORY_LABELS, type Expense, type ExpenseDetails } from '../../domain/expenses/expense';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import { toTripOption } from './trip-option';

/**
 * Returns a function that asks the user about stored expenses that `details` may count a second time. It
 * resolves to the details to save, or to null if the user cancels.
 */
export function useSimilarExpenseCheck() {
  const { expenses } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();

  function confirmDuplicate({ station, category, amount, currency, date }: Expense): Promise<boolean> {
    const payment = `${formatter.formatMoney(amount, currency)} on ${formatter.formatDate(date)}`;
    return requestConfirmation({
      title: 'Already saved?',
      message: `This looks like an expense you already have: ${station ?? CATEGORY_LABELS[category]}, ${payment}.`,
      confirmLabel: 'Save anyway',
    });
  }

  async function confirmTollReplacement({ tripId, amount, currency }: Expense): Promise<boolean> {
    const trip = await expenses.getLinkableTrip(tripId);
    if (!trip) return false;
    const { label } = toTripOption(trip, formatter);
    return requestConfirmation({
      title: 'Is this the same toll?',
      message: `Your trip (${label}) already has a toll of ${formatter.formatMoney(amount, currency)}. Replace it, and it counts only once.`,
      confirmLabel: 'Replace it',
      cancelLabel: 'Keep both',
    });
  }

  return async function checkSimilarExpenses(
    details: ExpenseDetails,
    storedExpense?: Expense,
  ): Promise<ExpenseDetails | null> {
    const { duplicate, tripToll } = await expenses.getSimilarExpenses(details, storedExpense);
    if (duplicate && !(await confirmDuplicate(duplicate))) return null;
    if (tripToll && (await confirmTollReplacement(tripToll))) return { ...details, tripId: tripToll.tripId };
    return details;
  };
}
