import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/delete-button';
import { DateField } from '../../components/form/date-field';
import { closeFormScreen, FormScreen } from '../../components/form/form-screen';
import { ChoiceField, SelectField } from '../../components/form/select-field';
import { NumberField } from '../../components/form/text-field';
import { MoreDetails } from '../../components/more-details';
import type { MileageRate } from '../../domain/mileage-rates/mileage-rate';
import { createRateFormSchema, toRateFormInput, type RateDraft } from '../../domain/mileage-rates/rate-form';
import { getTaxYear, TAX_YEAR_STARTS } from '../../domain/mileage-rates/tax-year';
import { useFormatter } from '../../hooks/use-formatter';

interface Props {
  title: string;
  draft: RateDraft;
  otherRates: MileageRate[];
  onSave: (rate: MileageRate) => Promise<void>;
  onDelete?: () => Promise<void>;
}

const UNIT_NAMES = { km: 'km', mi: 'mile' };

const UNIT_OPTIONS = [
  { value: 'km', label: 'Per km' },
  { value: 'mi', label: 'Per mile' },
];

const SCOPE_OPTIONS = [
  { value: 'all-vehicles', label: 'All vehicles' },
  { value: 'per-vehicle', label: 'Each vehicle' },
];

export function RateForm({ title, draft, otherRates, onSave, onDelete }: Props) {
  const { formatDate, formatShortDate } = useFormatter();
  const otherStartDates = otherRates.map((rate) => rate.startDate);
  const form = useForm({
    resolver: zodResolver(createRateFormSchema(draft.currency, otherStartDates)),
    defaultValues: toRateFormInput(draft),
  });
  const { control } = form;
  const [unit, startDate, taxYearStart] = useWatch({ control, name: ['unit', 'startDate', 'taxYearStart'] });
  const taxYearOptions = TAX_YEAR_STARTS.map((monthDay) => ({
    value: monthDay,
    label: formatShortDate(getTaxYear(startDate, monthDay).startDate),
  }));

  async function saveRate(rate: MileageRate) {
    await onSave(rate);
    closeFormScreen(form);
  }

  async function deleteRate() {
    await onDelete?.();
    closeFormScreen(form);
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveRate}>
      <NumberField
        control={control}
        name="amountPerUnit"
        label={`Rate per ${UNIT_NAMES[unit]}`}
        hint="From your tax authority or employer. The app suggests a rate only for tax years it has one for."
        suffix={draft.currency}
      />
      <DateField control={control} name="startDate" label="From" />
      <SelectField
        control={control}
        name="taxYearStart"
        label="Tax year starts"
        hint={`This rate ends on ${formatDate(getTaxYear(startDate, taxYearStart).endDate)}, or when a later rate starts.`}
        options={taxYearOptions}
      />
      <MoreDetails isForcedOpen={draft.tier !== null}>
        <ChoiceField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
        <NumberField
          control={control}
          name="tierThreshold"
          deps={['tierAmountPerUnit']}
          label="Rate changes after"
          hint="Business distance in a tax year. Leave empty for one flat rate."
          suffix={unit}
        />
        <NumberField
          control={control}
          name="tierAmountPerUnit"
          deps={['tierThreshold']}
          label={`Second rate per ${UNIT_NAMES[unit]}`}
          suffix={draft.currency}
        />
        <ChoiceField
          control={control}
          name="tierScope"
          label="Count that distance over"
          options={SCOPE_OPTIONS}
        />
      </MoreDetails>
      {onDelete && (
        <DeleteButton
          label="Delete rate"
          title="Delete this rate?"
          message="Reports for its dates will no longer use it."
          onDelete={deleteRate}
        />
      )}
    </FormScreen>
  );
}
