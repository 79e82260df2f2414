import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decode } from '@googlemaps/polyline-codec';
import { calculateDistanceKm } from '../../src/domain/coordinates';
import { startExtractServer } from './start-extract-server';

const ANDORRA_LA_VELLA = { lat: 42.5069, lng: 1.5212 };
const SOLDEU = { lat: 42.5769, lng: 1.6683 };
const PAS_DE_LA_CASA = { lat: 42.5447, lng: 1.7335 };

function describeRoute({ distanceMeters, hasToll }) {
  return `${(distanceMeters / 1000).toFixed(1)} km ${hasToll ? 'with toll' : 'toll-free'}`;
}

test('Andorra', async (context) => {
  const { server, requestRoutes } = await startExtractServer(context, 'andorra');

  for (const [originName, origin, expectedTollRoute, expectedTollFreeRoute] of [
    ['Andorra la Vella', ANDORRA_LA_VELLA, '27.5 km with toll', '33.7 km toll-free'],
    ['Soldeu', SOLDEU, '8.1 km with toll', '14.4 km toll-free'],
  ]) {
    await context.test(`offers the toll tunnel and the mountain pass from ${originName}`, async () => {
      const routes = await requestRoutes({ origin, destination: PAS_DE_LA_CASA });

      assert.deepEqual(routes.slice(0, 2).map(describeRoute), [expectedTollRoute, expectedTollFreeRoute]);
    });

    await context.test(`offers only the mountain pass from ${originName} with avoidTolls`, async () => {
      const routes = await requestRoutes({ origin, destination: PAS_DE_LA_CASA, avoidTolls: true });

      assert.equal(describeRoute(routes[0]), expectedTollFreeRoute);
      assert.ok(routes.every((route) => !route.hasToll));
    });
  }

  await context.test('ends the polyline at the destination', async () => {
    const [route] = await requestRoutes({ origin: SOLDEU, destination: PAS_DE_LA_CASA });

    const [lat, lng] = decode(route.polyline).at(-1);
    assert.ok(calculateDistanceKm({ lat, lng }, PAS_DE_LA_CASA) < 0.1);
  });

  await context.test('finds no route to a town 10 km outside the extract', async () => {
    assert.deepEqual(await requestRoutes({ origin: SOLDEU, destination: { lat: 42.358, lng: 1.456 } }), []);
  });

  await context.test('finds a town typed without accents or capitals', async () => {
    const { results } = (await server.inject('/geocode?query=sant+julia+de+lor&lat=42.51&lng=1.52')).json();

    assert.equal(results[0].label, 'Sant Julià de Lòria');
  });
});

test('Baltimore harbour', async (context) => {
  const { requestRoutes } = await startExtractServer(context, 'baltimore');
  const pair = { origin: { lat: 39.2728, lng: -76.6071 }, destination: { lat: 39.2783, lng: -76.5391 } };

  await context.test('offers the toll tunnel first', async () => {
    assert.equal(describeRoute((await requestRoutes(pair))[0]), '9.6 km with toll');
  });

  await context.test('offers no route with avoidTolls', async () => {
    assert.deepEqual(await requestRoutes({ ...pair, avoidTolls: true }), []);
  });
});
