import Big from 'big.js';
import { z } from 'zod';
import type { FuelGrade } from '../../../../../src/domain/fuel/grades';
import type { StationFeed } from './feed';
import { createLocalTimeSchema, degreesSchema, pricePerLitreSchema } from './field-schemas';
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
    latitude: degreesSchema,
    longitude: degreesSchema,
  }),
});

const penceSchema = z.coerce
  .number()
  .transform((pence) => new Big(pence).div(100).toString())
  .pipe(pricePerLitreSchema);

const priceRowSchema = z.object({
  node_id: z.string(),
  fuel_prices: z
    .array(
      z.object({
        fuel_type: z.string(),
        price: penceSchema.nullish(),
        price_last_updated: createLocalTimeSchema('UTC').nullish(),
      }),
    )
    .transform((entries) =>
      entries.flatMap(({ fuel_type: fuel, price, price_last_updated: updatedAt }) => {
        const grade = GRADES_BY_FUEL.get(fuel);
        return grade && price && updatedAt ? [{ grade, price, currency: 'GBP', updatedAt }] : [];
      }),
    ),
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
      reader.parseRows(priceRows, priceRowSchema).map((row) => [row.node_id, row.fuel_prices]),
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
