import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../../../contract/error';
import { geocodeQuerySchema, geocodeResponseSchema } from '../../../contract/geocode';
import type { ServerConfiguration } from '../configuration';
import type { GeocodingProvider } from '../providers/geocoding/geocoding-provider';

const schema = {
  summary: 'Search for a destination by name or address',
  querystring: geocodeQuerySchema,
  response: { 200: geocodeResponseSchema, default: errorResponseSchema },
};

export function registerGeocodeEndpoint(
  server: FastifyInstance,
  provider: GeocodingProvider,
  configuration: ServerConfiguration,
): void {
  server.withTypeProvider<ZodTypeProvider>().get('/geocode', { schema }, async (request) => {
    const { query, lat, lng } = request.query;
    const bias = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const signal = AbortSignal.timeout(configuration.UPSTREAM_TIMEOUT_MS);
    const { results, attribution } = await provider.searchLocations({ query, bias }, signal);

    const labels = results.map(({ label }) => label);
    const distinctResults = results.filter(
      ({ label }, index) => label !== '' && labels.indexOf(label) === index,
    );
    return { results: distinctResults, attribution };
  });
}
