import { z } from 'zod';
import {
  convertDecimalText,
  coordinatesSchema,
  latitudeTextSchema,
  longitudeTextSchema,
} from './coordinates';
import { currencyCodeSchema, decimalStringSchema } from './money';

const gradeSchema = z.enum(['regular', 'midgrade', 'premium', 'diesel']);

/** The query string of `GET /stations`. */
export const stationsQuerySchema = z.object({
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
  radiusKm: z.preprocess(convertDecimalText, z.number().positive().max(50).default(10)),
  grade: z
    .preprocess((value) => String(value).trim().toLowerCase(), gradeSchema)
    .optional()
    .describe('Filters the prices of each station, not the stations.'),
});

const stationPriceSchema = z.object({
  grade: gradeSchema,
  price: decimalStringSchema.describe('Per litre, in major units of `currency`.'),
  currency: currencyCodeSchema,
  updatedAt: z.iso.datetime(),
});

export const stationSchema = z.object({
  id: z.string().describe('Stable across refreshes, and unique across sources.'),
  name: z.string(),
  brand: z.string().nullable(),
  address: z.string().nullable().default(null),
  location: coordinatesSchema,
  prices: z.array(stationPriceSchema).describe('At most one per grade.'),
});

export const stationsResponseSchema = z.object({
  stations: z.array(stationSchema).describe('In no particular order.'),
  hasCoverage: z
    .boolean()
    .default(true)
    .describe('False if no source covers the position. Stations across a border may still be listed.'),
  attribution: z.string().describe('Must be shown with the stations.'),
});

/** One feed in the response of `GET /health`. */
export const stationFeedStatusSchema = z.object({
  name: z.string(),
  ageSeconds: z.int().nullable().describe('Since the last valid download. Null before the first.'),
  stationCount: z.int(),
  skippedRowCount: z.int().describe('Invalid rows in the last valid download.'),
  lastError: z.string().nullable().describe('Null if the last refresh succeeded.'),
});

export type StationsQuery = z.infer<typeof stationsQuerySchema>;
export type StationPrice = z.infer<typeof stationPriceSchema>;
export type Station = z.infer<typeof stationSchema>;
export type StationsResponse = z.infer<typeof stationsResponseSchema>;
export type StationFeedStatus = z.infer<typeof stationFeedStatusSchema>;
