import Big from 'big.js';
import { z } from 'zod';
import { latitudeTextSchema, longitudeTextSchema } from '../../../../../contract/coordinates';
import { FUEL_GRADES, type FuelGrade } from '../../../../../src/domain/fuel/grades';
import type { StationFeed } from './feed';
import type { FeedReader } from './feed-reader';
import { createLocalTimeSchema, instantSchema, pricePerLitreSchema } from './field-schemas';
import { fetchAccessToken, fetchAllBatches } from './uk-api';

const GRADES_BY_FUEL = new Map<string, FuelGrade>([
  ['E10', 'regular'],
  ['E5', 'premium'],
  ['B7_STANDARD', 'diesel'],
]);

const stationRowSchema = z.object({
  node_id: z.string().min(1),
  trading_name: z.string().nullish(),
  brand_name: z.string().nullish(),
  temporary_closure: z.boolean().nullish(),
  permanent_closure: z.boolean().nullish(),
  location: z.object({
    address_line_1: z.string().nullish(),
    city: z.string().nullish(),
    latitude: latitudeTextSchema,
    longitude: longitudeTextSchema,
  }),
});

const penceSchema = z.coerce
  .number()
  .transform((pence) => new Big(pence).div(100).toString())
  .pipe(pricePerLitreSchema);

const priceListSchema = z.object({
  node_id: z.string(),
  fuel_prices: z.array(z.looseObject({ fuel_type: z.string() })),
});

const priceSchema = z.object({
  grade: z.enum(FUEL_GRADES),
  price: penceSchema,
  updatedAt: z.union([instantSchema, createLocalTimeSchema('UTC')]),
});

export const ukFeed: StationFeed = {
  name: 'uk',
  attribution: 'Fuel Finder (Open Government Licence v3.0)',
  territoryCodes: ['GB'],

  async readRecords(reader) {
    const accessToken = await fetchAccessToken(reader);
    const stationRows = await fetchAllBatches(reader, '/pfs', accessToken);
    const priceRows = await fetchAllBatches(reader, '/pfs/fuel-prices', accessToken);
    const pricesById = new Map(
      reader.parseRows(priceRows, priceListSchema).map((list) => [list.node_id, parsePrices(reader, list)]),
    );

    return reader
      .parseRows(stationRows, stationRowSchema)
      .filter((row) => !row.temporary_closure && !row.permanent_closure)
      .map(({ node_id: id, trading_name: name, brand_name: brand, location }) => ({
        id,
        name,
        brand,
        addressParts: [location.address_line_1, location.city],
        location: { lat: location.latitude, lng: location.longitude },
        prices: pricesById.get(id) ?? [],
      }));
  },
};

function parsePrices(reader: FeedReader, list: z.infer<typeof priceListSchema>) {
  const rows = list.fuel_prices
    .map(({ fuel_type: fuel, price, price_last_updated: updatedAt }) => ({
      grade: GRADES_BY_FUEL.get(fuel),
      price,
      updatedAt,
    }))
    .filter(({ grade, price }) => grade !== undefined && price !== null);
  return reader.parseRows(rows, priceSchema).map((price) => ({ ...price, currency: 'GBP' }));
}
