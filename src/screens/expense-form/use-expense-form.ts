import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { ExpenseDetails } from '../../domain/expenses/expense';
import type { ExpenseDraft } from '../../domain/expenses/expense-draft';
import { createExpenseFormSchema } from '../../domain/expenses/expense-form-schema';
import { toExpenseFormValues, type ExpenseFormValues } from '../../domain/expenses/expense-form-values';
import { useFormatter } from '../../hooks/use-formatter';
import { useReceiptScanner } from '../../hooks/use-receipt-scanner';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';

export type ExpenseControl = Control<ExpenseFormValues, unknown, ExpenseDetails>;

export function useExpenseForm(draft: ExpenseDraft) {
  const { receiptScans } = useServices();
  const { units } = useFormatter();
  const today = useToday();
  const vehicles = useVehicles();

  function createSchema({ vehicleId, currency }: ExpenseFormValues) {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle) throw new RangeError(`vehicleId must identify a vehicle, received ${vehicleId}`);
    return createExpenseFormSchema({ draft, units, today, vehicle, currency });
  }

  const form = useForm<ExpenseFormValues, unknown, ExpenseDetails>({
    defaultValues: toExpenseFormValues(draft, units),
    resolver: (values, context, options) => zodResolver(createSchema(values))(values, context, options),
  });

  // A photo is released when it is replaced or removed, and when the form closes. A saved one is kept.
  const photoPath = useWatch({ control: form.control, name: 'photoPath' });
  useEffect(() => {
    if (photoPath === null) return;
    return () => void receiptScans.releasePhoto(photoPath);
  }, [photoPath, receiptScans]);

  const scanner = useReceiptScanner((scannedPath) =>
    form.setValue('photoPath', scannedPath, { shouldDirty: true }),
  );

  return { form, scanner };
}
