import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports/sharing';

/** Android reads `mimeType`. iOS takes the type from the file's extension and ignores the `UTI` option. */
const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf', zip: 'application/zip' };

export const deviceSharing: Sharing = {
  shareFile: (uri, fileType) => shareAsync(uri, { mimeType: MIME_TYPES[fileType] }),
  async shareText(message) {
    await Share.share({ message });
  },
};
