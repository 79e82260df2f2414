import type { FastifyInstance } from 'fastify';
import { errorResponseSchema } from '../../../contract/error';
import { stationsQuerySchema, stationsResponseSchema, type StationsQuery } from '../../../contract/stations';
import { serializeStationsResponse } from '../providers/stations/serialize-stations';
import type { StationProvider } from '../providers/stations/station-provider';

export function registerStationsEndpoint(server: FastifyInstance, provider: StationProvider): void {
  const schema = {
    summary: 'Find fuel stations and their prices within a radius',
    querystring: stationsQuerySchema,
    response: { 200: stationsResponseSchema, default: errorResponseSchema },
  };

  server.get<{ Querystring: StationsQuery }>('/stations', { schema }, async ({ query }, reply) => {
    const response = await provider.findStations(query);
    void reply.type('application/json; charset=utf-8');
    // A buffer bypasses the zod serializer. Stations are validated once, when they are loaded.
    return serializeStationsResponse(response, query.grade);
  });
}
