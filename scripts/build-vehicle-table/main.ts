import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildTableFiles, OUTPUT_DIRECTORY } from './table-files';

const sourceDirectory = process.argv[2];
if (!sourceDirectory) {
  console.error('Usage: npm run build:vehicles -- <directory with us-epa, ca-nrcan and uk-vca>');
  process.exit(2);
}

const files = buildTableFiles(sourceDirectory);

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const [relativePath, text] of files) {
  const path = join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}
console.log(`Wrote ${files.size} files to ${OUTPUT_DIRECTORY}`);
