import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fakeStationProvider } from '../../dev/fakes/stations';
import { buildTestServer } from './support/build-test-server';

function createPost(body, contentType = 'application/json') {
  return { method: 'POST', url: '/routes', headers: { 'content-type': contentType }, body };
}

for (const [description, request, expectedStatus, expectedCode] of [
  ['an unknown path', '/unknown', 404, 'not_found'],
  ['a malformed path', '/%zz', 400, 'invalid_request'],
  ['malformed JSON', createPost('{"origin":'), 400, 'invalid_request'],
  ['an XML body', createPost('<route/>', 'application/xml'), 415, 'invalid_request'],
  ['a body over 32 KiB', createPost(' '.repeat(32 * 1024 + 1)), 413, 'payload_too_large'],
]) {
  test(`responds to ${description} with ${expectedStatus} ${expectedCode}`, async (context) => {
    const server = await buildTestServer(context);

    const response = await server.inject(request);

    assert.deepEqual([response.statusCode, response.json().code], [expectedStatus, expectedCode]);
  });
}

test('responds with 504 after 6.5 s if a provider ignores its own timeout', async (context) => {
  function searchLocations() {
    context.mock.timers.tick(6500);
    return new Promise(() => {});
  }
  const server = await buildTestServer(context, { providers: { geocoding: { searchLocations } } });
  await server.ready();
  context.mock.timers.enable({ apis: ['setTimeout'] });

  const response = await server.inject('/geocode?query=airport');

  assert.deepEqual([response.statusCode, response.json().code], [504, 'upstream_timeout']);
});

test('starts simultaneous requests in separate event loop iterations', async (context) => {
  let iterationCount = 0;
  let immediate = setImmediate(function countIteration() {
    iterationCount += 1;
    immediate = setImmediate(countIteration);
  });
  context.after(() => clearImmediate(immediate));
  const startIterations = new Set();
  async function searchLocations() {
    startIterations.add(iterationCount);
    return { results: [], attribution: 'Test' };
  }
  const server = await buildTestServer(context, { providers: { geocoding: { searchLocations } } });

  await Promise.all(['a', 'b', 'c'].map((query) => server.inject(`/geocode?query=${query}`)));

  assert.equal(startIterations.size, 3);
});

test('forbids caching of responses', async (context) => {
  const server = await buildTestServer(context);

  const response = await server.inject('/geocode?query=airport');

  assert.equal(response.headers['cache-control'], 'no-store');
});

test('reports the age of each station feed', async (context) => {
  const feed = { name: 'france', ageSeconds: 90, stationCount: 2, skippedRowCount: 0, lastError: null };
  const stations = { ...fakeStationProvider, getFeedStatuses: () => [feed] };
  const server = await buildTestServer(context, { providers: { stations } });

  const response = await server.inject('/health');

  assert.deepEqual(response.json(), { status: 'ok', stationFeeds: [feed] });
});

test('lists every endpoint in the OpenAPI description', async (context) => {
  const server = await buildTestServer(context);

  const { paths } = (await server.inject('/openapi.json')).json();

  assert.deepEqual(Object.keys(paths), ['/routes', '/geocode', '/stations', '/feedback', '/health']);
});

test('takes the required inputs in the OpenAPI description from the contract', async (context) => {
  const server = await buildTestServer(context);

  const { paths } = (await server.inject('/openapi.json')).json();

  const requiredParameters = paths['/geocode'].get.parameters.filter((parameter) => parameter.required);
  assert.deepEqual(paths['/routes'].post.requestBody.content['application/json'].schema.required, [
    'origin',
    'destination',
  ]);
  assert.deepEqual(
    requiredParameters.map((parameter) => parameter.name),
    ['query'],
  );
});
