import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '../../../contract/error';
import { stationsQuerySchema, stationsResponseSchema } from '../../../contract/stations';
import type { StationProvider } from '../providers/stations/station-provider';

export function registerStationsEndpoint(server: FastifyInstance, provider: StationProvider): void {
  server.withTypeProvider<ZodTypeProvider>().get(
    '/stations',
    {
      schema: {
        summary: 'Find fuel stations and their prices within a radius',
        querystring: stationsQuerySchema,
        response: { 200: stationsResponseSchema, default: errorResponseSchema },
      },
      // Stations are validated when they are loaded. The zod serializer would repeat that for every response.
      serializerCompiler: () => (body) => JSON.stringify(body),
    },
    async ({ query: { grade, ...circle } }) => {
      const response = await provider.findStations(circle);
      if (grade === undefined) return response;

      const stations = response.stations.map((station) => ({
        ...station,
        prices: station.prices.filter((price) => price.grade === grade),
      }));
      return { ...response, stations };
    },
  );
}
