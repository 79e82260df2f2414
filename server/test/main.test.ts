import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sendJson } from '../../dev/loopback-server';
import { createValhallaTrip, ROUTES_REQUEST } from './support/provider-fixtures';
import { postJson, startProductionServer } from './support/start-production-server';
import { startUpstream } from './support/start-upstream';

test('exits with a message that names a missing variable', () => {
  const nodeArguments = ['--import', 'tsx', join(__dirname, '../src/main.ts')];

  const { status, stderr } = spawnSync(process.execPath, nodeArguments, { env: {}, encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, /VALHALLA_URL: is required unless HERE_API_KEY is set/);
});

test('finishes a request in progress on SIGTERM, closes its connection and exits', async (context) => {
  const upstream = await startUpstream(context, async (_request, response) => {
    server.child.kill('SIGTERM');
    while (!server.logLines.some((line) => line.includes('Shutting down')))
      await setTimeout(10, null, { signal: context.signal });
    sendJson(response, createValhallaTrip());
  });
  const server = await startProductionServer({
    VALHALLA_URL: upstream.url,
    PHOTON_URL: upstream.url,
    SMTP_URL: upstream.url.replace('http', 'smtp'),
  });
  context.after(server.stop);

  const response = await postJson(`${server.url}/routes`, ROUTES_REQUEST);

  assert.deepEqual([response.status, response.headers.get('connection')], [200, 'close']);
  assert.equal(await server.exitCode, 0);
});
