import { strFromU8 } from 'fflate';
import { BackupError } from './backup-error';
import { assertWithinLimit } from './limits';
import { MANIFEST_ENTRY_NAME, parseManifest } from './manifest';
import { recordPageSchema, type RecordPage } from './record-page';
import { migratePage } from './versions';
import { readZipDirectory, type ZipEntry, type ZipFile } from './zip-directory';
import { readZipEntry } from './zip-entry';

export type BackupArchive = ReturnType<typeof openBackupArchive>;

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new BackupError('damaged-file', 'The entry is not valid JSON');
  }
}

function sumByteCounts(entries: readonly ZipEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteCount, 0);
}

/** A backup that was unzipped and zipped again usually has its entries under one more directory. */
function findNamePrefix(entries: readonly ZipEntry[]): string {
  const manifestEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`));
  if (!manifestEntry) throw new BackupError('foreign-file', `The zip has no ${MANIFEST_ENTRY_NAME}`);
  return manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
}

/** Reads only the zip directory and the manifest. This function and its result throw `BackupError`. */
export function openBackupArchive(file: ZipFile) {
  const entries = readZipDirectory(file);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const namePrefix = findNamePrefix(entries);

  function requireEntry(name: string): ZipEntry {
    const entry = entriesByName.get(namePrefix + name);
    if (!entry) throw new BackupError('damaged-file', `The zip has no entry ${name}`);
    return entry;
  }

  const readEntry = (name: string) => readZipEntry(file, requireEntry(name));

  const manifest = parseManifest(parseJson(readEntry(MANIFEST_ENTRY_NAME)));
  assertWithinLimit('totalBytes', sumByteCounts(entries));
  assertWithinLimit('recordBytes', sumByteCounts(manifest.pageEntryNames.map(requireEntry)));

  /** Returns the records of one entry, migrated to the current version. */
  function readPages(entryName: string): RecordPage[] {
    const page = recordPageSchema.safeParse(parseJson(readEntry(entryName))).data;
    if (!page) throw new BackupError('damaged-file', `Entry ${entryName} is not a record page`);
    return migratePage(page, manifest.version);
  }

  return { manifest, readEntry, readPages };
}
