import { strToU8 } from 'fflate';
import type { FileStore } from '../../src/ports/file-store';
import { decodeDataUri, encodeDataUri } from './data-uri';

interface FakeFileStore extends FileStore {
  /** Contents by path. */
  files: Map<string, Uint8Array>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();

  function requireFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file at path ${path}`);
    return bytes;
  }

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
    hasFile: (path) => files.has(path),
    readFile: async (path) => requireFile(path),
    openReader(path) {
      const bytes = requireFile(path);
      return {
        byteCount: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      files.set(path, new Uint8Array());
      return {
        writeBytes: (bytes) => chunks.push(bytes),
        close: () => files.set(path, concatenateChunks(chunks)),
      };
    },
    deleteFile: (path) => files.delete(path),
    deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
  };
}
