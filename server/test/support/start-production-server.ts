import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const MAIL_ADDRESSES = { FEEDBACK_FROM: 'app@example.com', FEEDBACK_TO: 'maker@example.com' };

/**
 * Runs the production entry in a child process on a free loopback port. It inherits no environment
 * variable, so it reaches only the providers in `environment`.
 */
export async function startProductionServer(environment: Record<string, string>, nodeFlags: string[] = []) {
  const child = fork(join(__dirname, '../../src/main.ts'), {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...MAIL_ADDRESSES, ...environment },
    execArgv: ['--import', 'tsx', ...nodeFlags],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  process.once('exit', () => child.kill());

  const logLines: string[] = [];
  const port = await new Promise((resolve, reject) => {
    child.once('exit', (exitCode) =>
      reject(new Error(`The server exited at start-up with code ${exitCode}`)),
    );
    createInterface(child.stdout as Readable).on('line', (line) => {
      logLines.push(line);
      const match = /Listening on port (\d+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    logLines,
    exitCode,
    stop: async (): Promise<void> => {
      child.kill();
      await exitCode;
    },
  };
}

export function postJson(url: string, body: unknown): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}
