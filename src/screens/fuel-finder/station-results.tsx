import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { calculateTypicalFillL, type StationOffer } from '../../domain/stations/compare-stations';
import type { Favourites } from '../../domain/stations/favourites';
import type { Station } from '../../domain/stations/station';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/use-formatter';
import { useServices } from '../../hooks/use-services';
import type { FoundStations } from '../../services/stations';
import { LastPaidPrice } from './last-paid-price';
import { ListControls } from './list-controls';
import { NavigateButton } from './navigate-button';
import { StationMap } from './station-map';
import { StationRow } from './station-row';
import { useStationOffers } from './use-station-offers';

interface Props {
  result: FoundStations;
  favourites: Favourites;
  vehicle: Vehicle;
}

function CardGap() {
  return <View style={styles.cardGap} />;
}

export function StationResults({ result, favourites, vehicle }: Props) {
  const services = useServices();
  const { currency, formatVolume } = useFormatter();
  const { offers, bestValue, options, changeOptions, selectedOffer, selectStation } = useStationOffers(
    result.stations,
    vehicle,
    favourites,
  );
  const listRef = useRef<FlashListRef<StationOffer>>(null);

  const isFavourite = (station: Station) => favourites.stationIds.includes(station.id);
  const toggleFavourite = useMutation({
    mutationFn: (station: Station) => services.stations.setStationFavourite(station, !isFavourite(station)),
  });

  function selectAndScrollToStation(stationId: string) {
    selectStation(stationId);
    const index = offers.findIndex(({ station }) => station.id === stationId);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  const footnotes = [
    bestValue &&
      `Best value counts a fill of ${formatVolume(calculateTypicalFillL(vehicle.tankL))} and the drive there and back.`,
    offers.some(({ price }) => price?.currency === currency) &&
      'Navigating to a station makes its price your fuel price.',
    'Distances are in a straight line.',
    result.attribution,
  ];

  return (
    <>
      <StationMap
        position={result.position}
        offers={offers}
        selectedOffer={selectedOffer}
        onSelect={selectAndScrollToStation}
      />
      <View style={styles.header}>
        <ListControls
          options={options}
          stations={result.stations}
          favouriteBrands={favourites.brands}
          onChange={changeOptions}
        />
        {offers.length > 0 && offers.every(({ price }) => price === null) && (
          <LastPaidPrice vehicleId={vehicle.id} grade={options.grade} />
        )}
        {!result.hasCoverage && (
          <Notice message="No station data for this area. These stations are across the border." />
        )}
      </View>
      <FlashList
        // A new list starts at the top. The same list would follow its first visible row to its new index.
        key={Object.values(options).join()}
        ref={listRef}
        data={offers}
        keyExtractor={({ station }) => station.id}
        renderItem={({ item: offer }) => (
          <StationRow
            offer={offer}
            bestValue={offer === bestValue?.offer ? bestValue : null}
            isSelected={offer === selectedOffer}
            isFavourite={isFavourite(offer.station)}
            onSelect={() => selectStation(offer.station.id)}
            onToggleFavourite={() => toggleFavourite.mutate(offer.station)}
          />
        )}
        ItemSeparatorComponent={CardGap}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="star-outline"
            title="No favourites nearby"
            message="Star a station or a brand to see it here."
            action={{ label: 'Show all stations', onPress: () => changeOptions({ filter: 'all' }) }}
          />
        }
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.footnote}>
            {footnotes.filter(Boolean).join('\n')}
          </Text>
        }
      />
      {selectedOffer && <NavigateButton offer={selectedOffer} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  cardGap: { height: SPACING.sm },
  footnote: { paddingVertical: SPACING.sm },
});
