import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHereRoutingProvider } from '../../src/providers/routing/here';
import { createHereSection, ROUTES_REQUEST } from '../support/provider-fixtures';
import { startJsonUpstream } from '../support/start-upstream';

const TOLL_ROAD_SPANS = [{ offset: 0, carAttributes: ['open', 'tollRoad'] }];

async function searchHere(context, reply, search = {}) {
  const { url, requests } = await startJsonUpstream(context, reply);
  const provider = createHereRoutingProvider({ apiKey: 'test-key', routingUrl: url });
  const routes = await provider.searchRoutes(
    { ...ROUTES_REQUEST, distanceWeight: 0, ...search },
    context.signal,
  );
  return { routes, url: requests[0].url };
}

async function convertSections(context, sections) {
  const { routes } = await searchHere(context, { routes: [{ sections }] });
  return routes[0];
}

function createTollSection(price) {
  const alternativeFares = [{ price: { value: 70 } }, { price: { value: 90 } }];
  return createHereSection({
    summary: { length: 10_000, duration: 600, tolls: price && { total: { currency: 'EUR', ...price } } },
    tolls: [{ fares: alternativeFares }],
  });
}

test('requests toll totals in the given currency, without vignettes', async (context) => {
  const { url } = await searchHere(context, { routes: [] });

  assert.equal(url.pathname, '/v8/routes');
  assert.deepEqual(Object.fromEntries(url.searchParams), {
    transportMode: 'car',
    origin: '42.506900,1.521200',
    destination: '42.544700,1.733500',
    routingMode: 'fast',
    alternatives: '2',
    return: 'summary,polyline,tolls',
    spans: 'carAttributes',
    currency: 'EUR',
    'tolls[summaries]': 'total',
    'tolls[vignettes]': 'all',
    apiKey: 'test-key',
  });
});

for (const [search, parameter, expected] of [
  [{ avoidTolls: true }, 'avoid[features]', 'tollRoad'],
  [{ distanceWeight: 1 }, 'routingMode', 'short'],
  [{ origin: { lat: 51.4779, lng: 1e-7 } }, 'origin', '51.477900,0.000000'],
]) {
  test(`sends ${parameter}=${expected} for ${JSON.stringify(search)}`, async (context) => {
    const { url } = await searchHere(context, { routes: [] }, search);

    assert.equal(url.searchParams.get(parameter), expected);
  });
}

test('joins the sections of a route', async (context) => {
  const ferrySection = createHereSection({ transport: { mode: 'ferry' } });

  const { path, ...route } = await convertSections(context, [
    createTollSection({ value: 1.1 }),
    ferrySection,
    createTollSection({ value: 2.2 }),
  ]);

  assert.deepEqual(route, {
    distanceMeters: 30_000,
    durationSeconds: 1800,
    hasToll: true,
    tollPrice: '3.30',
    hasFerry: true,
  });
  assert.deepEqual([path.length, path[0]], [60, [42, 1]]);
});

for (const [description, section] of [
  ['a toll without a total', createTollSection()],
  ['a price range', createTollSection({ type: 'range', minimum: 2, maximum: 9 })],
  ['a price in another currency', createTollSection({ value: 5, currency: 'CHF' })],
  [
    'a toll road that HERE could not avoid',
    createHereSection({ notices: [{ code: 'violatedAvoidTollRoad' }] }),
  ],
  [
    'a toll road without toll data',
    createHereSection({ spans: TOLL_ROAD_SPANS, notices: [{ code: 'tollsDataUnavailable' }] }),
  ],
  [
    'neither toll data nor road attributes',
    createHereSection({ spans: undefined, notices: [{ code: 'tollsDataTemporarilyUnavailable' }] }),
  ],
]) {
  test(`reports no price for a route if one section has ${description}`, async (context) => {
    const { hasToll, tollPrice } = await convertSections(context, [createTollSection({ value: 3 }), section]);

    assert.deepEqual({ hasToll, tollPrice }, { hasToll: true, tollPrice: null });
  });
}

for (const [description, overrides] of [
  ['an ordinary road', {}],
  ['an ordinary road without toll data', { notices: [{ code: 'tollsDataUnavailable' }] }],
  ['a road that a vignette covers', { spans: TOLL_ROAD_SPANS }],
]) {
  test(`reports no toll on ${description}`, async (context) => {
    const { hasToll, tollPrice } = await convertSections(context, [createHereSection(overrides)]);

    assert.deepEqual({ hasToll, tollPrice }, { hasToll: false, tollPrice: null });
  });
}

test('reads the notice noRouteFound as no route', async (context) => {
  const { routes } = await searchHere(context, { routes: [], notices: [{ code: 'noRouteFound' }] });

  assert.deepEqual(routes, []);
});

test('reads a cancelled calculation as a failure', async (context) => {
  await assert.rejects(searchHere(context, { routes: [], notices: [{ code: 'cancelled' }] }), {
    message: 'HERE Routing responded with notice cancelled',
  });
});

test('fails on a malformed polyline', async (context) => {
  await assert.rejects(convertSections(context, [createHereSection({ polyline: '!?' })]), {
    message: 'HERE Routing response is malformed at routes.0.sections.0.polyline',
  });
});
