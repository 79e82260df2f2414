import { router } from 'expo-router';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import type { Expense } from '../../domain/expenses/expense';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { ExpenseRow } from './expense-row';

export function ExpensesScreen() {
  const { expenses } = useServices();
  const { formatMonth } = useFormatter();
  const query = useLocalPagedQuery<Expense>(['expenses'], expenses.listExpenses);
  return (
    <Screen
      title="Expenses"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="plus"
          accessibilityLabel="Add expense"
          onPress={() => router.push('/expense/new')}
        />
      }
      footer={
        <Button label="Scan receipt" icon="camera-outline" onPress={() => router.navigate('/receipt-scan')} />
      }
    >
      <PagedList
        query={query}
        getGroupTitle={(expense) => formatMonth(expense.date)}
        renderRow={(expense) => <ExpenseRow expense={expense} />}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title="No expenses yet"
            message="Scan a fuel, toll or parking receipt, or tap + to type one in."
          />
        }
      />
    </Screen>
  );
}
