import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTestServer } from './support/build-test-server';

async function fetchPaths(context) {
  const server = await buildTestServer(context);
  return (await server.inject('/openapi.json')).json().paths;
}

test('lists every endpoint', async (context) => {
  const paths = await fetchPaths(context);

  assert.deepEqual(Object.keys(paths), ['/routes', '/geocode', '/feedback', '/stations', '/health']);
});

test('requires only the origin and the destination of a route', async (context) => {
  const paths = await fetchPaths(context);

  const { schema } = paths['/routes'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['origin', 'destination']);
});

for (const [path, expectedNames] of [
  ['/geocode', ['query']],
  ['/stations', ['lat', 'lng']],
]) {
  test(`requires only ${expectedNames.join(' and ')} for ${path}`, async (context) => {
    const { parameters } = (await fetchPaths(context))[path].get;

    const requiredNames = parameters.filter(({ required }) => required).map(({ name }) => name);
    assert.deepEqual(requiredNames, expectedNames);
  });
}

test('describes the radius as a number with its range and default', async (context) => {
  const { parameters } = (await fetchPaths(context))['/stations'].get;

  const { schema } = parameters.find(({ name }) => name === 'radiusKm');
  assert.deepEqual(schema, { type: 'number', exclusiveMinimum: 0, maximum: 50, default: 10 });
});
