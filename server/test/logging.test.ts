import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTestServer } from './support/build-test-server';
import { ROUTES_REQUEST } from './support/provider-fixtures';

const PRIVATE_DATA_PATTERN = /Clinic|42\.5|1\.52|203\.0\.113/;
const SEARCH_URL = '/geocode?query=Clinic&lat=42.51&lng=1.52';

async function collectLogLines(context, request, providers) {
  const logLines = [];
  const server = await buildTestServer(context, { logLines, providers });
  await server.inject({ remoteAddress: '203.0.113.7', ...request });
  return logLines;
}

test('logs the method, endpoint and status of a request', async (context) => {
  const [line] = await collectLogLines(context, { url: SEARCH_URL });

  const { method, endpoint, statusCode } = JSON.parse(line);
  assert.deepEqual(
    { method, endpoint, statusCode },
    { method: 'GET', endpoint: '/geocode', statusCode: 200 },
  );
});

for (const [description, request] of [
  ['a search', { url: SEARCH_URL }],
  ['a station request', { url: '/stations?lat=42.51&lng=1.52' }],
  ['a route request', { method: 'POST', url: '/routes', body: ROUTES_REQUEST }],
  ['feedback', { method: 'POST', url: '/feedback', body: { text: 'Clinic', appVersion: '1.0.0' } }],
  ['an invalid request', { url: '/geocode?query=Clinic&lat=42.51' }],
  ['an unknown path', { url: '/Clinic?lat=42.51' }],
  ['a malformed path', { url: '/Clinic%zz' }],
  [
    'malformed JSON',
    { method: 'POST', url: '/routes', headers: { 'content-type': 'application/json' }, body: 'Clinic' },
  ],
]) {
  test(`logs no private data for ${description}`, async (context) => {
    const logLines = await collectLogLines(context, request);

    assert.doesNotMatch(logLines.join(), PRIVATE_DATA_PATTERN);
  });
}

test('logs the type and stack frames of an unexpected error, but not its message', async (context) => {
  const searchLocations = ({ query }) =>
    Promise.reject(new TypeError(`Cannot search\n    at ${query}`, { cause: query }));

  const [line] = await collectLogLines(context, { url: SEARCH_URL }, { geocoding: { searchLocations } });

  assert.match(line, /TypeError.*logging\.test\.ts/);
  assert.doesNotMatch(line, PRIVATE_DATA_PATTERN);
});
