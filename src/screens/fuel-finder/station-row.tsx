import Big from 'big.js';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { CardLine, SelectableCard } from '../../components/selectable-card';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import type { Formatter } from '../../domain/formatter';
import type { BestValue, StationOffer } from '../../domain/stations/compare-stations';
import { formatPriceAge, OLD_PRICE_AGE_MS } from '../../domain/stations/price-age';
import type { NearbyStation, StationPrice } from '../../domain/stations/station';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';

interface Props {
  offer: StationOffer;
  /** Set on the row that is the best value. */
  bestValue: BestValue | null;
  isSelected: boolean;
  isFavourite: boolean;
  onSelect: () => void;
  onToggleFavourite: () => void;
}

function describeDistanceAndBrand({ name, brand, distanceKm }: NearbyStation, formatter: Formatter): string {
  const distance = formatter.formatDistance(new Big(distanceKm));
  return brand && !name.toLowerCase().includes(brand.toLowerCase()) ? `${distance} · ${brand}` : distance;
}

function describeComparison({ offer, bestValue }: Props, { formatMoney }: Formatter): string | null {
  if (offer.kind === 'other-currency') return 'Other currency, not compared';
  if (offer.kind === 'outdated') return 'Old price, not compared';
  if (!bestValue) return null;
  if (offer === bestValue.nearestOffer) return 'Best value and nearest';
  return `Best value · saves ${formatMoney(bestValue.savings, bestValue.offer.price.currency)} vs nearest`;
}

function PriceAge({ price }: { price: StationPrice }) {
  const ageMs = useServices().clock.getNow() - price.updatedAt;
  return (
    <Text variant="secondary" tone={ageMs >= OLD_PRICE_AGE_MS ? 'warning' : 'muted'}>
      {formatPriceAge(ageMs)}
    </Text>
  );
}

export function StationRow(props: Props) {
  const { offer, bestValue, isSelected, isFavourite } = props;
  const { station, price } = offer;
  const formatter = useFormatter();
  const comparison = describeComparison(props, formatter);

  return (
    <SelectableCard
      isSelected={isSelected}
      onSelect={props.onSelect}
      trailing={
        <IconButton
          icon={isFavourite ? 'star' : 'star-outline'}
          accessibilityLabel={
            isFavourite ? `Remove ${station.name} from favourites` : `Add ${station.name} to favourites`
          }
          style={styles.star}
          onPress={props.onToggleFavourite}
        />
      }
    >
      <CardLine>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {station.name}
        </Text>
        <Text variant={price ? 'strong' : 'body'} tone={offer.kind === 'compared' ? 'default' : 'muted'}>
          {price ? formatter.formatUnitPrice(price.pricePerLitre, price.currency) : 'no price'}
        </Text>
      </CardLine>
      <CardLine>
        <Text variant="secondary" tone="muted">
          {describeDistanceAndBrand(station, formatter)}
        </Text>
        {price && <PriceAge price={price} />}
      </CardLine>
      {station.address !== null && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {station.address}
        </Text>
      )}
      {comparison !== null && (
        <Text variant="label" tone={bestValue ? 'accent' : 'muted'}>
          {comparison}
        </Text>
      )}
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  star: { marginLeft: -(SPACING.sm + SPACING.xs) },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
