import { Directory, File, FileMode } from 'expo-file-system';
import type { FileReader, FileStore, FileWriter } from '../ports/file-store';

export function createFileStore(rootDirectory: Directory): FileStore {
  function createParentDirectory(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => new File(rootDirectory, path).uri,
    writeFile: (path, content) => writeContent(createParentDirectory(path), content),
    importFile: async (sourceUri, path) =>
      new File(sourceUri).move(createParentDirectory(path), { overwrite: true }),
    hasFile: (path) => new File(rootDirectory, path).exists,
    readFile: (path) => new File(rootDirectory, path).bytes(),
    openReader: (path) => openReader(new File(rootDirectory, path)),
    openWriter: (path) => openWriter(createParentDirectory(path)),
    deleteFile: (path) => deleteIfPresent(new File(rootDirectory, path)),
    deleteDirectory: (path) => deleteIfPresent(new Directory(rootDirectory, path)),
  };
}

function openReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

function openWriter(file: File): FileWriter {
  // iOS opens only a file that exists, and its `create` ignores a failure, such as a full disk.
  file.write('');
  return file.open(FileMode.WriteOnly);
}

function writeContent(file: File, content: string | Uint8Array): void {
  if (typeof content === 'string') return file.write(content);
  // Given bytes, Android's `write` ignores a partial write, which would truncate the file on a full disk.
  const writer = openWriter(file);
  try {
    writer.writeBytes(content);
  } finally {
    writer.close();
  }
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
