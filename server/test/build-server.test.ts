import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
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

for (const [description, url, expectedStatus, expectedCode] of [
  ['a URL that is not percent-encoded', '/geocode?query=Sant Julià', 400, 'invalid_request'],
  ['a URL over 16 KiB', `/geocode?query=${'a'.repeat(16 * 1024)}`, 431, 'payload_too_large'],
]) {
  test(`responds to ${description} with ${expectedStatus} ${expectedCode}`, async (context) => {
    const server = await buildTestServer(context);
    await server.listen({ host: '127.0.0.1', port: 0 });
    const socket = connect(server.server.address().port, '127.0.0.1');

    socket.write(`GET ${url} HTTP/1.1\r\nHost: localhost\r\n\r\n`);

    const [head, body] = (await text(socket)).split('\r\n\r\n');
    assert.deepEqual([Number(head.split(' ')[1]), JSON.parse(body).code], [expectedStatus, expectedCode]);
  });
}

test('names the required content type if JSON is sent as plain text', async (context) => {
  const server = await buildTestServer(context);

  const response = await server.inject(createPost('{}', 'text/plain'));

  assert.equal(response.json().message, 'Content-Type must be application/json');
});

test('responds with 504 if a provider ignores its own timeout', async (context) => {
  const geocoding = { searchLocations: () => new Promise(() => {}) };
  const server = await buildTestServer(context, { providers: { geocoding }, responseTimeoutMs: 1 });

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
