import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHereGeocodingProvider } from '../../src/providers/geocoding/here';
import { startJsonUpstream } from '../support/start-upstream';

const POSITION = { lat: 39.28, lng: -76.61 };

async function searchHere(context, items, bias) {
  const { url, requests } = await startJsonUpstream(context, { items });
  const provider = createHereGeocodingProvider({ apiKey: 'test-key', autosuggestUrl: url, geocodeUrl: url });
  const { results } = await provider.searchLocations({ query: 'zoo', bias }, context.signal);
  return { results, requestTarget: requests[0].url.pathname + requests[0].url.search };
}

test('uses Autosuggest with a bias', async (context) => {
  const { requestTarget } = await searchHere(context, [], POSITION);

  assert.equal(requestTarget, '/v1/autosuggest?q=zoo&limit=8&apiKey=test-key&at=39.280000%2C-76.610000');
});

test('uses Geocode without a bias', async (context) => {
  const { requestTarget } = await searchHere(context, []);

  assert.equal(requestTarget, '/v1/geocode?q=zoo&limit=8&apiKey=test-key');
});

test('omits a suggestion that has no position', async (context) => {
  const { results } = await searchHere(context, [{ title: 'Zoos', resultType: 'categoryQuery' }]);

  assert.deepEqual(results, []);
});

test('prefers the access position to the centre', async (context) => {
  const access = [{ lat: 39.29, lng: -76.6 }];

  const { results } = await searchHere(context, [{ title: 'Zoo', position: POSITION, access }]);

  assert.deepEqual(results, [{ label: 'Zoo', location: { lat: 39.29, lng: -76.6 } }]);
});

for (const [title, label, expected] of [
  ['Zoo', 'Zoo, 1 Park Rd, Dover', 'Zoo, 1 Park Rd, Dover'],
  ['Zoo', '1 Park Rd, Dover', 'Zoo, 1 Park Rd, Dover'],
  ['Dover, Park Rd', 'Park Rd, Dover', 'Park Rd, Dover'],
]) {
  test(`combines the title "${title}" with the address "${label}"`, async (context) => {
    const { results } = await searchHere(context, [{ title, address: { label }, position: POSITION }]);

    assert.equal(results[0].label, expected);
  });
}
