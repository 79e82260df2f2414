import { parseArgs } from 'node:util';
import { readDrives } from './drive-files';
import { replayDrive } from './replay-drive';

async function replayDrives() {
  const { values, positionals } = parseArgs({
    options: { 'gps-only': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [indexPath] = positionals;
  if (!indexPath) throw new Error('Usage: npm run --silent replay-drives -- <drives.json> [--gps-only]');

  for (const drive of readDrives(indexPath)) {
    console.log(JSON.stringify(await replayDrive(drive, { isGpsOnly: values['gps-only'] ?? false })));
  }
}

replayDrives().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
