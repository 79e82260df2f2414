import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stationConfigurationSchema } from '../../src/providers/stations/configuration';

function getInvalidVariables(environment) {
  return stationConfigurationSchema.safeParse(environment).error.issues.map(({ path }) => path[0]);
}

test('accepts feed names with spaces, capitals and repeats', () => {
  const configuration = stationConfigurationSchema.parse({ STATION_FEEDS: ' France, spain,france, ' });

  assert.deepEqual(configuration.STATION_FEEDS, ['france', 'spain']);
});

test('rejects an unknown feed name', () => {
  assert.deepEqual(getInvalidVariables({ STATION_FEEDS: 'france,germany' }), ['STATION_FEEDS']);
});

test('names the missing credential of the UK feed', () => {
  const environment = { STATION_FEEDS: 'uk', UK_FUEL_FINDER_CLIENT_ID: 'client' };

  assert.deepEqual(getInvalidVariables(environment), ['UK_FUEL_FINDER_CLIENT_SECRET']);
});
