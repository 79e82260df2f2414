import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports/sharing';

/** Android reads `mimeType` and iOS reads `UTI`. */
const SHARE_OPTIONS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const deviceSharing: Sharing = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARE_OPTIONS[fileType]),
  async shareText(message) {
    await Share.share({ message });
  },
};
