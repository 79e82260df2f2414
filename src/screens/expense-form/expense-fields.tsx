import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/form/date-field';
import { FieldRow } from '../../components/form/field-row';
import { PurposeField } from '../../components/form/purpose-field';
import { ChoiceField, SelectField } from '../../components/form/select-field';
import { NumberField, TextField } from '../../components/form/text-field';
import { VehicleField } from '../../components/form/vehicle-field';
import { MoreDetails } from '../../components/more-details';
import { CURRENCY_OPTIONS } from '../../components/options';
import { canLinkToTrip, CATEGORY_LABELS, EXPENSE_CATEGORIES } from '../../domain/expenses/expense';
import type { ExpenseDraft } from '../../domain/expenses/expense-draft';
import { canBurnGrade } from '../../domain/expenses/expense-form-schema';
import { useFormatter } from '../../hooks/use-formatter';
import type { ReceiptScanner } from '../../hooks/use-receipt-scanner';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';
import { FillUpFields } from './fill-up-fields';
import { PhotoField } from './photo-field';
import { TripField } from './trip-field';
import type { ExpenseControl } from './use-expense-form';

interface Props {
  control: ExpenseControl;
  draft: ExpenseDraft;
  scanner: ReceiptScanner;
  isNew: boolean;
}

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
}));

/** The second column fits a date. */
const COLUMN_MIN_WIDTHS = [128, 168] as const;

export function ExpenseFields({ control, draft, scanner, isNew }: Props) {
  const { units, volumeName } = useFormatter();
  const today = useToday();
  const vehicles = useVehicles();
  const [category, currency, grade, tripId, vehicleId] = useWatch({
    control,
    name: ['category', 'currency', 'grade', 'tripId', 'vehicleId'],
  });
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const isFuel = category === 'fuel';
  const hasWrongGrade = vehicle !== undefined && !canBurnGrade(vehicle, grade);
  // A linked expense takes its vehicle and purpose from the trip.
  const isLinked = canLinkToTrip(category) && tripId !== null;

  return (
    <>
      <PhotoField control={control} scanner={scanner} />
      {!isLinked && (
        <VehicleField
          control={control}
          name="vehicleId"
          deps={['volume', 'grade']}
          vehicles={vehicles}
          initialVehicleId={draft.vehicleId}
        />
      )}
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FieldRow minWidths={COLUMN_MIN_WIDTHS}>
        <NumberField control={control} name="amount" label="Amount" suffix={currency} />
        <DateField control={control} name="date" label="Date" maximumDate={today} />
      </FieldRow>
      {isFuel && (
        <FieldRow minWidths={COLUMN_MIN_WIDTHS}>
          <NumberField control={control} name="volume" label="Volume" suffix={units.volume} />
          <NumberField
            control={control}
            name="unitPrice"
            label={`Price per ${volumeName}`}
            suffix={currency}
          />
        </FieldRow>
      )}
      {!isLinked && (
        <PurposeField
          control={control}
          name="purpose"
          defaultPurpose={isNew ? vehicle?.defaultPurpose : undefined}
        />
      )}
      {canLinkToTrip(category) && <TripField control={control} />}
      <TextField
        control={control}
        name="station"
        label={isFuel ? 'Station' : 'Paid to'}
        autoCapitalize="words"
      />
      <MoreDetails isForcedOpen={draft.odometerKm !== null || draft.hasMissedFill || hasWrongGrade}>
        {isFuel && <FillUpFields control={control} />}
        <SelectField
          control={control}
          name="currency"
          deps={['unitPrice']}
          label="Currency"
          options={CURRENCY_OPTIONS}
        />
      </MoreDetails>
    </>
  );
}
