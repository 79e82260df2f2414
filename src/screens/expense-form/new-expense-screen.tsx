import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { closeFormScreen, FormScreen } from '../../components/form/form-screen';
import { NoVehicleState } from '../../components/no-vehicle-state';
import { Notice } from '../../components/notice';
import { QueryView } from '../../components/query-view';
import { EXPENSE_CATEGORIES, type ExpenseDetails } from '../../domain/expenses/expense';
import {
  applyReceiptToDraft,
  applyTripToDraft,
  createBlankDraft,
  findVehicleForGrade,
  type ExpenseDraft,
} from '../../domain/expenses/expense-draft';
import type { ReceiptScan } from '../../domain/expenses/receipt-scan';
import type { Trip } from '../../domain/trips/trip';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';
import { ExpenseFields } from './expense-fields';
import { useExpenseForm } from './use-expense-form';
import { useSimilarExpenseCheck } from './use-similar-expense-check';

function ScanNotice({ scan: { fields } }: { scan: ReceiptScan }) {
  if (!fields?.amount) return <Notice message="Couldn't read receipt — fill in manually" />;
  return (
    fields.date === null && <Notice tone="info" message="No date found on the receipt. Check it below." />
  );
}

function NewExpenseForm({ draft, scan }: { draft: ExpenseDraft; scan: ReceiptScan | null }) {
  const { expenses } = useServices();
  const { form, scanner } = useExpenseForm(draft);
  const checkSimilarExpenses = useSimilarExpenseCheck();

  // The scanned photo is an unsaved change, so that leaving the form asks first.
  const { setValue } = form;
  useEffect(() => {
    if (scan) setValue('photoPath', scan.photoPath, { shouldDirty: true });
  }, [scan, setValue]);

  async function addExpense(enteredDetails: ExpenseDetails) {
    const details = await checkSimilarExpenses(enteredDetails);
    if (!details) return;
    await expenses.addExpense(details, scan ? 'scan' : 'manual');
    closeFormScreen(form);
  }

  return (
    <FormScreen
      title={scan ? 'Confirm expense' : 'Add expense'}
      form={form}
      isBusy={scanner.isScanning}
      onSubmit={addExpense}
    >
      {scan && <ScanNotice scan={scan} />}
      <ExpenseFields control={form.control} draft={draft} scanner={scanner} isNew />
    </FormScreen>
  );
}

export function NewExpenseScreen() {
  const {
    tripId = null,
    category,
    photoPath,
  } = useLocalSearchParams<{ tripId?: string; category?: string; photoPath?: string }>();
  const { expenses, receiptScans } = useServices();
  const { activeVehicleId, currency } = useSettings();
  const vehicles = useVehicles();
  const today = useToday();
  const [scan] = useState(() => (photoPath ? receiptScans.getScan(photoPath) : null));
  const tripQuery = useLocalQuery(['linkable-trip', tripId], () => expenses.getLinkableTrip(tripId));

  function renderForm(trip: Trip | null) {
    const receiptVehicle = scan?.fields?.grade && findVehicleForGrade(vehicles, scan.fields.grade);
    const vehicleId = trip?.vehicleId ?? receiptVehicle?.id ?? activeVehicleId;
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle) return <NoVehicleState />;

    let draft = createBlankDraft(vehicle, currency, today);
    draft.category = EXPENSE_CATEGORIES.find((name) => name === category) ?? draft.category;
    if (trip) draft = applyTripToDraft(draft, trip);
    if (scan?.fields) draft = applyReceiptToDraft(draft, scan.fields);
    return <NewExpenseForm draft={draft} scan={scan} />;
  }

  return <QueryView query={tripQuery}>{renderForm}</QueryView>;
}
