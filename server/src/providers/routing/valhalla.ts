import { decode } from '@googlemaps/polyline-codec';
import { z } from 'zod';
import { OSM_ATTRIBUTION } from '../attributions';
import { buildUpstreamUrl } from '../build-upstream-url';
import { fetchUpstreamJson } from '../fetch-upstream';
import { UpstreamError } from '../upstream-error';
import type { RouteCandidate, RoutePoint, RouteSearch, RoutingProvider } from './routing-provider';

const PROVIDER_NAME = 'Valhalla';
const SHAPE_PRECISION = 6;

/** Valhalla's default of 35 km would silently move a destination that is far from any road. */
const SEARCH_CUTOFF_METERS = 1000;

/** Distance limit exceeded, unconnected regions, no road nearby, location unreachable, no path. */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 441, 442];

const tripSchema = z.object({
  summary: z.object({
    length: z.number().nonnegative(),
    time: z.number().nonnegative(),
    has_toll: z.boolean(),
    has_ferry: z.boolean().default(false),
  }),
  // Two locations give one leg.
  legs: z.tuple([z.object({ shape: z.string().regex(/^[?-~]+$/) })]),
});

const responseSchema = z.union([
  z.object({ trip: tripSchema, alternates: z.array(z.object({ trip: tripSchema })).default([]) }),
  z.object({ error_code: z.number() }),
]);

export function createValhallaProvider(baseUrl: string): RoutingProvider {
  const url = buildUpstreamUrl(baseUrl, '/route');

  return {
    attribution: OSM_ATTRIBUTION,
    // 0.9 finds most savings, and 0.6 a compromise where that route is too slow. A weight of 1, like
    // `shortest`, would also remove the penalties for turns, alleys and private roads.
    distanceWeights: [0.6, 0.9],

    async searchRoutes(search, signal) {
      const response = await fetchUpstreamJson(
        {
          providerName: PROVIDER_NAME,
          url,
          signal,
          json: buildRequestBody(search),
          acceptedErrorStatuses: [400],
        },
        responseSchema,
      );
      if ('trip' in response) return [response, ...response.alternates].map(({ trip }) => convertTrip(trip));
      if (NO_ROUTE_ERROR_CODES.includes(response.error_code)) return [];
      throw new UpstreamError(PROVIDER_NAME, `responded with error_code ${response.error_code}`);
    },
  };
}

function buildRequestBody({ origin, destination, alternatives, avoidTolls, distanceWeight }: RouteSearch) {
  // `use_tolls` is only a preference, and `exclude_tolls` still allows a toll road at either endpoint.
  const tollCostingOptions = avoidTolls && { use_tolls: 0, exclude_tolls: true };
  const tollLocationOptions = avoidTolls && { search_filter: { exclude_toll: true } };

  return {
    locations: [origin, destination].map(({ lat, lng }) => ({
      lat,
      lon: lng,
      search_cutoff: SEARCH_CUTOFF_METERS,
      ...tollLocationOptions,
    })),
    costing: 'auto',
    costing_options: { auto: { use_distance: distanceWeight, ...tollCostingOptions } },
    alternates: alternatives ? 2 : 0,
    units: 'kilometers',
    directions_type: 'none',
  };
}

function convertTrip({ summary, legs }: z.infer<typeof tripSchema>): RouteCandidate {
  let path: RoutePoint[] | undefined;
  return {
    distanceMeters: Math.round(summary.length * 1000),
    durationSeconds: Math.round(summary.time),
    hasToll: summary.has_toll,
    tollPrice: null,
    hasFerry: summary.has_ferry,
    // Most candidates are rejected by their summary alone.
    get path() {
      return (path ??= decode(legs[0].shape, SHAPE_PRECISION));
    },
  };
}
