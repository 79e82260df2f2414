import { z } from 'zod';
import { coordinatesSchema } from './coordinates';
import { currencyCodeSchema, decimalStringSchema } from './money';

/** The body of `POST /routes`. */
export const routesRequestSchema = z.object({
  origin: coordinatesSchema,
  destination: coordinatesSchema,
  alternatives: z.boolean().default(true).describe("If false, only the provider's first route is returned."),
  avoidTolls: z.boolean().default(false).describe('If true, no returned route has a toll.'),
  computeTolls: z.boolean().default(true).describe('If false, `tollPrice` is always null.'),
  currency: currencyCodeSchema.default('USD').describe('The currency of `tollPrice`.'),
});

const routeSchema = z.object({
  distanceMeters: z.int().nonnegative(),
  durationSeconds: z.int().nonnegative(),
  hasToll: z.boolean(),
  tollPrice: decimalStringSchema.nullable().describe('Null if there is no toll or its price is unknown.'),
  polyline: z
    .string()
    .describe("Google's encoded polyline format with precision 5 and latitude first, for every provider."),
});

export const routesResponseSchema = z.object({
  routes: z
    .array(routeSchema)
    .describe("At most three, starting with the provider's first. Empty if there is no route."),
  attribution: z.string().describe('Must be shown with the routes.'),
});

/** A request with its defaults applied. */
export type RoutesRequest = z.infer<typeof routesRequestSchema>;
export type Route = z.infer<typeof routeSchema>;
export type RoutesResponse = z.infer<typeof routesResponseSchema>;
