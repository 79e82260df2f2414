import type { Station } from '../../src/domain/stations/station';
import type { StationService } from '../../src/ports/stations';
import { FIXED_STATIONS_ATTRIBUTION } from './stations';

/** Turns a sample price in EUR into a plausible pump price. These are not exchange rates. */
const PRICE_FACTORS: Record<string, number> = { USD: 0.55, GBP: 0.88 };

function relabelPrices(station: Station, currency: string): Station {
  const factor = PRICE_FACTORS[currency] ?? 1;
  const prices = station.prices.map((price) => ({
    ...price,
    currency,
    pricePerLitre: price.pricePerLitre.times(factor),
  }));
  return { ...station, prices };
}

/**
 * Shows the dev backend's fixed stations in the home currency, which `GET /stations` does not send. Stations
 * from a real feed or extract pass through unchanged.
 */
export function createHomeCurrencyStations(
  backendStations: StationService,
  getHomeCurrency: () => Promise<string | undefined>,
): StationService {
  return {
    async findStations(area) {
      const reply = await backendStations.findStations(area);
      const currency = await getHomeCurrency();
      if (reply.attribution !== FIXED_STATIONS_ATTRIBUTION || currency === undefined) return reply;
      return { ...reply, stations: reply.stations.map((station) => relabelPrices(station, currency)) };
    },
  };
}
