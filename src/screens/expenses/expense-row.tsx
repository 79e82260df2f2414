import { router } from 'expo-router';
import { ListRow } from '../../components/list-row';
import { CATEGORY_LABELS, type Expense, type ExpenseCategory } from '../../domain/expenses/expense';
import { PURPOSE_LABELS } from '../../domain/trips/trip';
import { useFormatter } from '../../hooks/use-formatter';
import { useVehicleName } from '../../hooks/use-vehicle-name';

const CATEGORY_ICONS: Record<ExpenseCategory, string> = {
  fuel: 'gas-station-outline',
  toll: 'boom-gate-outline',
  parking: 'alpha-p-box-outline',
  other: 'receipt-text-outline',
};

export function ExpenseRow({ expense }: { expense: Expense }) {
  const { formatMoney, formatShortDate, formatVolume } = useFormatter();
  const vehicleName = useVehicleName(expense.vehicleId);
  const descriptionParts = [
    formatShortDate(expense.date),
    expense.volumeL && formatVolume(expense.volumeL),
    expense.source === 'plan' && 'From planned route',
    vehicleName,
  ];
  return (
    <ListRow
      icon={CATEGORY_ICONS[expense.category]}
      title={expense.station ?? CATEGORY_LABELS[expense.category]}
      description={descriptionParts.filter(Boolean).join(' · ')}
      value={formatMoney(expense.amount, expense.currency)}
      valueCaption={PURPOSE_LABELS[expense.purpose]}
      valueCaptionTone={expense.purpose === 'business' ? 'accent' : 'muted'}
      accessibilityHint={`${CATEGORY_LABELS[expense.category]} expense`}
      trailing={null}
      onPress={() => router.push(`/expense/${expense.id}`)}
    />
  );
}
