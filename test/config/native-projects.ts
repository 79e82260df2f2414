import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { dependencies } from '../../package.json';

export function runExpo(commandArguments, { cwd = '.', environment = {} }) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

function copyProject(directory) {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(path, join(directory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
}

/** Runs `expo prebuild` on a temporary copy, which needs no native SDK, and parses what it generates. */
export function generateNativeProjects() {
  const directory = mkdtempSync(join(tmpdir(), 'native-projects-'));
  try {
    copyProject(directory);
    runExpo(['prebuild', '--no-install'], { cwd: directory });
    // Introspection reads the generated files. Without them it starts from defaults that no build uses.
    const output = runExpo(['config', '--type', 'introspect', '--json'], { cwd: directory });
    const { ios, android } = JSON.parse(output)._internal.modResults;
    const readText = (path) => readFileSync(join(directory, path), 'utf8');
    return {
      infoPlist: ios.infoPlist,
      manifest: android.manifest.manifest,
      podfile: readText('ios/Podfile'),
      transferRules: readText('android/app/src/main/res/xml/data_extraction_rules.xml'),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** What Gradle merges in from the npm packages. Their Maven dependencies may add more. */
export function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, permission]) => permission);
}
