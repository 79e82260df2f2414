import type { FastifyInstance } from 'fastify';
import { errorResponseSchema } from '../../../contract/error';
import { stationsQuerySchema, stationsResponseSchema, type StationsQuery } from '../../../contract/stations';
import type { ServerConfiguration } from '../configuration';
import { serializeStationsResponse } from '../providers/stations/serialize-stations';
import type { StationProvider } from '../providers/stations/station-provider';

const schema = {
  summary: 'Find fuel stations and their prices within a radius',
  querystring: stationsQuerySchema,
  response: { 200: stationsResponseSchema, default: errorResponseSchema },
};

export function registerStationsEndpoint(
  server: FastifyInstance,
  provider: StationProvider,
  configuration: ServerConfiguration,
): void {
  server.get<{ Querystring: StationsQuery }>('/stations', { schema }, async ({ query, log }, reply) => {
    const { grade, ...circle } = query;
    const response = await provider.findStations(circle, {
      timeoutMs: configuration.UPSTREAM_TIMEOUT_MS,
      logWarning: (message) => log.warn(message),
    });

    void reply.type('application/json; charset=utf-8');
    // A buffer bypasses the zod serializer. Stations are validated once, when they are loaded.
    return serializeStationsResponse(response, grade);
  });
}
