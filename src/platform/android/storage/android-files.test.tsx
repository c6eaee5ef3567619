import * as FileSystem from 'expo-file-system';

import { FakeSecureRandom } from '../../../../dev/fake-platform/fake-secure-random';
import { AndroidFiles } from './android-files';

// jest-expo backs expo-file-system with the library's own in-memory implementation.
const { File, Paths } = FileSystem;

function createContext() {
  const original = new File(Paths.document, 'watchface.bin');
  original.write(Uint8Array.of(1, 2, 3, 4, 5));
  const assets = [{ uri: original.uri, name: 'watchface.bin' }];
  const dependencies = {
    fileSystem: FileSystem,
    documentPicker: { getDocumentAsync: jest.fn(async () => ({ assets })) },
    sharing: { shareAsync: jest.fn() },
    runtimeModule: { yieldToEventLoop: jest.fn() },
    secureRandom: new FakeSecureRandom(),
  };
  return { ...dependencies, original, files: new AndroidFiles(dependencies) };
}

function writeTemporaryFile(files, chunks, name = 'firmware.bin') {
  const writer = files.createTemporaryFile(name);
  chunks.forEach((chunk) => writer.appendBytes(chunk));
  return writer.finishWriting();
}

test.each([
  { offset: 1, length: 2, expected: [2, 3] },
  { offset: 3, length: 10, expected: [4, 5] },
  { offset: 9, length: 10, expected: [] },
])('readBytes($offset, $length) returns $expected', async ({ offset, length, expected }) => {
  const file = await createContext().files.pickFile();

  expect([...(await file.readBytes(offset, length))]).toEqual(expected);
});

test('readBytes yields to the event loop after every 256 KiB', async () => {
  const { files, runtimeModule } = createContext();
  const file = writeTemporaryFile(files, [new Uint8Array(1024 * 1024)]);

  await file.readBytes(0, file.sizeBytes);

  expect(runtimeModule.yieldToEventLoop).toHaveBeenCalledTimes(4);
});

test('a temporary file holds the appended chunks in order', async () => {
  const file = writeTemporaryFile(createContext().files, [Uint8Array.of(1, 2), Uint8Array.of(3)]);

  expect([...(await file.readBytes(0, 10))]).toEqual([1, 2, 3]);
});

test("a temporary file's name is not part of its path", () => {
  const file = writeTemporaryFile(createContext().files, [], '../../mmkv/history');

  expect(file.uri).not.toContain('history');
});

test('pickFile resolves null when the user cancels', async () => {
  const { files, documentPicker } = createContext();
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("deleteTemporaryFile deletes a picked file's copy", async () => {
  const { files } = createContext();
  const { uri } = await files.pickFile();

  files.deleteTemporaryFile(uri);

  expect(new File(uri).exists).toBe(false);
});

test("deleteTemporaryFile never deletes the user's original", () => {
  const { files, original } = createContext();

  files.deleteTemporaryFile(original.uri);

  expect(original.exists).toBe(true);
});

test('a start deletes the temporary files of the previous process', async () => {
  const { uri } = await createContext().files.pickFile();

  createContext();

  expect(new File(uri).exists).toBe(false);
});

test('shareTextFile shares a file with the given name and text', async () => {
  const { files, sharing } = createContext();

  await files.shareTextFile({ name: 'backup.json', mimeType: 'application/json', text: '{}' });

  const sharedFile = new File(sharing.shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['backup.json', '{}']);
});
