import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves `relativePath` in REAL_DATA_DIRECTORY. Throws if it does not exist. */
export function resolveRealDataPath(relativePath: string): string {
  const directory = process.env.REAL_DATA_DIRECTORY ?? '../shared/data';
  const path = resolve(directory, relativePath);
  if (!existsSync(path)) {
    throw new Error(`REAL_DATA_DIRECTORY must contain ${relativePath}, received ${directory}`);
  }
  return path;
}
