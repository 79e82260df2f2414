import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { deviceSharing } from '../../src/platform/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  { fileType: 'csv', mimeType: 'text/csv' },
  { fileType: 'pdf', mimeType: 'application/pdf' },
  { fileType: 'zip', mimeType: 'application/zip' },
])('shares a $fileType file with its type', async ({ fileType, mimeType }) => {
  await deviceSharing.shareFile('file:///cache/exports/file', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/file', { mimeType });
});

test('shares text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSharing.shareText('Try this app');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Try this app' });
});
