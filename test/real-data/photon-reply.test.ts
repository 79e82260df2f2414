import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createPhotonProvider } from '../../server/src/providers/geocoding/photon';
import { startJsonUpstream } from '../../server/test/support/start-upstream';
import { resolveRealDataPath } from './real-data-path';

test('reads every feature of a recorded Photon reply', async (context) => {
  const reply = JSON.parse(readFileSync(resolveRealDataPath('geocoding/photon.json'), 'utf8'));
  const { url } = await startJsonUpstream(context, reply);

  const { results } = await createPhotonProvider(url).searchLocations({ query: 'musée' }, context.signal);

  assert.equal(results.length, reply.features.length);
  for (const [index, { label }] of results.entries()) {
    assert.ok(label.startsWith(`${reply.features[index].properties.name}, `), label);
  }
});
