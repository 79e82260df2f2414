import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { MissingPriceNotice } from '../../components/missing-price-notice';
import { OptionPicker } from '../../components/option-picker';
import { listVehicleOptions } from '../../components/options';
import { Text } from '../../components/text';
import {
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  SPACING,
  useAppTheme,
  useIsTextLarge,
} from '../../components/theme';
import { WeekSavingsFigure } from '../../components/week-savings-figure';
import { explainZeroSavings } from '../../domain/trips/trip-text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useCurrentFuelPrice } from '../../hooks/use-current-fuel-price';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { useVehicles } from '../../hooks/use-vehicles';

function VehicleSwitcher({ vehicle }: { vehicle: Vehicle }) {
  const { settings } = useServices();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const options = listVehicleOptions(useVehicles());
  const hasChoice = options.length > 1;
  const activateVehicle = useMutation({
    mutationFn: (activeVehicleId: string) => settings.updateSettings({ activeVehicleId }),
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Active vehicle, ${vehicle.nickname}`}
        disabled={!hasChoice}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.switcher, pressed && styles.pressed]}
      >
        <Text variant="strong" numberOfLines={1} style={styles.nickname}>
          {vehicle.nickname}
        </Text>
        {hasChoice && <Icon source="chevron-down" size={20} color={colors.onSurfaceVariant} />}
      </Pressable>
      {isOpen && (
        <OptionPicker
          title="Active vehicle"
          options={options}
          value={vehicle.id}
          onSelect={activateVehicle.mutate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SavingsCard({ vehicle }: { vehicle: Vehicle }) {
  const { fuelPrices, trips } = useServices();
  const isTextLarge = useIsTextLarge();
  const today = useToday();
  const price = useCurrentFuelPrice(vehicle.fuelGrade);
  const totals = useLocalQuery(['week-totals', vehicle.id, today], () =>
    trips.getWeekTotals(vehicle.id, today),
  ).data;
  const explanation = price && totals ? explainZeroSavings(totals, vehicle) : null;

  return (
    <>
      {price === null && <MissingPriceNotice grade={vehicle.fuelGrade} onSave={fuelPrices.addPrice} />}
      <Card style={styles.card}>
        <View style={[styles.header, isTextLarge && styles.wrapping]}>
          <VehicleSwitcher vehicle={vehicle} />
          <Button
            label="Overview"
            accessibilityLabel="Vehicle overview"
            variant="text"
            icon="chart-bar"
            style={styles.overviewButton}
            onPress={() => router.push('/vehicle-overview')}
          />
        </View>
        <WeekSavingsFigure totals={totals} caption={explanation ?? undefined} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.sm + SPACING.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.md },
  wrapping: { flexWrap: 'wrap' },
  switcher: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
  pressed: { opacity: PRESSED_OPACITY },
  nickname: { flexShrink: 1 },
  overviewButton: { paddingHorizontal: 0 },
});
