import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Replaces Fastify's request lines, which hold the URL and the client's address. */
class PrivateLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    // `routeOptions.url` is the registered path, without a query string. It is undefined for a 404.
    const { method, routeOptions } = request;
    const { statusCode, elapsedTime } = reply;
    request.log.info({ method, endpoint: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) });
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ endpoint: request.routeOptions.url }, 'Reply was already sent');
  }
}

/** Omits the message, the cause and other properties, any of which may quote a request or a URL. */
function serializeError({ name, message, stack = '' }: Error) {
  const stackFrames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  return { type: name, message: '[redacted]', stack: stackFrames.join('\n') };
}

/** Logs hold no coordinates, search text, feedback text, IP address or API key. */
export function createLoggingOptions(level: string, stream: LogStream) {
  return {
    logger: { level, stream, serializers: { err: serializeError } },
    logController: new PrivateLogController(),
  } satisfies FastifyServerOptions;
}
