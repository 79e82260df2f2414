import Big from 'big.js';
import type { KyInstance } from 'ky';
import { stationsResponseSchema, type StationPrice as StationPriceBody } from '../../contract/stations';
import type { StationPrice } from '../domain/stations/station';
import type { StationService } from '../ports/stations';

function toStationPrice({ grade, price, currency, updatedAt }: StationPriceBody): StationPrice {
  return { grade, pricePerLitre: new Big(price), currency, updatedAt: Date.parse(updatedAt) };
}

export function createStationClient(backend: KyInstance): StationService {
  return {
    // All grades are requested, so that changing the grade needs no further request.
    async findStations({ lat, lng, radiusKm }) {
      const searchParams = { lat, lng, radiusKm };
      const body = stationsResponseSchema.parse(await backend.get('stations', { searchParams }).json());
      const stations = body.stations.map((station) => ({
        ...station,
        prices: station.prices.map(toStationPrice),
      }));
      return { ...body, stations };
    },
  };
}
