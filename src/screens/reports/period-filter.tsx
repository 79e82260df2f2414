import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FilterChip } from '../../components/filter-chip';
import { DateField } from '../../components/form/date-field';
import { FormSheet } from '../../components/form/form-sheet';
import { OptionPicker } from '../../components/option-picker';
import { describeDateRange, type DateRange } from '../../domain/date-range';
import { dateRangeSchema, PERIOD_PRESETS, type PeriodPreset } from '../../domain/reports/report-filter';
import { useFormatter } from '../../hooks/use-formatter';

export type Period = PeriodPreset | DateRange;

interface Props {
  period: Period;
  /** The dates that `period` stands for. */
  range: DateRange;
  presetRanges: Record<PeriodPreset, DateRange>;
  onChange: (period: Period) => void;
}

const PERIOD_LABELS = {
  'this-month': 'This month',
  'last-month': 'Last month',
  'this-tax-year': 'This tax year',
  'last-tax-year': 'Last tax year',
  custom: 'Custom dates',
};

function DateRangeSheet({
  range,
  onChange,
  onDismiss,
}: Pick<Props, 'range' | 'onChange'> & { onDismiss: () => void }) {
  const form = useForm({ resolver: zodResolver(dateRangeSchema), defaultValues: range });
  return (
    <FormSheet
      title={PERIOD_LABELS.custom}
      submitLabel="Show report"
      form={form}
      onSubmit={onChange}
      onDismiss={onDismiss}
    >
      <DateField control={form.control} name="startDate" deps={['endDate']} label="First day" />
      <DateField control={form.control} name="endDate" label="Last day" />
    </FormSheet>
  );
}

export function PeriodFilter({ period, range, presetRanges, onChange }: Props) {
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'presets' | 'dates' | null>(null);
  const selectedOption = typeof period === 'string' ? period : 'custom';
  const presetOptions = PERIOD_PRESETS.map((preset) => ({
    value: preset,
    label: PERIOD_LABELS[preset],
    description: describeDateRange(formatter, presetRanges[preset]),
  }));

  return (
    <>
      <FilterChip
        label="Period"
        valueLabel={PERIOD_LABELS[selectedOption]}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <OptionPicker<PeriodPreset | 'custom'>
          title="Period"
          options={[...presetOptions, { value: 'custom', label: PERIOD_LABELS.custom }]}
          value={selectedOption}
          onSelect={(option) => (option === 'custom' ? setOpenSheet('dates') : onChange(option))}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet range={range} onChange={onChange} onDismiss={() => setOpenSheet(null)} />
      )}
    </>
  );
}
