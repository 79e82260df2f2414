import type { DocumentPicker } from '../../src/ports/document-picker';
import type { FileStore } from '../../src/ports/file-store';

interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the contents of the file that the user chooses from now on. */
  setFile(bytes: Uint8Array): void;
}

async function pickBrowserFile(): Promise<Uint8Array | null> {
  if (typeof document === 'undefined') return null;
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

/** Until `setFile` is called, a browser opens its file dialog, and elsewhere the user cancels. */
export function createFakeDocumentPicker(cacheFiles: FileStore): FakeDocumentPicker {
  let presetBytes: Uint8Array | undefined;
  return {
    setFile(bytes) {
      presetBytes = bytes;
    },
    async pickFile(cachePath) {
      const bytes = presetBytes ?? (await pickBrowserFile());
      if (!bytes) return 'cancelled';
      cacheFiles.writeFile(cachePath, bytes);
      return 'picked';
    },
  };
}
