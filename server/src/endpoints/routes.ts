import { encode } from '@googlemaps/polyline-codec';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../../../contract/error';
import { routesRequestSchema, routesResponseSchema } from '../../../contract/routes';
import type { ServerConfiguration } from '../configuration';
import type { RoutingProvider } from '../providers/routing/routing-provider';
import { planRoutes } from '../routing/plan-routes';

const schema = {
  summary: 'Find up to three routes between two positions',
  body: routesRequestSchema,
  response: { 200: routesResponseSchema, default: errorResponseSchema },
};

export function registerRoutesEndpoint(
  server: FastifyInstance,
  provider: RoutingProvider,
  configuration: ServerConfiguration,
): void {
  server.withTypeProvider<ZodTypeProvider>().post('/routes', { schema }, async ({ body, log }) => {
    const plannedRoutes = await planRoutes(body, {
      provider,
      timeoutMs: configuration.UPSTREAM_TIMEOUT_MS,
      logWarning: (message) => log.warn(message),
    });
    const routes = plannedRoutes.map(({ distanceMeters, durationSeconds, hasToll, tollPrice, path }) => ({
      distanceMeters,
      durationSeconds,
      hasToll,
      tollPrice: body.computeTolls ? tollPrice : null,
      polyline: encode(path),
    }));
    return { routes, attribution: provider.attribution };
  });
}
