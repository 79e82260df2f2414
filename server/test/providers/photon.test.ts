import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPhotonProvider } from '../../src/providers/geocoding/photon';
import { createPhotonResponse } from '../support/provider-fixtures';
import { startJsonUpstream } from '../support/start-upstream';

async function searchPhoton(context, { properties = { name: 'Museum' }, search = { query: 'museum' } }) {
  const { url, requests } = await startJsonUpstream(context, createPhotonResponse(properties));
  const { results } = await createPhotonProvider(url).searchLocations(search, context.signal);
  return { result: results[0], url: requests[0].url };
}

test('sends the query as one parameter, with the bias', async (context) => {
  const { url } = await searchPhoton(context, {
    search: { query: 'B&Q #1 é', bias: { lat: 51.5, lng: -0.12 } },
  });

  assert.equal(url.pathname + url.search, '/api?q=B%26Q+%231+%C3%A9&lat=51.5&lon=-0.12&limit=8');
});

test('sends no position without a bias', async (context) => {
  const { url } = await searchPhoton(context, {});

  assert.equal(url.search, '?q=museum&limit=8');
});

test('reads coordinates in longitude, latitude order', async (context) => {
  const { result } = await searchPhoton(context, {});

  assert.deepEqual(result.location, { lat: 42.5069, lng: 1.5212 });
});

for (const [expected, properties] of [
  [
    'Library, 12 Main Street, Dover, Delaware',
    {
      name: 'Library',
      housenumber: '12',
      street: 'Main Street',
      city: 'Dover',
      state: 'Delaware',
      countrycode: 'US',
    },
  ],
  ['Ringstraße 3, Bonn', { housenumber: '3', street: 'Ringstraße', city: 'Bonn', countrycode: 'DE' }],
  ['High Street, Acton, London', { name: 'High Street', district: 'Acton', city: 'London' }],
  ['Berlin, Germany', { name: 'Berlin', state: 'Berlin', country: 'Germany' }],
]) {
  test(`builds the label "${expected}"`, async (context) => {
    const { result } = await searchPhoton(context, { properties });

    assert.equal(result.label, expected);
  });
}
