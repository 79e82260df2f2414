import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorResponse } from '../../contract/error';
import { UpstreamError, UpstreamTimeoutError } from './providers/upstream-error';

const CLIENT_ERROR_CODES: Partial<Record<number, ErrorResponse['code']>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, statusCode = 500, message } = error;

  if (code === 'FST_ERR_HANDLER_TIMEOUT') {
    sendError(reply, 504, { code: 'upstream_timeout', message: 'The response timeout expired' });
  } else if (error instanceof UpstreamError) {
    request.log.warn(message);
    if (error instanceof UpstreamTimeoutError) sendError(reply, 504, { code: 'upstream_timeout', message });
    else sendError(reply, 502, { code: 'upstream_failure', message });
  } else if (statusCode < 500) {
    sendError(reply, statusCode, { code: CLIENT_ERROR_CODES[statusCode] ?? 'invalid_request', message });
  } else {
    request.log.error({ err: error }, 'Unexpected error');
    sendError(reply, 500, { code: 'internal_error', message: 'Internal server error' });
  }
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, 404, {
    code: 'not_found',
    message: 'Unknown endpoint. GET /openapi.json lists the endpoints.',
  });
}

function sendError(reply: FastifyReply, statusCode: number, body: ErrorResponse): void {
  void reply.code(statusCode).send(body);
}
