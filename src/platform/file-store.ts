import { Directory, File } from 'expo-file-system';
import type { FileStore } from '../ports/file-store';

export function createFileStore(rootDirectory: Directory): FileStore {
  function createParentDirectory(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => new File(rootDirectory, path).uri,
    writeFile: (path, content) => createParentDirectory(path).write(content),
    importFile: async (sourceUri, path) =>
      new File(sourceUri).move(createParentDirectory(path), { overwrite: true }),
    readBase64: (path) => new File(rootDirectory, path).base64(),
    deleteFile: (path) => deleteIfPresent(new File(rootDirectory, path)),
    deleteDirectory: (path) => deleteIfPresent(new Directory(rootDirectory, path)),
  };
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
