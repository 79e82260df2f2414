import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { decode } from '@googlemaps/polyline-codec';
import { UpstreamError, UpstreamTimeoutError } from '../../src/providers/upstream-error';
import { buildTestServer } from '../support/build-test-server';
import { createCandidate, ROUTES_REQUEST } from '../support/provider-fixtures';

const TOLL_ROUTE = createCandidate(30, 20, { hasToll: true, tollPrice: '4.50' });
const TOLL_FREE_ROUTE = createCandidate(35, 30);

async function requestRoutes(context, searchRoutes, overrides = {}) {
  const server = await buildTestServer(context, {
    providers: { routing: { attribution: 'Test', distanceWeights: [0.5, 1], searchRoutes } },
    environment: { UPSTREAM_TIMEOUT_MS: '100' },
  });
  return server
    .inject()
    .post('/routes')
    .body({ ...ROUTES_REQUEST, ...overrides });
}

function getDistancesKm(response) {
  return response.json().routes.map((route) => route.distanceMeters / 1000);
}

async function hangUntilTimeout(signal) {
  await setTimeout(60_000, null, { signal }).catch(() => {});
  throw new UpstreamTimeoutError('Test');
}

test('answers a request that has only the endpoints with the three fixed routes', async (context) => {
  const server = await buildTestServer(context);
  const { origin, destination } = ROUTES_REQUEST;

  const response = await server.inject().post('/routes').body({ origin, destination });

  assert.deepEqual(
    response.json().routes.map((route) => route.tollPrice),
    ['4.50', null, null],
  );
});

test('encodes the path as a polyline of precision 5', async (context) => {
  const path = [
    [42.506901, 1.521204],
    [42.5447, -1.7335],
  ];

  const response = await requestRoutes(context, async () => [createCandidate(30, 20, { path })]);

  assert.deepEqual(decode(response.json().routes[0].polyline, 5), [
    [42.5069, 1.5212],
    [42.5447, -1.7335],
  ]);
});

test('returns an empty list if there is no route', async (context) => {
  const response = await requestRoutes(context, async () => []);

  assert.deepEqual(response.json(), { routes: [], attribution: 'Test' });
});

test('starts every search before the first one finishes, and sends no other', async (context) => {
  const events = [];

  await requestRoutes(context, async ({ distanceWeight }) => {
    events.push(`start ${distanceWeight}`);
    await setImmediate();
    events.push('finish');
    return [TOLL_FREE_ROUTE];
  });

  assert.deepEqual(events, ['start 0', 'start 0.5', 'start 1', 'finish', 'finish', 'finish']);
});

test('searches for a toll-free route if the first route has a toll', async (context) => {
  const response = await requestRoutes(context, async ({ avoidTolls }) => [
    avoidTolls ? TOLL_FREE_ROUTE : TOLL_ROUTE,
  ]);

  assert.deepEqual(getDistancesKm(response), [30, 35]);
});

test('searches for a toll-free route if only the least-fuel route has a toll', async (context) => {
  const response = await requestRoutes(context, async ({ avoidTolls }) =>
    avoidTolls ? [TOLL_FREE_ROUTE] : [createCandidate(45, 25), TOLL_ROUTE],
  );

  assert.deepEqual(getDistancesKm(response), [45, 30, 35]);
});

test('removes toll routes that the provider returns despite avoidTolls', async (context) => {
  const response = await requestRoutes(context, async () => [TOLL_ROUTE, TOLL_FREE_ROUTE], {
    avoidTolls: true,
  });

  assert.deepEqual(getDistancesKm(response), [35]);
});

test("returns only the provider's first route, from one search, without alternatives", async (context) => {
  const searchRoutes = context.mock.fn(async () => [TOLL_ROUTE, TOLL_FREE_ROUTE]);

  const response = await requestRoutes(context, searchRoutes, { alternatives: false });

  assert.deepEqual(getDistancesKm(response), [30]);
  assert.equal(searchRoutes.mock.callCount(), 1);
});

test('reports a toll without its price if computeTolls is false', async (context) => {
  const response = await requestRoutes(context, async () => [TOLL_ROUTE], { computeTolls: false });

  const [{ hasToll, tollPrice }] = response.json().routes;
  assert.deepEqual({ hasToll, tollPrice }, { hasToll: true, tollPrice: null });
});

for (const [failure, failSearch, expectedStatus, expectedCode] of [
  ['fails', () => Promise.reject(new UpstreamError('Test', 'failed')), 502, 'upstream_failure'],
  ['hangs', hangUntilTimeout, 504, 'upstream_timeout'],
]) {
  test(`responds with ${expectedStatus} if the default search ${failure}`, async (context) => {
    const response = await requestRoutes(context, async ({ distanceWeight }, signal) =>
      distanceWeight === 0 ? failSearch(signal) : [TOLL_FREE_ROUTE],
    );

    assert.deepEqual([response.statusCode, response.json().code], [expectedStatus, expectedCode]);
  });

  test(`returns the first route if a search for shorter routes ${failure}`, async (context) => {
    const response = await requestRoutes(context, async ({ distanceWeight }, signal) =>
      distanceWeight === 0 ? [TOLL_FREE_ROUTE] : failSearch(signal),
    );

    assert.deepEqual(getDistancesKm(response), [35]);
  });

  test(`returns the toll route if the toll-free search ${failure}`, async (context) => {
    const response = await requestRoutes(context, async ({ avoidTolls }, signal) =>
      avoidTolls ? failSearch(signal) : [TOLL_ROUTE],
    );

    assert.deepEqual(getDistancesKm(response), [30]);
  });
}

for (const [field, overrides] of [
  ['origin', { origin: undefined }],
  ['origin/lat', { origin: { lat: 90.1, lng: 0 } }],
  ['destination/lng', { destination: { lat: 0, lng: '1,5' } }],
  ['avoidTolls', { avoidTolls: 'false' }],
  ['currency', { currency: 'EUR&apiKey=1' }],
]) {
  test(`rejects an invalid ${field} and names it`, async (context) => {
    const response = await requestRoutes(context, async () => [], overrides);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, new RegExp(`^body/${field} `));
  });
}
