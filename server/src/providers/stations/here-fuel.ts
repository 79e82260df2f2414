import Big from 'big.js';
import { z } from 'zod';
import { coordinatesSchema } from '../../../../contract/coordinates';
import { currencyCodeSchema } from '../../../../contract/money';
import type { Station, StationPrice } from '../../../../contract/stations';
import { formatCoordinates } from '../../../../src/domain/coordinates';
import type { FuelGrade } from '../../../../src/domain/fuel/grades';
import { convertToPricePerLitre } from '../../../../src/domain/units';
import { buildUpstreamUrl } from '../build-upstream-url';
import { fetchUpstreamJson } from '../fetch-upstream';
import { buildStations } from './build-stations';
import type { StationRecord } from './feeds/feed';
import { instantSchema } from './feeds/field-schemas';
import type { SearchCircle } from './search-circle';

const PAGE_SIZE = 50;
const MAX_PAGE_COUNT = 10;
const PRICE_DECIMAL_PLACES = 6;

/** 2 to 4 are the North American grades, 53 and 54 are 95 octane, and 59 and 60 are 98 octane. */
const GRADES_BY_FUEL_TYPE = new Map<string, FuelGrade>([
  ['1', 'diesel'],
  ['2', 'regular'],
  ['3', 'midgrade'],
  ['4', 'premium'],
  ['53', 'regular'],
  ['54', 'regular'],
  ['59', 'premium'],
  ['60', 'premium'],
]);

const pageSchema = z.object({
  stations: z.array(z.unknown()),
  hasMore: z.boolean().default(false),
  nextOffset: z.coerce.number().nullish(),
});

const hereStationSchema = z.object({
  id: z.string(),
  name: z.string().nullish(),
  brand: z.string().nullish(),
  position: coordinatesSchema,
  address: z.object({ street: z.string().nullish(), city: z.string().nullish() }).nullish(),
  prices: z.array(z.unknown()).nullish(),
});

const herePriceSchema = z.object({
  price: z.number().positive(),
  fuelType: z.string(),
  unit: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['l', 'gal'])),
  currency: currencyCodeSchema,
  modified: instantSchema,
});

interface HereFuelOptions {
  baseUrl: string;
  apiKey: string;
}

/** Calls HERE Fuel Prices v3. HERE's terms forbid sharing a response between users, so nothing is cached. */
export async function fetchHereStations(
  circle: SearchCircle,
  options: HereFuelOptions,
  signal: AbortSignal,
): Promise<Station[]> {
  const url = buildUpstreamUrl(options.baseUrl, '/v3/stations', {
    in: `circle:${formatCoordinates(circle)};r=${Math.ceil(circle.radiusKm * 1000)}`,
    returnAllStations: 'true',
    limit: PAGE_SIZE,
    apiKey: options.apiKey,
  });

  const items: unknown[] = [];
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await fetchUpstreamJson({ providerName: 'HERE Fuel Prices', url, signal }, pageSchema);
    items.push(...page.stations);
    if (!page.hasMore || page.stations.length === 0) break;
    url.searchParams.set('offset', String(page.nextOffset ?? items.length));
  }
  return buildStations(
    'here',
    items.flatMap((item) => parseStation(item) ?? []),
  );
}

function parseStation(item: unknown): StationRecord | null {
  const station = hereStationSchema.safeParse(item).data;
  if (!station) return null;

  const { id, name, brand, address, position: location } = station;
  const prices = (station.prices ?? []).flatMap((price) => parsePrice(price) ?? []);
  prices.sort((left, right) => Number(left.price) - Number(right.price));
  return { id, name, brand, addressParts: [address?.street, address?.city], location, prices };
}

function parsePrice(item: unknown): StationPrice | null {
  const herePrice = herePriceSchema.safeParse(item).data;
  const grade = herePrice && GRADES_BY_FUEL_TYPE.get(herePrice.fuelType);
  if (!grade) return null;

  const pricePerLitre = convertToPricePerLitre(
    new Big(herePrice.price),
    herePrice.unit === 'gal' ? 'gal' : 'L',
  );
  return {
    grade,
    price: pricePerLitre.round(PRICE_DECIMAL_PLACES).toFixed(),
    currency: herePrice.currency,
    updatedAt: herePrice.modified,
  };
}
