import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ChoiceGroup } from '../../components/choice-group';
import { EmptyState } from '../../components/empty-state';
import { FuelPriceSheet } from '../../components/fuel-price-sheet';
import { ListRow } from '../../components/list-row';
import { GRADE_OPTIONS } from '../../components/options';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { SPACING } from '../../components/theme';
import type { FuelPrice } from '../../domain/fuel/fuel-price';
import { useCurrentFuelPrice } from '../../hooks/use-current-fuel-price';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocalPagedQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useActiveVehicle } from '../../hooks/use-vehicles';
import { CorrectPriceSheet } from './correct-price-sheet';

const SOURCE_LABELS = { manual: 'Entered by you', station: 'From a station', expense: 'From a fuel expense' };

export function FuelPricesScreen() {
  const { fuelPrices } = useServices();
  const formatter = useFormatter();
  const activeVehicle = useActiveVehicle();
  const [grade, setGrade] = useState(activeVehicle?.fuelGrade ?? 'regular');
  const [isAdding, setIsAdding] = useState(false);
  const [selectedPrice, setSelectedPrice] = useState<FuelPrice | null>(null);
  const currentPrice = useCurrentFuelPrice(grade);
  const prices = useLocalPagedQuery<FuelPrice>(['fuel-prices', grade], (lastPrice) =>
    fuelPrices.listPrices(grade, lastPrice),
  );

  return (
    <Screen
      title="Fuel prices"
      isScrollable={false}
      footer={<Button label="Add today’s price" onPress={() => setIsAdding(true)} />}
    >
      <View style={styles.filter}>
        <ChoiceGroup
          accessibilityLabel="Fuel grade"
          options={GRADE_OPTIONS}
          value={grade}
          onChange={setGrade}
        />
      </View>
      <PagedList
        query={prices}
        renderRow={(price) => (
          <ListRow
            title={formatter.formatDate(price.date)}
            description={SOURCE_LABELS[price.source]}
            value={formatter.formatUnitPrice(price.pricePerLitre, price.currency)}
            valueCaption={price.id === currentPrice?.id ? 'In use' : undefined}
            valueCaptionTone="accent"
            onPress={() => setSelectedPrice(price)}
          />
        )}
        emptyState={
          <EmptyState
            icon="gas-station-outline"
            title="No price yet"
            message="Add what you pay, and your routes and trips will show their cost."
          />
        }
      />
      {isAdding && (
        <FuelPriceSheet
          title={`${formatter.formatFuel(grade)} price`}
          hint="Used from now on. Trips that already have a cost keep it."
          onSave={(pricePerLitre) => fuelPrices.addPrice(grade, pricePerLitre)}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {selectedPrice && <CorrectPriceSheet price={selectedPrice} onDismiss={() => setSelectedPrice(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { padding: SPACING.md } });
