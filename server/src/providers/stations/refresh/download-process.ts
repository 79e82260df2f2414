import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { StationConfiguration } from '../configuration';

export interface DownloadJob {
  feedName: string;
  configuration: StationConfiguration;
}

export interface DownloadResult {
  isSnapshotWritten: boolean;
  error: string | null;
}

/**
 * Downloads a feed to its snapshot file in a child process. Parsing takes seconds of CPU and hundreds of
 * MB, which would otherwise stall requests and stay in the server's heap.
 */
export async function runDownloadProcess(job: DownloadJob, signal: AbortSignal): Promise<DownloadResult> {
  const child = fork(join(__dirname, 'download-process-main.ts'), {
    signal,
    execArgv: [...process.execArgv, '--optimize-for-size'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  let result: DownloadResult | undefined;
  child.once('message', (message: DownloadResult) => (result = message));
  child.send(job);

  await once(child, 'close');
  if (!result) throw new Error(`download process exited with ${child.signalCode ?? child.exitCode}`);
  return result;
}
