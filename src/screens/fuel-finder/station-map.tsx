import { StyleSheet, View } from 'react-native';
import { MapView } from '../../components/map-view';
import { CORNER_RADIUS, SPACING } from '../../components/theme';
import type { Coordinates } from '../../domain/coordinates';
import type { StationOffer } from '../../domain/stations/compare-stations';
import { useFormatter } from '../../hooks/use-formatter';

/** A city has hundreds of stations, so only the first rows and the selected one show their price. */
const LABELLED_OFFER_COUNT = 5;

interface Props {
  position: Coordinates;
  offers: StationOffer[];
  selectedOffer: StationOffer | undefined;
  onSelect: (stationId: string) => void;
}

export function StationMap({ position, offers, selectedOffer, onSelect }: Props) {
  const { formatUnitPrice } = useFormatter();
  const markers = offers.map(({ station, price }, index) => {
    const isSelected = station === selectedOffer?.station;
    const hasLabel = price !== null && (isSelected || index < LABELLED_OFFER_COUNT);
    const label = hasLabel ? formatUnitPrice(price.pricePerLitre, price.currency) : '';
    return { id: station.id, location: station.location, label, isSelected };
  });

  return (
    <View style={styles.map}>
      <MapView
        focus={[position, ...markers.map(({ location }) => location)]}
        currentPosition={position}
        markers={markers}
        onMarkerPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: '28%',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
