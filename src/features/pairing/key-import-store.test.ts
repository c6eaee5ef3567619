import { strToU8, zipSync } from 'fflate';
import { when } from 'mobx';

import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import { buildMiFitnessLog } from '../../../dev/samples/sample-pairing';
import { createTestPlatform } from '../../../test/create-test-context';
import type { ReadableFile } from '../../platform/files';
import { KeyImportStore } from './key-import-store';

const KEY = '0123456789abcdef0123456789abcdef';
const LOG_BYTES = strToU8(buildMiFitnessLog(KEY));
const OLD_LOG_BYTES = strToU8(buildMiFitnessLog('a'.repeat(32)));
const ZIP_BYTES = zipSync({ 'log/XiaomiFit.main.log': LOG_BYTES });

function createImportContext(pickedFile: ReadableFile | null) {
  const platform = createTestPlatform();
  platform.files.nextPickedFile = pickedFile;
  return { platform, store: new KeyImportStore(platform) };
}

const createFile = (bytes: Uint8Array) => createMemoryFile('picked', bytes);

const VALID_FILES = [
  { name: 'a log', file: createFile(LOG_BYTES) },
  { name: 'a ZIP', file: createFile(ZIP_BYTES) },
  {
    name: 'a log with the key across the 64 KB boundary',
    file: createFile(strToU8(`${' '.repeat(65_536 - 20)}encryptKey=${KEY}`)),
  },
  {
    name: 'a ZIP with an older key in a rotated log',
    file: createFile(
      zipSync({ 'XiaomiFit.device.log': LOG_BYTES, 'XiaomiFit.device.log.1': OLD_LOG_BYTES }),
    ),
  },
  {
    name: 'a ZIP with the key only in a rotated log',
    file: createFile(
      zipSync({ 'XiaomiFit.main.log': strToU8('started'), 'XiaomiFit.main.log.1': LOG_BYTES }),
    ),
  },
];

const INVALID_FILES = [
  { name: 'an empty file', file: createFile(new Uint8Array()), errorCode: 'no-key' },
  {
    name: 'a ZIP of other files',
    file: createFile(zipSync({ 'notes.txt': LOG_BYTES })),
    errorCode: 'no-key',
  },
  { name: 'a truncated ZIP', file: createFile(ZIP_BYTES.subarray(0, 80)), errorCode: 'unreadable' },
  {
    name: 'a file over 200 MB',
    file: { ...createFile(LOG_BYTES), sizeBytes: 200 * 1024 * 1024 + 1 },
    errorCode: 'too-large',
  },
];

test.each(VALID_FILES)('importKey finds the key in $name', async ({ file }) => {
  const { store } = createImportContext(file);

  expect(await store.importKey()).toEqual({ status: 'found', authKeyHex: KEY });
});

test.each(INVALID_FILES)('importKey reports $errorCode for $name', async ({ file, errorCode }) => {
  const { store } = createImportContext(file);

  expect(await store.importKey()).toEqual({ status: 'failed', errorCode });
});

test.each([...VALID_FILES, ...INVALID_FILES])(
  'importKey deletes its copy of $name',
  async ({ file }) => {
    const { platform, store } = createImportContext(file);

    await store.importKey();

    expect(platform.files.temporaryUris.size).toBe(0);
  },
);

test('closing the picker is not an error', async () => {
  const { store } = createImportContext(null);

  expect(await store.importKey()).toEqual({ status: 'cancelled' });
});

test('cancelImport stops an import that is in progress', async () => {
  const { store } = createImportContext(createFile(new Uint8Array(1024 * 1024)));
  when(
    () => (store.progressPercent ?? 0) >= 50,
    () => store.cancelImport(),
  );

  expect(await store.importKey()).toEqual({ status: 'cancelled' });
});
