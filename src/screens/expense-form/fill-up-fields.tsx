import { useController } from 'react-hook-form';
import { SelectField } from '../../components/form/select-field';
import { NumberField } from '../../components/form/text-field';
import { GRADE_OPTIONS } from '../../components/options';
import { Section } from '../../components/section';
import { SwitchRow } from '../../components/switch-row';
import { useFormatter } from '../../hooks/use-formatter';
import type { ExpenseControl } from './use-expense-form';

const FILL_UP_GRADE_OPTIONS = [{ value: null, label: 'Same as the vehicle' }, ...GRADE_OPTIONS];

export function FillUpFields({ control }: { control: ExpenseControl }) {
  const { units } = useFormatter();
  const { value: isFullTank, onChange: setIsFullTank } = useController({ control, name: 'isFullTank' }).field;
  const { value: hasMissedFill, onChange: setHasMissedFill } = useController({
    control,
    name: 'hasMissedFill',
  }).field;
  return (
    <>
      <NumberField
        control={control}
        name="odometer"
        label="Odometer"
        suffix={units.distance}
        hint="Readings at two full tanks give your real consumption."
      />
      <Section>
        <SwitchRow label="Full tank" value={isFullTank} onChange={setIsFullTank} />
        <SwitchRow
          label="Missed a fill"
          description="The fill-up before this one isn’t saved"
          value={hasMissedFill}
          onChange={setHasMissedFill}
        />
      </Section>
      <SelectField control={control} name="grade" label="Fuel grade" options={FILL_UP_GRADE_OPTIONS} />
    </>
  );
}
