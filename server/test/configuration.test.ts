import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseConfiguration, productionConfigurationSchema } from '../src/configuration';

const MINIMAL_ENVIRONMENT = {
  HERE_API_KEY: 'test-key',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  FEEDBACK_FROM: 'app@example.com',
  FEEDBACK_TO: 'maker@example.com',
};

function parseEnvironment(overrides) {
  return parseConfiguration(productionConfigurationSchema, { ...MINIMAL_ENVIRONMENT, ...overrides });
}

test('names every missing variable at once', () => {
  assert.throws(
    () => parseConfiguration(productionConfigurationSchema, {}),
    /VALHALLA_URL.*PHOTON_URL.*SMTP_URL.*FEEDBACK_FROM.*FEEDBACK_TO/s,
  );
});

test('needs no HERE key with Valhalla and Photon', () => {
  const configuration = parseEnvironment({
    HERE_API_KEY: undefined,
    VALHALLA_URL: 'http://valhalla:8002',
    PHOTON_URL: 'http://photon:2322',
  });

  assert.equal(configuration.VALHALLA_URL, 'http://valhalla:8002');
});

test('reads a blank variable as unset', () => {
  assert.equal(parseEnvironment({ PORT: ' ' }).PORT, 3000);
});

test('reads a list of trusted proxies', () => {
  assert.deepEqual(parseEnvironment({ TRUST_PROXY: ' loopback, 10.0.0.0/8 ' }).TRUST_PROXY, [
    'loopback',
    '10.0.0.0/8',
  ]);
});

test('accepts a sender with a display name', () => {
  assert.equal(
    parseEnvironment({ FEEDBACK_FROM: 'App <app@example.com>' }).FEEDBACK_FROM,
    'App <app@example.com>',
  );
});

for (const [name, value] of [
  ['PORT', 'eighty'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
  ['UPSTREAM_TIMEOUT_MS', '5001'],
  ['TRUST_PROXY', 'true'],
  ['VALHALLA_URL', 'valhalla:8002'],
  ['SMTP_URL', 'https://user:password@mail.example.com'],
  ['FEEDBACK_TO', 'maker'],
  ['PHOTON_URL', 'https://user:password@photon.example.com'],
  ['HERE_FUEL_URL', 'gateway:8080'],
  ['STATION_FEED_MIRROR_URL', 'mirror:8080'],
  ['STATION_OSM_EXTRACT', 'missing.osm.pbf'],
]) {
  test(`names an invalid ${name} without its value`, () => {
    assert.throws(
      () => parseEnvironment({ [name]: value }),
      ({ message }) => message.includes(`${name}:`) && !message.includes(value),
    );
  });
}
