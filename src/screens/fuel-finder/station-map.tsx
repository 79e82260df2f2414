import { StyleSheet, View } from 'react-native';
import { MapView } from '../../components/map-view';
import { CORNER_RADIUS, SPACING, useIsTextLarge } from '../../components/theme';
import type { Coordinates } from '../../domain/coordinates';
import type { StationOffer } from '../../domain/stations/compare-stations';
import { useFormatter } from '../../hooks/use-formatter';

/** A city has hundreds of stations, so the map frames and labels only the first rows and the selected one. */
const FEATURED_OFFER_COUNT = 3;

interface Props {
  position: Coordinates;
  offers: StationOffer[];
  selectedOffer: StationOffer | undefined;
  onSelect: (stationId: string) => void;
}

export function StationMap({ position, offers, selectedOffer, onSelect }: Props) {
  const { formatUnitPrice } = useFormatter();
  const height = useIsTextLarge() ? '18%' : '28%';
  const featuredOffers = selectedOffer ? [selectedOffer, ...offers.slice(0, FEATURED_OFFER_COUNT)] : [];
  // Later markers are drawn on top.
  const markers = [...new Set([...featuredOffers, ...offers])].reverse().map((offer) => {
    const { station, price } = offer;
    const label =
      price && featuredOffers.includes(offer) ? formatUnitPrice(price.pricePerLitre, price.currency) : '';
    return { id: station.id, location: station.location, label, isSelected: offer === selectedOffer };
  });

  return (
    <View style={[styles.map, { height }]}>
      <MapView
        focus={[position, ...featuredOffers.map(({ station }) => station.location)]}
        currentPosition={position}
        markers={markers}
        onMarkerPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
