import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/form/date-field';
import { ChoiceField, SelectField } from '../../components/form/select-field';
import { NumberField, TextField } from '../../components/form/text-field';
import { MoreDetails } from '../../components/more-details';
import { CURRENCY_OPTIONS } from '../../components/options';
import { CATEGORY_LABELS, EXPENSE_CATEGORIES } from '../../domain/expenses/expense';
import type { ExpenseDraft } from '../../domain/expenses/expense-draft';
import { useFormatter } from '../../hooks/use-formatter';
import type { ReceiptScanner } from '../../hooks/use-receipt-scanner';
import { useToday } from '../../hooks/use-today';
import { AssignmentFields } from './assignment-fields';
import { FieldRow } from './field-row';
import { FillUpFields } from './fill-up-fields';
import { PhotoField } from './photo-field';
import type { ExpenseControl } from './use-expense-form';

interface Props {
  control: ExpenseControl;
  draft: ExpenseDraft;
  scanner: ReceiptScanner;
}

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
}));

export function ExpenseFields({ control, draft, scanner }: Props) {
  const { units, volumeName } = useFormatter();
  const today = useToday();
  const [category, currency] = useWatch({ control, name: ['category', 'currency'] });
  const isFuel = category === 'fuel';
  return (
    <>
      <PhotoField control={control} scanner={scanner} />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FieldRow>
        <NumberField control={control} name="amount" label="Amount" suffix={currency} />
        <DateField control={control} name="date" label="Date" maximumDate={today} />
      </FieldRow>
      {isFuel && (
        <FieldRow>
          <NumberField control={control} name="volume" label="Volume" suffix={units.volume} />
          <NumberField
            control={control}
            name="unitPrice"
            label={`Price per ${volumeName}`}
            suffix={currency}
          />
        </FieldRow>
      )}
      <AssignmentFields control={control} initialVehicleId={draft.vehicleId} />
      <TextField
        control={control}
        name="station"
        label={isFuel ? 'Station' : 'Paid to'}
        autoCapitalize="words"
      />
      <MoreDetails isForcedOpen={draft.odometerKm !== null || draft.hasMissedFill}>
        {isFuel && <FillUpFields control={control} />}
        <SelectField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      </MoreDetails>
    </>
  );
}
