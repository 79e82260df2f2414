import { z } from 'zod';
import { coordinatesSchema, latitudeTextSchema, longitudeTextSchema } from './coordinates';

const MAX_QUERY_LENGTH = 200;

/** The query string of `GET /geocode`. */
export const geocodeQuerySchema = z
  .object({
    query: z
      .string()
      .trim()
      .min(1)
      .max(MAX_QUERY_LENGTH)
      .describe('A name or an address, possibly incomplete.'),
    lat: latitudeTextSchema.optional().describe('Latitude that biases the results. Requires `lng`.'),
    lng: longitudeTextSchema.optional().describe('Longitude that biases the results. Requires `lat`.'),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

const geocodeResultSchema = z.object({ label: z.string(), location: coordinatesSchema });

export const geocodeResponseSchema = z.object({
  results: z.array(geocodeResultSchema).describe('Best match first. No two have the same label.'),
  attribution: z.string().describe('Must be shown with the results.'),
});

export type GeocodeResponse = z.infer<typeof geocodeResponseSchema>;
