import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../ports/document-picker';
import type { FileStore } from '../ports/file-store';

export function createDocumentPicker(cacheFiles: FileStore): DocumentPicker {
  async function copyFile(sourceUri: string, cachePath: string): Promise<void> {
    const destination = new File(cacheFiles.getUri(cachePath));
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  }

  return {
    async pickFile(cachePath) {
      // Storage providers disagree on the MIME type of a zip. The library's own copy blocks the main thread.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return 'cancelled';
      // On iOS `uri` is a temporary copy. On Android it is the user's own file, which a move would delete.
      await (Platform.OS === 'ios' ? cacheFiles.importFile(uri, cachePath) : copyFile(uri, cachePath));
      return 'picked';
    },
  };
}
