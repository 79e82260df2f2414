import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/button';
import { useConfirmation } from '../../components/confirmation';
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
  const askConfirmation = useConfirmation();
  const deleteTrip = useMutation({
    mutationFn: async () => {
      const message = describeDeletion(expenses);
      if (
        !(await askConfirmation({
          title: 'Delete this trip?',
          message,
          confirmLabel: 'Delete',
          isDestructive: true,
        }))
      )
        return;
      await tripEditing.deleteTrip(tripId);
      onDeleted();
    },
  });
  return <Button label={label} variant="destructive" onPress={deleteTrip.mutate} />;
}
