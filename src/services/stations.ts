import {
  deleteFavouriteBrand,
  insertFavouriteBrand,
  selectFavouriteBrands,
} from '../database/favourite-brands';
import {
  deleteFavouriteStation,
  insertFavouriteStation,
  selectFavouriteStationIds,
} from '../database/favourite-stations';
import { requireSettings } from '../database/settings';
import type { Coordinates } from '../domain/coordinates';
import type { NavigationApp } from '../domain/routes/navigation-apps';
import type { StationOffer } from '../domain/stations/compare-stations';
import { removeDuplicateStations } from '../domain/stations/duplicate-stations';
import type { Favourites } from '../domain/stations/favourites';
import {
  createSearchArea,
  selectNearbyStations,
  type NearbyStation,
  type Station,
  type StationPrice,
} from '../domain/stations/station';
import { requestBackend } from './backend-request';
import { getCurrentFuelPrice, setCurrentFuelPrice } from './fuel-prices';
import { openNavigationApp, type HandoffResult } from './navigation-apps';
import type { ServiceContext } from './service-context';

export interface FoundStations {
  kind: 'found';
  position: Coordinates;
  /** Nearest first, and at least one. */
  stations: NearbyStation[];
  /** False if the backend has no source for `position`, so that all stations are across a border. */
  hasCoverage: boolean;
  attribution: string;
}

export type StationSearchFailure = 'no-stations' | 'no-coverage' | 'offline' | 'unavailable';

type StationSearchResult = FoundStations | { kind: 'no-position' } | { kind: StationSearchFailure };

export function createStationsService(context: ServiceContext) {
  const { database, ports, write } = context;

  /** Being offline is reported without waiting for a position, which can take long in airplane mode. */
  async function findNearbyStations(position: Coordinates | null): Promise<StationSearchResult> {
    if (!position)
      return (await ports.connectivity.isOnline()) ? { kind: 'no-position' } : { kind: 'offline' };

    const result = await requestBackend(ports.connectivity, () =>
      ports.stations.findStations(createSearchArea(position)),
    );
    if (result.kind !== 'answered') return result;

    const stations = removeDuplicateStations(selectNearbyStations(result.reply.stations, position));
    if (stations.length > 0) return { kind: 'found', ...result.reply, position, stations };
    return { kind: result.reply.hasCoverage ? 'no-stations' : 'no-coverage' };
  }

  async function handOffStation(app: NavigationApp, offer: StationOffer): Promise<HandoffResult> {
    const handoff = { origin: null, destination: offer.station.location, avoidTolls: false, waypoints: [] };
    const result = await openNavigationApp(ports.linking, app, handoff);
    if (result.kind === 'opened' && offer.kind === 'compared') await applyStationPrice(offer.price);
    return result;
  }

  async function applyStationPrice({ grade, pricePerLitre, currency }: StationPrice): Promise<void> {
    const settings = await requireSettings(database);
    const currentPrice = await getCurrentFuelPrice(database, grade);
    if (currency !== settings.currency || currentPrice?.pricePerLitre.eq(pricePerLitre)) return;
    await setCurrentFuelPrice(context, { grade, pricePerLitre, source: 'station' });
  }

  return {
    findNearbyStations,
    handOffStation,
    getFavourites: async (): Promise<Favourites> => ({
      stationIds: await selectFavouriteStationIds(database),
      brands: await selectFavouriteBrands(database),
    }),
    setStationFavourite: (station: Station, isFavourite: boolean) =>
      write([
        isFavourite
          ? insertFavouriteStation(database, station)
          : deleteFavouriteStation(database, station.id),
      ]),
    setBrandFavourite: (brand: string, isFavourite: boolean) =>
      write([isFavourite ? insertFavouriteBrand(database, brand) : deleteFavouriteBrand(database, brand)]),
  };
}
