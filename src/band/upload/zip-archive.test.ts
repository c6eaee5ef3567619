import { constants, deflateRawSync } from 'node:zlib';

import { hex } from '@scure/base';
import fc from 'fast-check';
import { zipSync } from 'fflate';

import { createMemoryFile, FakeFiles } from '../../../dev/fake-platform/fake-files';
import { FakeSecureRandom } from '../../../dev/fake-platform/fake-secure-random';
import { encodeUtf8, joinBytes } from '../bytes';
import { FileFormatError } from './file-format-error';
import { isZipFile, openZipArchive } from './zip-archive';

const MEGABYTE = 1024 * 1024;
const TEXT = encodeUtf8('One line of a log file\n'.repeat(20));
const LONG_CONTENT = joinBytes(
  new FakeSecureRandom().getRandomBytes(200_000),
  new Uint8Array(100_000),
);

const DIRECTORY_FIELD_OFFSETS = { flags: 8, compressionMethod: 10, crc32: 16, sizeBytes: 24 };
const LOCAL_FIELD_OFFSETS = { flags: 6, compressionMethod: 8, crc32: 14, sizeBytes: 22 };

function openBytes(bytes) {
  return openZipArchive(createMemoryFile('archive.zip', bytes));
}

async function verifyBytes(bytes) {
  await (await openBytes(bytes)).verifyEntries();
}

/** Builds an archive with one stored entry, and overwrites a field in both of its records. */
function buildPatchedZip(content, fieldName, value) {
  const bytes = Buffer.from(zipSync({ 'a.bin': content }, { level: 0 }));
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + DIRECTORY_FIELD_OFFSETS[fieldName]);
  bytes.writeUInt32LE(value, LOCAL_FIELD_OFFSETS[fieldName]);
  return new Uint8Array(bytes);
}

test.each([
  { description: 'an archive', bytes: zipSync({ 'a.txt': TEXT }), expected: true },
  { description: 'text', bytes: TEXT, expected: false },
  { description: 'an empty file', bytes: new Uint8Array(), expected: false },
])('isZipFile is $expected for $description', async ({ bytes, expected }) => {
  expect(await isZipFile(createMemoryFile('file.zip', bytes))).toBe(expected);
});

test('readEntry returns the content of the named entry', async () => {
  const archive = await openBytes(zipSync({ 'a.bin': Uint8Array.of(1), 'logs/b.txt': TEXT }));

  expect(await archive.readEntry(archive.findEntry('logs/b.txt'), MEGABYTE)).toEqual(TEXT);
});

test('readEntry refuses an entry larger than maxByteCount', async () => {
  const archive = await openBytes(zipSync({ 'a.txt': TEXT }));

  await expect(archive.readEntry(archive.entries[0], 10)).rejects.toThrow(FileFormatError);
});

test.each([0, 6])('extractEntry writes a long entry of compression level %d', async (level) => {
  const archive = await openBytes(zipSync({ 'a.bin': LONG_CONTENT }, { level }));

  const file = await archive.extractEntry(archive.entries[0], new FakeFiles());

  expect(hex.encode(await file.readBytes(0, MEGABYTE))).toBe(hex.encode(LONG_CONTENT));
});

test('extractEntry does not use a path from the archive', async () => {
  const archive = await openBytes(zipSync({ '../../settings.db': TEXT }));

  const file = await archive.extractEntry(archive.entries[0], new FakeFiles());

  expect(file.name).toMatch(/^[\w-]+$/);
});

test.each([
  { fieldName: 'crc32', value: 1, code: 'checksum-failed' },
  { fieldName: 'sizeBytes', value: 10, code: 'checksum-failed' },
  { fieldName: 'sizeBytes', value: 256 * MEGABYTE + 1, code: 'expands-too-large' },
  { fieldName: 'compressionMethod', value: 14, code: 'unknown-format' },
  { fieldName: 'flags', value: 1, code: 'unknown-format' },
])('$fieldName of $value fails with $code', async ({ fieldName, value, code }) => {
  await expect(verifyBytes(buildPatchedZip(TEXT, fieldName, value))).rejects.toMatchObject({
    code,
  });
});

test('an archive without its last bytes fails with truncated', async () => {
  const bytes = zipSync({ 'a.txt': TEXT }).subarray(0, -10);

  await expect(openBytes(bytes)).rejects.toMatchObject({ code: 'truncated' });
});

test('an entry that declares a small size and expands past 256 MB is refused', async () => {
  const blocks = deflateRawSync(new Uint8Array(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
  const bytes = buildPatchedZip(joinBytes(...Array(300).fill(blocks)), 'compressionMethod', 8);

  await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'expands-too-large' });
});

test('a mutated archive yields the original content or a FileFormatError', async () => {
  const zipBytes = zipSync({ 'a.txt': TEXT, 'b.txt': [TEXT, { level: 0 }] });
  const edits = fc.array(fc.tuple(fc.nat(zipBytes.length - 1), fc.nat(255)), { minLength: 1 });
  const readAllEntries = async (bytes) => {
    const archive = await openBytes(bytes);
    return Promise.all(archive.entries.map((entry) => archive.readEntry(entry, MEGABYTE)));
  };

  const property = fc.asyncProperty(edits, async (replacements) => {
    const bytes = zipBytes.slice();
    for (const [offset, value] of replacements) bytes[offset] = value;

    await readAllEntries(bytes).then(
      (contents) => expect(contents).toEqual(contents.map(() => TEXT)),
      (error) => expect(error).toBeInstanceOf(FileFormatError),
    );
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});
