import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createValhallaProvider } from '../../src/providers/routing/valhalla';
import { createPath, createValhallaTrip, ROUTES_REQUEST } from '../support/provider-fixtures';
import { startJsonUpstream } from '../support/start-upstream';

async function searchValhalla(context, { reply = createValhallaTrip(), status, search, urlSuffix = '' }) {
  const { url, requests } = await startJsonUpstream(context, reply, status);
  const routes = await createValhallaProvider(url + urlSuffix).searchRoutes(
    { ...ROUTES_REQUEST, distanceWeight: 0, ...search },
    context.signal,
  );
  return { routes, url: requests[0].url, body: JSON.parse(requests[0].body) };
}

test('requests alternates between roads within 1 km of the endpoints', async (context) => {
  const { body } = await searchValhalla(context, { search: { distanceWeight: 0.9 } });

  assert.deepEqual(body, {
    locations: [
      { lat: 42.5069, lon: 1.5212, search_cutoff: 1000 },
      { lat: 42.5447, lon: 1.7335, search_cutoff: 1000 },
    ],
    costing: 'auto',
    costing_options: { auto: { use_distance: 0.9 } },
    alternates: 2,
    units: 'kilometers',
    directions_type: 'none',
  });
});

test('excludes toll roads along the route and at both endpoints', async (context) => {
  const { body } = await searchValhalla(context, { search: { avoidTolls: true } });

  assert.deepEqual(body.costing_options.auto, { use_distance: 0, use_tolls: 0, exclude_tolls: true });
  assert.deepEqual(
    body.locations.map((location) => location.search_filter.exclude_toll),
    [true, true],
  );
});

test('keeps the path prefix and the key of the base URL', async (context) => {
  const { url } = await searchValhalla(context, { urlSuffix: '/valhalla/?api_key=test' });

  assert.equal(url.pathname + url.search, '/valhalla/route?api_key=test');
});

test('converts the trip and its alternates', async (context) => {
  const alternate = createValhallaTrip({ length: 33.745, time: 2092.6, has_ferry: true }, createPath(1));
  const reply = { ...createValhallaTrip({ has_toll: true }), alternates: [alternate] };

  const { routes } = await searchValhalla(context, { reply });

  assert.deepEqual(routes, [
    {
      distanceMeters: 27_482,
      durationSeconds: 1757,
      hasToll: true,
      tollPrice: null,
      hasFerry: false,
      path: createPath(0),
    },
    {
      distanceMeters: 33_745,
      durationSeconds: 2093,
      hasToll: false,
      tollPrice: null,
      hasFerry: true,
      path: createPath(1),
    },
  ]);
});

for (const errorCode of [154, 170, 171, 441, 442]) {
  test(`reads error_code ${errorCode} as no route`, async (context) => {
    const { routes } = await searchValhalla(context, { reply: { error_code: errorCode }, status: 400 });

    assert.deepEqual(routes, []);
  });
}

test('fails on any other error_code', async (context) => {
  await assert.rejects(searchValhalla(context, { reply: { error_code: 125 }, status: 400 }), {
    message: 'Valhalla responded with error_code 125',
  });
});

test('does not take a trip without has_toll for toll-free', async (context) => {
  await assert.rejects(
    searchValhalla(context, { reply: createValhallaTrip({ has_toll: undefined }) }),
    /malformed/,
  );
});
