import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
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
  } else if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    sendError(reply, 415, { code: 'invalid_request', message: 'Content-Type must be application/json' });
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

/** Answers a request that Node's HTTP parser rejected, for which there is no `FastifyReply`. */
export function handleConnectionError(error: ConnectionError, socket: Socket): void {
  const [statusCode, body] = describeConnectionError(error);
  const json = JSON.stringify(body);
  const headerLines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${json}`);
  socket.destroy();
}

function describeConnectionError({ code }: ConnectionError): [statusCode: number, body: ErrorResponse] {
  if (code === 'HPE_HEADER_OVERFLOW') {
    return [431, { code: 'payload_too_large', message: 'The URL and headers are too large' }];
  }
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') {
    return [408, { code: 'invalid_request', message: 'The request was not received within the timeout' }];
  }
  return [400, { code: 'invalid_request', message: 'Malformed HTTP. The URL must be percent-encoded.' }];
}

function sendError(reply: FastifyReply, statusCode: number, body: ErrorResponse): void {
  void reply.code(statusCode).send(body);
}
