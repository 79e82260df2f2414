import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDocumentPicker } from '../../src/platform/document-picker';
import { createFileStore } from '../../src/platform/file-store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CACHE_PATH = 'picked/backup.zip';
const chosenFile = new File(Paths.document, 'chosen.zip');
const cacheFiles = createFileStore(Paths.cache);
const documentPicker = createDocumentPicker(cacheFiles);

beforeEach(() => {
  chosenFile.write('chosen');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: chosenFile.uri }] });
});

test('replaces the file at the cache path with the chosen one', async () => {
  cacheFiles.writeFile(CACHE_PATH, 'earlier');

  expect(await documentPicker.pickFile(CACHE_PATH)).toBe('picked');
  expect(await new File(Paths.cache, CACHE_PATH).text()).toBe('chosen');
});

test('keeps the user’s file on Android, and leaves no temporary copy on iOS', async () => {
  await documentPicker.pickFile(CACHE_PATH);

  expect(chosenFile.exists).toBe(Platform.OS === 'android');
});

test('turns off the library’s copy on the main thread', async () => {
  await documentPicker.pickFile(CACHE_PATH);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile(CACHE_PATH)).toBe('cancelled');
});
