import { DeleteButton } from '../../components/delete-button';
import type { Expense } from '../../domain/expenses/expense';
import { isProvisionalToll } from '../../domain/trips/trip-toll';
import { useServices } from '../../hooks/use-services';

interface Props {
  label: string;
  tripId: string;
  expenses: readonly Expense[];
  onDeleted: () => void;
}

function describeDeletion(expenses: readonly Expense[]): string {
  const sentences = [
    expenses.some(isProvisionalToll) && 'Its toll is deleted too.',
    !expenses.every(isProvisionalToll) && 'Its receipts stay in Expenses.',
    'This can’t be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function DeleteTripButton({ label, tripId, expenses, onDeleted }: Props) {
  const { tripEditing } = useServices();

  async function deleteTrip() {
    await tripEditing.deleteTrip(tripId);
    onDeleted();
  }

  return (
    <DeleteButton
      label={label}
      title="Delete this trip?"
      message={describeDeletion(expenses)}
      onDelete={deleteTrip}
    />
  );
}
