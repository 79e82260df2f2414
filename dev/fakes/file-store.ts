import { strToU8 } from 'fflate';
import type { FileStore } from '../../src/ports/file-store';
import { decodeDataUri, encodeBase64, encodeDataUri } from './data-uri';

interface FakeFileStore extends FileStore {
  /** Contents by path. */
  files: Map<string, Uint8Array>;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    getUri: (path) =>
      encodeDataUri(path.slice(path.lastIndexOf('/') + 1), files.get(path) ?? new Uint8Array()),
    writeFile(path, content) {
      files.set(path, typeof content === 'string' ? strToU8(content) : content);
    },
    async importFile(sourceUri, path) {
      files.set(path, decodeDataUri(sourceUri).bytes);
    },
    async readBase64(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`No file at path ${path}`);
      return encodeBase64(bytes);
    },
    deleteFile: (path) => files.delete(path),
    deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
  };
}
