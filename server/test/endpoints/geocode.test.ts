import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTestServer } from '../support/build-test-server';

async function requestLocations(context, queryString, labels = []) {
  const results = labels.map((label, index) => ({ label, location: { lat: index, lng: 0 } }));
  const searchLocations = context.mock.fn(async () => ({ results, attribution: 'Test' }));
  const server = await buildTestServer(context, { providers: { geocoding: { searchLocations } } });
  const response = await server.inject(`/geocode?${queryString}`);
  return { response, search: searchLocations.mock.calls[0]?.arguments[0] };
}

test('passes the trimmed query and a bias on the equator to the provider', async (context) => {
  const { search } = await requestLocations(context, 'query=+Main+St+&lat=0&lng=-78.5');

  assert.deepEqual(search, { query: 'Main St', bias: { lat: 0, lng: -78.5 } });
});

test('searches without a bias', async (context) => {
  const { search } = await requestLocations(context, 'query=Paris');

  assert.deepEqual(search, { query: 'Paris', bias: undefined });
});

test('omits results whose label is empty or repeated', async (context) => {
  const { response } = await requestLocations(context, 'query=Main', ['Main St', '', 'Main St', 'Main Rd']);

  assert.deepEqual(response.json().results, [
    { label: 'Main St', location: { lat: 0, lng: 0 } },
    { label: 'Main Rd', location: { lat: 3, lng: 0 } },
  ]);
});

for (const [description, queryString, expectedMessage] of [
  ['a blank query', 'query=+', /^querystring\/query /],
  ['a query of 201 characters', `query=${'a'.repeat(201)}`, /^querystring\/query /],
  ['an empty latitude', 'query=a&lat=&lng=1', /^querystring\/lat /],
  ['a longitude that is not a number', 'query=a&lat=1&lng=east', /^querystring\/lng /],
  ['a latitude without a longitude', 'query=a&lat=1', /lat and lng must be given together/],
]) {
  test(`rejects ${description}`, async (context) => {
    const { response } = await requestLocations(context, queryString);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, expectedMessage);
  });
}
