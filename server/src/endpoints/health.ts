import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { healthResponseSchema } from '../../../contract/health';
import type { StationProvider } from '../providers/stations/station-provider';

const schema = {
  summary: 'Report liveness and the age of each station feed',
  response: { 200: healthResponseSchema },
};

export function registerHealthEndpoint(server: FastifyInstance, provider: StationProvider): void {
  server.withTypeProvider<ZodTypeProvider>().get('/health', { schema, config: { rateLimit: false } }, () => ({
    status: 'ok' as const,
    stationFeeds: provider.getFeedStatuses(),
  }));
}
