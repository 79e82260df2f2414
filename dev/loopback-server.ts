import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface LoopbackRequest {
  method: string | undefined;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A handler that never ends `response` simulates a provider that hangs. */
export type LoopbackHandler = (request: LoopbackRequest, response: ServerResponse) => unknown;

/** Starts an HTTP server on a free loopback port, as the counterpart of a production provider client. */
export async function startLoopbackServer(handleRequest: LoopbackHandler) {
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    text(request)
      .then((body) =>
        handleRequest({ method: request.method, url, headers: request.headers, body }, response),
      )
      .catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async (): Promise<void> => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function sendJson(response: ServerResponse, body: unknown, status = 200): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
