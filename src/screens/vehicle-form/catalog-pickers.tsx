import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { Option } from '../../components/choice-group';
import { FieldRow } from '../../components/form/field-row';
import { SelectBox } from '../../components/form/select-box';
import { Notice } from '../../components/notice';
import { OptionPicker } from '../../components/option-picker';
import { listMakes } from '../../domain/vehicles/catalog';
import { FIRST_CATALOG_YEAR, type VehicleListId } from '../../domain/vehicles/catalog-format';
import { applyPickerChoice, matchCatalog, type PickerName } from '../../domain/vehicles/vehicle-form-values';
import { useFormatter } from '../../hooks/use-formatter';
import {
  replaceFormValues,
  useLatestModelYear,
  useVehicleIdentity,
  type VehicleForm,
} from './use-vehicle-form';

/** Years before the table can be picked, and lead to the custom vehicle. */
const EARLIEST_PICKER_YEAR = 1960;

export const YEAR_AND_MAKE_WIDTHS = [120, 176] as const;

interface PickerProps {
  form: VehicleForm;
  name: PickerName;
  label: string;
  /** The picker is disabled while this is empty. */
  options: Option<string>[];
}

function CatalogPicker({ form, name, label, options }: PickerProps) {
  const { units } = useFormatter();
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isDisabled = options.length === 0;
  return (
    <>
      <SelectBox
        ref={ref}
        label={label}
        error={isDisabled ? undefined : error?.message}
        valueLabel={options.find((option) => option.value === value)?.label}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          isSearchable
          title={label}
          options={options}
          value={value}
          onSelect={(choice) =>
            replaceFormValues(form, applyPickerChoice(form.getValues(), name, choice, units))
          }
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function createOption(name: string, description?: string): Option<string> {
  return { value: name, label: name, description };
}

interface Props {
  form: VehicleForm;
  listId: VehicleListId;
  onChooseCustom: () => void;
}

/** Year, make, model and trim. Each picker offers what the list holds for the choices above it. */
export function CatalogPickers({ form, listId, onChooseCustom }: Props) {
  const { formatConsumption } = useFormatter();
  const latestYear = useLatestModelYear();
  const identity = useVehicleIdentity(form);
  const year = Number(identity.year);
  const { models, model, trims } = matchCatalog(identity);

  const yearOptions = Array.from({ length: latestYear - EARLIEST_PICKER_YEAR + 1 }, (_, index) =>
    createOption(String(latestYear - index)),
  );
  const makeOptions = listMakes({ listId, year }).map((make) => createOption(make));
  const modelOptions = models.map(({ name, editionYear }) =>
    createOption(name, editionYear === year ? undefined : `From the ${editionYear} list`),
  );
  const trimOptions = trims.map(({ name, ratedLPer100 }) =>
    createOption(name, formatConsumption(ratedLPer100)),
  );

  return (
    <>
      <FieldRow minWidths={YEAR_AND_MAKE_WIDTHS}>
        <CatalogPicker form={form} name="year" label="Year" options={yearOptions} />
        <CatalogPicker form={form} name="make" label="Make" options={makeOptions} />
      </FieldRow>
      {year > 0 && year < FIRST_CATALOG_YEAR && (
        <Notice
          message={`Vehicle data starts at model year ${FIRST_CATALOG_YEAR}`}
          action={{ label: 'Enter a custom vehicle', onPress: onChooseCustom }}
        />
      )}
      <CatalogPicker form={form} name="model" label="Model" options={modelOptions} />
      {model && model.editionYear !== year && (
        <Notice
          tone="info"
          message={`There are no ${year} figures for this model. Its trims are from the ${model.editionYear} list.`}
        />
      )}
      <CatalogPicker form={form} name="trim" label="Trim" options={trimOptions} />
    </>
  );
}
