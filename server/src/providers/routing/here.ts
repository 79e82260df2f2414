import { decode } from '@here/flexpolyline';
import Big from 'big.js';
import { z } from 'zod';
import { formatCoordinates } from '../../../../src/domain/coordinates';
import { HERE_ATTRIBUTION } from '../attributions';
import { buildUpstreamUrl } from '../build-upstream-url';
import { fetchUpstreamJson } from '../fetch-upstream';
import { UpstreamError } from '../upstream-error';
import type { RouteCandidate, RoutePoint, RouteSearch, RoutingProvider } from './routing-provider';

const PROVIDER_NAME = 'HERE Routing';

/** HERE reports these with status 200 and no routes, like a route that does not exist. */
const FAILURE_NOTICES = ['cancelled', 'routeCalculationFailed', 'unknownError'];
const MISSING_TOLL_DATA_NOTICES = ['tollsDataUnavailable', 'tollsDataTemporarilyUnavailable'];

const noticeCodesSchema = z.array(z.object({ code: z.string() }).transform(({ code }) => code)).default([]);

/** A price range has `minimum` and `maximum` instead of `value`. */
const priceSchema = z.object({ currency: z.string(), value: z.number().nonnegative().optional() });

const sectionSchema = z.object({
  summary: z.object({
    length: z.int().nonnegative(),
    duration: z.int().nonnegative(),
    tolls: z.object({ total: priceSchema.optional() }).optional(),
  }),
  // Checked here because it is decoded lazily. Only `A` to `f` can end a value.
  polyline: z.string().regex(/^[\w-]+[A-Za-f]$/),
  transport: z.object({ mode: z.string() }).optional(),
  tolls: z.array(z.unknown()).default([]),
  spans: z.array(z.object({ carAttributes: z.array(z.string()).default([]) })).optional(),
  notices: noticeCodesSchema,
});

const responseSchema = z.object({
  routes: z.array(z.object({ sections: z.array(sectionSchema).min(1) })),
  notices: noticeCodesSchema,
});

type Section = z.infer<typeof sectionSchema>;

export function createHereRoutingProvider({
  apiKey,
  routingUrl,
}: {
  apiKey: string;
  routingUrl: string;
}): RoutingProvider {
  return {
    attribution: HERE_ATTRIBUTION,
    // HERE has no setting between `fast` and `short`.
    distanceWeights: [1],

    async searchRoutes(search, signal) {
      const url = buildUpstreamUrl(routingUrl, '/v8/routes', { ...buildParameters(search), apiKey });
      const { routes, notices } = await fetchUpstreamJson(
        { providerName: PROVIDER_NAME, url, signal },
        responseSchema,
      );

      const failureNotice = FAILURE_NOTICES.find((code) => notices.includes(code));
      if (routes.length === 0 && failureNotice) {
        throw new UpstreamError(PROVIDER_NAME, `responded with notice ${failureNotice}`);
      }
      return routes.map(({ sections }) => convertSections(sections, search.currency));
    },
  };
}

function buildParameters({
  origin,
  destination,
  alternatives,
  avoidTolls,
  currency,
  distanceWeight,
}: RouteSearch) {
  return {
    transportMode: 'car',
    origin: formatCoordinates(origin),
    destination: formatCoordinates(destination),
    routingMode: distanceWeight === 0 ? 'fast' : 'short',
    alternatives: alternatives ? 2 : 0,
    'avoid[features]': avoidTolls ? 'tollRoad' : undefined,
    return: 'summary,polyline,tolls',
    spans: 'carAttributes',
    currency,
    'tolls[summaries]': 'total',
    // Otherwise a single trip is charged the price of an annual vignette.
    'tolls[vignettes]': 'all',
  };
}

function convertSections(sections: Section[], currency: string): RouteCandidate {
  const tollSections = sections.filter(hasToll);
  let path: RoutePoint[] | undefined;
  return {
    distanceMeters: sections.reduce((sum, { summary }) => sum + summary.length, 0),
    durationSeconds: sections.reduce((sum, { summary }) => sum + summary.duration, 0),
    hasToll: tollSections.length > 0,
    tollPrice: tollSections.length > 0 ? sumTollPrices(tollSections, currency) : null,
    hasFerry: sections.some(({ transport }) => transport !== undefined && transport.mode !== 'car'),
    // Decoding is the slowest step of a request, and most candidates are rejected without their path.
    get path() {
      path ??= decodePath(sections);
      return path;
    },
  };
}

function hasToll({ summary, tolls, spans, notices }: Section): boolean {
  if (tolls.length > 0 || summary.tolls?.total?.value || notices.includes('violatedAvoidTollRoad'))
    return true;
  // Without toll data, a section is toll-free only if its road attributes say so.
  const isTollFreeRoad = spans?.every(({ carAttributes }) => !carAttributes.includes('tollRoad'));
  return isTollDataMissing(notices) && !isTollFreeRoad;
}

/** Returns null if the price of any section is unknown, because a partial sum would understate the cost. */
function sumTollPrices(tollSections: Section[], currency: string): string | null {
  let sum = new Big(0);
  for (const { summary, notices } of tollSections) {
    const price = summary.tolls?.total;
    if (price?.value === undefined || price.currency !== currency || isTollDataMissing(notices)) return null;
    sum = sum.plus(price.value);
  }
  return sum.toFixed(2);
}

function isTollDataMissing(notices: string[]): boolean {
  return MISSING_TOLL_DATA_NOTICES.some((code) => notices.includes(code));
}

function decodePath(sections: Section[]): RoutePoint[] {
  try {
    // Points have two dimensions, as `elevation` is not requested.
    return sections.flatMap(({ polyline }) => decode(polyline).polyline as RoutePoint[]);
  } catch {
    throw new UpstreamError(PROVIDER_NAME, 'response has a malformed polyline');
  }
}
