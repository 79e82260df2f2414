import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { sendJson, startLoopbackServer } from '../loopback-server';
import { createValhallaConfiguration } from './valhalla-configuration';

const actorErrorSchema = z.object({ code: z.number(), message: z.string() });

/** Builds routing tiles from an `.osm.pbf` file and serves Valhalla's `POST /route` on loopback. */
export async function startValhalla(extractPath: string) {
  // The binding exists only for Linux and Apple silicon, and throws on import elsewhere.
  const { Actor } = await import('@valhallajs/valhallajs');

  const directory = await mkdtemp(join(tmpdir(), 'valhalla-'));
  const configurationPath = join(directory, 'valhalla.json');
  await writeFile(configurationPath, JSON.stringify(createValhallaConfiguration(join(directory, 'tiles'))));
  const buildArguments = ['valhalla', 'build_tiles', '--config', configurationPath, resolve(extractPath)];
  await promisify(execFile)('npm', ['exec', '--no', '--', ...buildArguments], { cwd: __dirname });

  const actor = await Actor.fromConfigFile(configurationPath);
  const server = await startLoopbackServer(async ({ body }, response) => {
    try {
      sendJson(response, await actor.route(body));
    } catch (error) {
      const { code, message } = actorErrorSchema.parse(error);
      sendJson(response, { error_code: code, error: message, status_code: 400 }, 400);
    }
  });

  return {
    url: server.url,
    close: async (): Promise<void> => {
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
}
