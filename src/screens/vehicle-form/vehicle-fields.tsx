import { ChoiceGroup, type Option } from '../../components/choice-group';
import { Field } from '../../components/form/field';
import { FieldRow } from '../../components/form/field-row';
import { TextField } from '../../components/form/text-field';
import { applySource, matchCatalog, type VehicleSource } from '../../domain/vehicles/vehicle-form-values';
import { useFormatter } from '../../hooks/use-formatter';
import { CatalogPickers, YEAR_AND_MAKE_WIDTHS } from './catalog-pickers';
import { DetailFields } from './detail-fields';
import { replaceFormValues, useVehicleIdentity, type VehicleForm } from './use-vehicle-form';

const SOURCE_OPTIONS: Option<VehicleSource>[] = [
  { value: 'us', label: 'US' },
  { value: 'ca', label: 'Canada' },
  { value: 'uk', label: 'UK & Europe' },
  { value: 'custom', label: 'Custom' },
];

function CustomIdentityFields({ form: { control } }: { form: VehicleForm }) {
  return (
    <>
      <FieldRow minWidths={YEAR_AND_MAKE_WIDTHS}>
        <TextField control={control} name="year" label="Year" inputMode="numeric" />
        <TextField control={control} name="make" label="Make" autoCapitalize="words" autoCorrect={false} />
      </FieldRow>
      <TextField control={control} name="model" label="Model" autoCapitalize="words" autoCorrect={false} />
    </>
  );
}

export function VehicleFields({ form }: { form: VehicleForm }) {
  const { units } = useFormatter();
  const identity = useVehicleIdentity(form);
  const isCustom = identity.source === 'custom';
  const isIdentified = isCustom || matchCatalog(identity).trim !== undefined;

  function changeSource(source: VehicleSource) {
    replaceFormValues(form, applySource(form.getValues(), source, units));
  }

  return (
    <>
      <Field label="Vehicle list" hint={isIdentified ? undefined : 'Car or van not listed? Choose Custom.'}>
        <ChoiceGroup
          accessibilityLabel="Vehicle list"
          options={SOURCE_OPTIONS}
          value={identity.source}
          onChange={changeSource}
        />
      </Field>
      {identity.source === 'custom' ? (
        <CustomIdentityFields form={form} />
      ) : (
        <CatalogPickers form={form} listId={identity.source} onChooseCustom={() => changeSource('custom')} />
      )}
      {isIdentified && <DetailFields form={form} />}
    </>
  );
}
