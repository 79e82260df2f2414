/** Runs expo-file-system's JavaScript on the in-memory native module that the library ships for Jest. */
import { Directory, File, Paths } from 'expo-file-system';
import { createFileStore } from '../../src/platform/file-store';

const PATH = 'photos/2026/receipt.jpg';
const rootDirectory = new Directory(Paths.document, 'store');
const store = createFileStore(rootDirectory);

const readBytes = async () => [...(await store.readFile(PATH))];

afterEach(() => {
  jest.restoreAllMocks();
  store.deleteDirectory('photos');
});

test('writes text as UTF-8, creating its directories', async () => {
  store.writeFile(PATH, 'é');

  expect(await readBytes()).toEqual([0xc3, 0xa9]);
});

test('replaces a longer file', async () => {
  store.writeFile(PATH, Uint8Array.of(1, 2, 3));

  store.writeFile(PATH, Uint8Array.of(4));

  expect(await readBytes()).toEqual([4]);
});

test('closes the handle when a write fails', () => {
  const close = jest.fn();
  const writeBytes = () => {
    throw new Error('No space left on device');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close });

  expect(() => store.writeFile(PATH, Uint8Array.of(1))).toThrow('No space left');
  expect(close).toHaveBeenCalled();
});

test('appends each chunk of a writer', async () => {
  const writer = store.openWriter(PATH);

  writer.writeBytes(Uint8Array.of(1, 2));
  writer.writeBytes(Uint8Array.of(3));
  writer.close();

  expect(await readBytes()).toEqual([1, 2, 3]);
});

test('reads ranges in any order', () => {
  store.writeFile(PATH, Uint8Array.of(1, 2, 3, 4));

  const reader = store.openReader(PATH);

  expect([...reader.readBytes(reader.byteCount - 1, 9), ...reader.readBytes(0, 2)]).toEqual([4, 1, 2]);
});

test('moves an imported file over an existing one', async () => {
  const source = new File(Paths.cache, 'source.jpg');
  source.write(Uint8Array.of(7));
  store.writeFile(PATH, Uint8Array.of(1));

  await store.importFile(source.uri, PATH);

  expect(await readBytes()).toEqual([7]);
  expect(source.exists).toBe(false);
});

test.each([
  ['file', () => store.deleteFile(PATH)],
  ['directory', () => store.deleteDirectory('photos')],
])('deletes a %s, and does nothing the second time', (_, deleteEntry) => {
  store.writeFile(PATH, 'photo');

  deleteEntry();
  deleteEntry();

  expect(store.hasFile(PATH)).toBe(false);
});
