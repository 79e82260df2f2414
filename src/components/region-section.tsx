import { COUNTRIES } from '../domain/regions';
import type { RegionSettings } from '../domain/settings';
import type { UnitSystem } from '../domain/units';
import type { Option } from './choice-group';
import { CURRENCY_OPTIONS } from './options';
import { PickerRow } from './picker-row';
import { Section } from './section';

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name }) => ({ value: code, label: name }));

const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: 'metric', label: 'Km, litres', description: 'Consumption in L/100 km' },
  { value: 'us', label: 'Miles, gallons', description: 'US gallons and US mpg' },
  { value: 'uk', label: 'Miles, litres', description: 'UK mpg' },
];

interface Props {
  title?: string;
  footnote?: string;
  region: RegionSettings;
  onChange: (changes: Partial<RegionSettings>) => void;
}

export function RegionSection({ title, footnote, region, onChange }: Props) {
  return (
    <Section title={title} footnote={footnote}>
      <PickerRow
        title="Home country"
        options={COUNTRY_OPTIONS}
        value={region.country}
        onSelect={(country) => onChange({ country })}
      />
      <PickerRow
        title="Units"
        options={UNIT_OPTIONS}
        value={region.units}
        onSelect={(units) => onChange({ units })}
      />
      <PickerRow
        title="Currency"
        options={CURRENCY_OPTIONS}
        value={region.currency}
        onSelect={(currency) => onChange({ currency })}
      />
    </Section>
  );
}
