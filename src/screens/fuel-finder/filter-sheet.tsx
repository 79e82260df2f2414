import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Icon } from 'react-native-paper';
import { ChoiceGroup } from '../../components/choice-group';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { useAppTheme } from '../../components/theme';
import { countStationsByBrand, STATION_FILTERS, type StationFilter } from '../../domain/stations/favourites';
import type { Station } from '../../domain/stations/station';
import { useServices } from '../../hooks/use-services';

export const FILTER_LABELS: Record<StationFilter, string> = {
  all: 'All stations',
  'favourite-stations': 'Favourites',
  'favourite-brands': 'My brands',
};

const FILTER_OPTIONS = STATION_FILTERS.map((filter) => ({ value: filter, label: FILTER_LABELS[filter] }));

interface Props {
  filter: StationFilter;
  stations: Station[];
  favouriteBrands: string[];
  onChange: (filter: StationFilter) => void;
  onDismiss: () => void;
}

export function FilterSheet({ filter, stations, favouriteBrands, onChange, onDismiss }: Props) {
  const services = useServices();
  const { colors } = useAppTheme();
  // Fixed while the sheet is open, so that a brand with no station nearby can be starred again.
  const [brandCounts] = useState(() => countStationsByBrand(stations, favouriteBrands));
  const toggleBrand = useMutation({
    mutationFn: (brand: string) =>
      services.stations.setBrandFavourite(brand, !favouriteBrands.includes(brand)),
  });

  return (
    <Sheet title="Show" onDismiss={onDismiss}>
      <ChoiceGroup accessibilityLabel="Show" options={FILTER_OPTIONS} value={filter} onChange={onChange} />
      {brandCounts.length > 0 && (
        <Section title="Star your favourite brands">
          {brandCounts.map(({ brand, stationCount }) => (
            <ListRow
              key={brand}
              role="checkbox"
              aria-checked={favouriteBrands.includes(brand)}
              title={brand}
              description={`${stationCount} nearby`}
              trailing={
                <Icon
                  source={favouriteBrands.includes(brand) ? 'star' : 'star-outline'}
                  size={24}
                  color={colors.primary}
                />
              }
              onPress={() => toggleBrand.mutate(brand)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
