import { ListRow } from '../../components/list-row';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import type { Report } from '../../domain/reports/report';
import { useFormatter } from '../../hooks/use-formatter';

interface Props {
  report: Report;
  category: ExpenseCategory;
  title: string;
  description?: string;
}

/** A report on both purposes also shows the business part of the total. */
export function ExpenseTotalRow({ report, category, title, description }: Props) {
  const { formatTotals } = useFormatter();
  const totals = report.expenseTotals[category];
  const hasBothPurposes = report.filter.purpose === null && totals.length > 0;
  return (
    <ListRow
      title={title}
      description={description}
      value={formatTotals(totals)}
      valueCaption={
        hasBothPurposes ? `${formatTotals(report.businessExpenseTotals[category])} business` : undefined
      }
    />
  );
}
