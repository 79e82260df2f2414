/** Bundles the production entry for both platforms, and fails if a bundle holds development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/src/start-app.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|scripts|server)\/|\/node_modules\/react-native-web\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function findBundlePath(platform: string): string {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => !fileName.endsWith('.map'));
  if (!bundleName) throw new Error(`No bundle in ${directory}`);
  return join(directory, bundleName);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const bundlePath = findBundlePath(platform);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMegabytes} MB, ${sources.length} modules, none from dev/ or test/`);
}
