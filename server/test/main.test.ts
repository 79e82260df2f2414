import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { sendJson } from '../../dev/loopback-server';
import { createCacheDirectory } from './stations/fixtures';
import { createValhallaTrip, ROUTES_REQUEST } from './support/provider-fixtures';
import { postJson, startProductionServer } from './support/start-production-server';
import { startUpstream } from './support/start-upstream';
import { waitUntil } from './support/wait-until';

async function startServer(context, handleUpstreamRequest, environment = {}) {
  const { url } = await startUpstream(context, handleUpstreamRequest);
  const server = await startProductionServer({
    VALHALLA_URL: url,
    PHOTON_URL: url,
    STATION_FEED_MIRROR_URL: url,
    SMTP_URL: url.replace('http', 'smtp'),
    ...environment,
  });
  context.after(server.stop);
  return server;
}

async function startServerWithFeed(context, handleUpstreamRequest) {
  return startServer(context, handleUpstreamRequest, {
    STATION_FEEDS: 'spain',
    STATION_CACHE_DIRECTORY: await createCacheDirectory(context),
  });
}

function waitForLogLine(context, server, text) {
  return waitUntil(context, () => server.logLines.find((line) => line.includes(text)));
}

test('exits with a message that names a missing variable', () => {
  const nodeArguments = ['--import', 'tsx', join(__dirname, '../src/main.ts')];

  const { status, stderr } = spawnSync(process.execPath, nodeArguments, { env: {}, encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, /VALHALLA_URL: is required unless HERE_API_KEY is set/);
});

test('finishes a request in progress on SIGTERM and closes its connection', async (context) => {
  const server = await startServer(context, async (_request, response) => {
    server.child.kill('SIGTERM');
    await waitForLogLine(context, server, 'Shutting down');
    sendJson(response, createValhallaTrip());
  });

  const response = await postJson(`${server.url}/routes`, { ...ROUTES_REQUEST, alternatives: false });

  assert.equal(response.status, 200);
  assert.equal(response.headers.get('connection'), 'close');
  assert.equal(await server.exitCode, 0);
});

test('ends a feed download on SIGTERM', async (context) => {
  let download;
  const server = await startServerWithFeed(context, (_request, response) => (download = response));
  await waitUntil(context, () => download);

  await Promise.all([once(download, 'close'), server.stop()]);

  assert.equal(await server.exitCode, 0);
});

test('logs a failed feed download as a JSON line', async (context) => {
  const server = await startServerWithFeed(context, (_request, response) => sendJson(response, {}, 500));

  const line = await waitForLogLine(context, server, 'Station feed');

  assert.match(JSON.parse(line).msg, /^Station feed spain: .* responded with status 500$/);
});
