import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerConfiguration } from './configuration';
import { registerFeedbackEndpoint } from './endpoints/feedback';
import { registerGeocodeEndpoint } from './endpoints/geocode';
import { registerHealthEndpoint } from './endpoints/health';
import { registerRoutesEndpoint } from './endpoints/routes';
import { registerStationsEndpoint } from './endpoints/stations';
import { handleConnectionError, handleError, handleNotFound } from './error-handlers';
import { registerHandlerQueue } from './handler-queue';
import { drainConnectionsOnClose } from './lifecycle';
import { createLoggingOptions, type LogStream } from './logging';
import type { Providers } from './providers/create-providers';

/** Fits the longest feedback text even if JSON escapes every character to six bytes. */
const MAX_BODY_BYTES = 32 * 1024;
const REQUEST_UPLOAD_TIMEOUT_MS = 10_000;
/** Includes time in the handler queue. The rest of the app's 8 s is for connecting and the mobile network. */
const RESPONSE_TIMEOUT_MS = 5500;
const MAX_RATE_LIMITED_CLIENT_COUNT = 50_000;

interface ServerOptions {
  logStream?: LogStream;
  responseTimeoutMs?: number;
}

export async function buildServer(
  configuration: ServerConfiguration,
  providers: Providers,
  { logStream = process.stdout, responseTimeoutMs = RESPONSE_TIMEOUT_MS }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = fastify({
    ...createLoggingOptions(configuration.LOG_LEVEL, logStream),
    trustProxy: configuration.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    handlerTimeout: responseTimeoutMs,
    frameworkErrors: handleError,
    clientErrorHandler: handleConnectionError,
    return503OnClosing: false,
  });
  server.removeContentTypeParser('text/plain');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  // URLs and responses hold positions and search text, and HERE's terms forbid a shared cache.
  server.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });
  drainConnectionsOnClose(server);
  server.addHook('preClose', () => providers.stations.close());

  await server.register(rateLimit, {
    max: configuration.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    cache: MAX_RATE_LIMITED_CLIENT_COUNT,
  });
  await server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Fuel Route Planner API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });

  // These handlers always call a provider, which costs far more CPU time than a lookup in memory.
  await server.register((queuedScope, _options, done) => {
    registerHandlerQueue(queuedScope);
    registerRoutesEndpoint(queuedScope, providers.routing, configuration);
    registerGeocodeEndpoint(queuedScope, providers.geocoding, configuration);
    registerFeedbackEndpoint(queuedScope, providers.mail, configuration);
    done();
  });
  registerStationsEndpoint(server, providers.stations, configuration);
  registerHealthEndpoint(server, providers.stations);
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  return server;
}
