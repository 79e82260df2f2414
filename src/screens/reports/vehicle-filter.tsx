import { useState } from 'react';
import { Icon } from 'react-native-paper';
import { Button } from '../../components/button';
import { FilterChip } from '../../components/filter-chip';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { useAppTheme } from '../../components/theme';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useVehicles } from '../../hooks/use-vehicles';

interface Props {
  /** Empty selects every vehicle. */
  selectedVehicles: Vehicle[];
  onChange: (vehicleIds: string[]) => void;
}

interface CheckboxRowProps {
  title: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

function CheckboxRow({ isChecked, ...rowProps }: CheckboxRowProps) {
  const { colors } = useAppTheme();
  const icon = isChecked
    ? { source: 'checkbox-marked', color: colors.primary }
    : { source: 'checkbox-blank-outline', color: colors.outline };
  return (
    <ListRow {...rowProps} role="checkbox" aria-checked={isChecked} trailing={<Icon {...icon} size={24} />} />
  );
}

export function VehicleFilter({ selectedVehicles, onChange }: Props) {
  const vehicles = useVehicles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = selectedVehicles.map((vehicle) => vehicle.id);
  const valueLabel =
    selectedIds.length > 1
      ? `${selectedIds.length} vehicles`
      : (selectedVehicles[0]?.nickname ?? 'All vehicles');

  function toggleVehicle({ id }: Vehicle) {
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  return (
    <>
      <FilterChip label="Vehicles" valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Vehicles" onDismiss={() => setIsOpen(false)}>
          <Section>
            <CheckboxRow
              title="All vehicles"
              isChecked={selectedIds.length === 0}
              onPress={() => onChange([])}
            />
            {vehicles.map((vehicle) => (
              <CheckboxRow
                key={vehicle.id}
                title={vehicle.nickname}
                description={vehicle.isArchived ? 'Archived' : undefined}
                isChecked={selectedIds.includes(vehicle.id)}
                onPress={() => toggleVehicle(vehicle)}
              />
            ))}
          </Section>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
