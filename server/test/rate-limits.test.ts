import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { buildTestServer } from './support/build-test-server';

const PROXY_ADDRESS = '10.0.0.1';
const BEHIND_PROXY = { TRUST_PROXY: '10.0.0.0/8' };

// No time window expires during a test.
mock.method(Date, 'now', () => 0);

/** Injects `requests` in order, with a limit of one a minute, and returns their statuses. */
async function collectStatuses(context, environment, requests) {
  const server = await buildTestServer(context, {
    environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment },
  });
  const statuses = [];
  for (const request of requests) {
    statuses.push((await server.inject({ url: '/geocode?query=airport', ...request })).statusCode);
  }
  return statuses;
}

function createForwardedRequest(forwardedFor) {
  return { remoteAddress: PROXY_ADDRESS, headers: { 'x-forwarded-for': forwardedFor } };
}

test('responds with rate_limited and Retry-After over the limit', async (context) => {
  const server = await buildTestServer(context, { environment: { RATE_LIMIT_PER_MINUTE: '1' } });
  await server.inject('/geocode?query=airport');

  const response = await server.inject('/stations?lat=42.5&lng=1.5');

  assert.equal(response.json().code, 'rate_limited');
  assert.equal(Number(response.headers['retry-after']), 60);
});

test('limits each client behind a trusted proxy separately', async (context) => {
  const requests = ['203.0.113.1', '203.0.113.2', '203.0.113.1'].map(createForwardedRequest);

  assert.deepEqual(await collectStatuses(context, BEHIND_PROXY, requests), [200, 200, 429]);
});

test('ignores addresses that a client prepends to X-Forwarded-For', async (context) => {
  const requests = ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'].map(createForwardedRequest);

  assert.deepEqual(await collectStatuses(context, BEHIND_PROXY, requests), [200, 429]);
});

test('ignores X-Forwarded-For if no proxy is trusted', async (context) => {
  const requests = ['203.0.113.1', '203.0.113.2'].map(createForwardedRequest);

  assert.deepEqual(await collectStatuses(context, {}, requests), [200, 429]);
});

test('counts an IPv6 /64 network as one client', async (context) => {
  const requests = ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'].map(createForwardedRequest);

  assert.deepEqual(await collectStatuses(context, BEHIND_PROXY, requests), [200, 429, 200]);
});

test('does not limit health checks', async (context) => {
  assert.deepEqual(await collectStatuses(context, {}, [{ url: '/health' }, { url: '/health' }]), [200, 200]);
});
