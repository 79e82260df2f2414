import type { Sharing } from '../../src/ports/sharing';
import { decodeDataUri } from './data-uri';

interface FakeSharing extends Sharing {
  sharedFiles: { name: string; bytes: Uint8Array }[];
  sharedTexts: string[];
}

/** In a browser, a shared file is also downloaded. */
export function createFakeSharing(logEvent: (message: string) => void): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(uri) {
      const file = decodeDataUri(uri);
      sharedFiles.push(file);
      logEvent(`Shared ${file.name} (${file.bytes.length} bytes)`);
      if (typeof document === 'undefined') return;
      Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
    },
    async shareText(text) {
      sharedTexts.push(text);
      logEvent(`Shared text: ${text}`);
    },
  };
}
