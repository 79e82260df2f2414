import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHereGeocodingProvider } from '../../src/providers/geocoding/here';
import { createPhotonProvider } from '../../src/providers/geocoding/photon';
import { createHereRoutingProvider } from '../../src/providers/routing/here';
import { createValhallaProvider } from '../../src/providers/routing/valhalla';
import { buildTestServer } from '../support/build-test-server';
import { ROUTES_REQUEST } from '../support/provider-fixtures';
import { startUpstream } from '../support/start-upstream';
import { HANGING_FAULTS, IMMEDIATE_FAULTS } from '../support/upstream-faults';

const apiKey = 'secret-key';
const PRIVATE_DATA_PATTERN = /secret-key|Clinic|42\.5|1\.52|127\.0\.0\.1/;
const ROUTES_CALL = { method: 'POST', url: '/routes', body: { ...ROUTES_REQUEST, alternatives: false } };
const GEOCODE_CALL = { url: '/geocode?query=Clinic&lat=42.51&lng=1.52' };

const CLIENTS = [
  ['Valhalla', ROUTES_CALL, (url) => ({ routing: createValhallaProvider(`${url}?api_key=${apiKey}`) })],
  [
    'HERE Routing',
    ROUTES_CALL,
    (url) => ({ routing: createHereRoutingProvider({ apiKey, routingUrl: url }) }),
  ],
  ['Photon', GEOCODE_CALL, (url) => ({ geocoding: createPhotonProvider(url) })],
  [
    'HERE Search',
    GEOCODE_CALL,
    (url) => ({ geocoding: createHereGeocodingProvider({ apiKey, autosuggestUrl: url, geocodeUrl: url }) }),
  ],
];

const CASES = [
  ...Object.entries(IMMEDIATE_FAULTS).map((fault) => [...fault, 502, {}]),
  ...Object.entries(HANGING_FAULTS).map((fault) => [...fault, 504, { UPSTREAM_TIMEOUT_MS: '100' }]),
];

for (const [providerName, call, createProviders] of CLIENTS) {
  for (const [faultName, injectFault, expectedStatus, environment] of CASES) {
    test(`${faultName} from ${providerName} gives a ${expectedStatus} that reveals no private data`, async (context) => {
      const { url } = await startUpstream(context, (_request, response) => injectFault(response));
      const logLines = [];
      const server = await buildTestServer(context, {
        providers: createProviders(url),
        environment,
        logLines,
      });

      const response = await server.inject(call);

      assert.equal(response.statusCode, expectedStatus);
      assert.ok(logLines[0].includes(providerName));
      assert.doesNotMatch(response.body + logLines.join(), PRIVATE_DATA_PATTERN);
    });
  }
}
