import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { DeleteButton } from '../../components/delete-button';
import { EmptyState } from '../../components/empty-state';
import { closeFormScreen, FormScreen } from '../../components/form/form-screen';
import { QueryView } from '../../components/query-view';
import { getPaidPricePerLitre, type Expense, type ExpenseDetails } from '../../domain/expenses/expense';
import { createEditDraft } from '../../domain/expenses/expense-draft';
import { useServices } from '../../hooks/use-services';
import { useVehicles } from '../../hooks/use-vehicles';
import { ExpenseFields } from './expense-fields';
import { useExpenseForm } from './use-expense-form';
import { useSimilarExpenseCheck } from './use-similar-expense-check';

function describeDeletion(expense: Expense): string {
  const sentences = [
    expense.photoPath !== null && 'Its photo is deleted too.',
    getPaidPricePerLitre(expense) && 'Your trips stop using its fuel price.',
    'This can’t be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function EditExpenseForm({ expense }: { expense: Expense }) {
  const { expenses } = useServices();
  const draft = createEditDraft(expense, useVehicles());
  const { form, scanner } = useExpenseForm(draft);
  const checkSimilarExpenses = useSimilarExpenseCheck();

  async function saveExpense(enteredDetails: ExpenseDetails) {
    const details = await checkSimilarExpenses(enteredDetails, expense);
    if (!details) return;
    await expenses.editExpense(expense.id, details);
    closeFormScreen(form);
  }

  async function deleteExpense() {
    await expenses.deleteExpense(expense.id);
    closeFormScreen(form);
  }

  return (
    <FormScreen title="Edit expense" form={form} isBusy={scanner.isScanning} onSubmit={saveExpense}>
      <ExpenseFields control={form.control} draft={draft} scanner={scanner} isNew={false} />
      <DeleteButton
        label="Delete expense"
        title="Delete this expense?"
        message={describeDeletion(expense)}
        onDelete={deleteExpense}
      />
    </FormScreen>
  );
}

function renderExpense(expense: Expense | null) {
  if (!expense) return <EmptyState icon="receipt-text-outline" title="This expense was deleted" />;
  return <EditExpenseForm expense={expense} />;
}

export function EditExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { expenses } = useServices();
  // Read once: a reload after the deletion would replace the form while the screen closes.
  const query = useQuery({
    queryKey: ['expense', id],
    queryFn: () => expenses.getExpense(id),
    staleTime: Infinity,
  });
  return <QueryView query={query}>{renderExpense}</QueryView>;
}
