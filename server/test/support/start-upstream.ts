import type { TestContext } from 'node:test';
import {
  sendJson,
  startLoopbackServer,
  type LoopbackHandler,
  type LoopbackRequest,
} from '../../../dev/loopback-server';

/** Starts a loopback provider that records its requests and closes when the test ends. */
export async function startUpstream(context: TestContext, handleRequest: LoopbackHandler) {
  const requests: LoopbackRequest[] = [];
  const { url, close } = await startLoopbackServer((request, response) => {
    requests.push(request);
    return handleRequest(request, response);
  });
  context.after(close);
  return { url, requests };
}

/** Starts a loopback provider that gives every request the same JSON response. */
export function startJsonUpstream(context: TestContext, body: unknown, status = 200) {
  return startUpstream(context, (_request, response) => sendJson(response, body, status));
}
