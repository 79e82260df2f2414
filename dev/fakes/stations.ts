import type { Station, StationsResponse } from '../../contract/stations';
import type { SearchCircle } from '../../server/src/providers/stations/search-circle';
import type { StationProvider } from '../../server/src/providers/stations/station-provider';
import { MS_PER_HOUR } from '../../src/domain/calendar-date';
import { calculateDistanceKm } from '../../src/domain/coordinates';
import { FUEL_GRADES, type FuelGrade } from '../../src/domain/fuel/grades';

interface StationProfile extends Pick<Station, 'name' | 'brand' | 'address'> {
  /** Degrees of latitude and longitude from the requested position. */
  offset: [number, number];
  prices: Partial<Record<FuelGrade, string>>;
  priceAgeHours: number;
}

export const FIXED_STATIONS_ATTRIBUTION = 'Sample stations';

/** Nearest first. For a typical car, Riverside is the best value and Ring Road has the lowest price. */
const STATION_PROFILES: StationProfile[] = [
  {
    name: 'Main St Fuel',
    brand: 'Main',
    address: '12 Main Street',
    offset: [0.006, 0.004],
    prices: { regular: '1.659', midgrade: '1.729', premium: '1.799', diesel: '1.719' },
    priceAgeHours: 1,
  },
  {
    name: 'Village Garage',
    brand: null,
    address: null,
    offset: [-0.012, -0.016],
    prices: {},
    priceAgeHours: 0,
  },
  {
    name: 'Riverside Supermarket',
    brand: 'Riverside',
    address: '40 Mill Lane',
    offset: [-0.016, 0.026],
    prices: { regular: '1.549', premium: '1.689', diesel: '1.609' },
    priceAgeHours: 3,
  },
  {
    name: 'Main Park Avenue',
    brand: 'Main',
    address: '200 Park Avenue',
    offset: [0.03, -0.034],
    prices: { regular: '1.629', diesel: '1.699' },
    priceAgeHours: 12 * 24,
  },
  {
    name: 'Ring Road Discount',
    brand: 'Ring Road',
    address: 'Ring Road, exit 4',
    offset: [0.066, 0.05],
    prices: { regular: '1.539', diesel: '1.599' },
    priceAgeHours: 26,
  },
];

/** The fixed stations around the centre of `circle`. `now` is epoch ms. */
export function createFixedStationsResponse(
  circle: SearchCircle,
  currency: string,
  now: number,
): StationsResponse {
  const stations = STATION_PROFILES.map(({ offset, prices, priceAgeHours, ...labels }, index): Station => {
    const updatedAt = new Date(now - priceAgeHours * MS_PER_HOUR).toISOString();
    return {
      id: `st${index + 1}`,
      ...labels,
      location: {
        lat: Math.min(90, Math.max(-90, circle.lat + offset[0])),
        lng: Math.min(180, Math.max(-180, circle.lng + offset[1])),
      },
      prices: FUEL_GRADES.flatMap((grade) => {
        const price = prices[grade];
        return price ? [{ grade, price, currency, updatedAt }] : [];
      }),
    };
  }).filter(({ location }) => calculateDistanceKm(circle, location) <= circle.radiusKm);

  return { stations, hasCoverage: true, attribution: FIXED_STATIONS_ATTRIBUTION };
}

export const fakeStationProvider: StationProvider = {
  findStations: (circle) => Promise.resolve(createFixedStationsResponse(circle, 'EUR', Date.now())),
  getFeedStatuses: () => [],
  close: () => Promise.resolve(),
};
