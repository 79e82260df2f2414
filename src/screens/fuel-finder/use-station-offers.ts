import { useMemo, useState } from 'react';
import type { FuelGrade } from '../../domain/fuel/grades';
import {
  createOffers,
  findBestValue,
  sortOffers,
  type StationOrder,
} from '../../domain/stations/compare-stations';
import { matchesFilter, type Favourites, type StationFilter } from '../../domain/stations/favourites';
import type { NearbyStation } from '../../domain/stations/station';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/use-settings';

export interface ListOptions {
  grade: FuelGrade;
  order: StationOrder;
  filter: StationFilter;
}

/** Prices, filters and sorts `stations` by the user's options. The first offer is selected by default. */
export function useStationOffers(stations: NearbyStation[], vehicle: Vehicle, favourites: Favourites) {
  const { currency: homeCurrency } = useSettings();
  const [options, setOptions] = useState<ListOptions>({
    grade: vehicle.fuelGrade,
    order: 'value',
    filter: 'all',
  });
  const [selectedStationId, setSelectedStationId] = useState<string | null>(null);

  const { offers, bestValue } = useMemo(() => {
    const matchingOffers = createOffers(stations, { grade: options.grade, homeCurrency, vehicle }).filter(
      ({ station }) => matchesFilter(station, options.filter, favourites),
    );
    return { offers: sortOffers(matchingOffers, options.order), bestValue: findBestValue(matchingOffers) };
  }, [stations, options, homeCurrency, vehicle, favourites]);

  return {
    offers,
    bestValue,
    options,
    changeOptions: (changes: Partial<ListOptions>) => {
      setOptions({ ...options, ...changes });
      setSelectedStationId(null);
    },
    selectedOffer: offers.find(({ station }) => station.id === selectedStationId) ?? offers[0],
    selectStation: setSelectedStationId,
  };
}
