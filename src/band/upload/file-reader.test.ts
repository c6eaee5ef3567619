import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import { findBytes, forEachChunk, sliceFile } from './file-reader';

const PATTERN = Uint8Array.of(1, 2, 3, 4);

function buildFileWithPattern(...offsets) {
  const bytes = new Uint8Array(200_000);
  for (const offset of offsets) bytes.set(PATTERN, offset);
  return createMemoryFile('file.bin', bytes);
}

test.each([0, 65_533, 65_535, 65_536, 199_996])('findBytes finds offset %d', async (offset) => {
  expect(await findBytes(buildFileWithPattern(offset), PATTERN)).toBe(offset);
});

test('findBytes skips a match that is not aligned', async () => {
  expect(await findBytes(buildFileWithPattern(6, 70_000), PATTERN, 4)).toBe(70_000);
});

test('findBytes returns null if the pattern is absent', async () => {
  expect(await findBytes(buildFileWithPattern(), PATTERN)).toBeNull();
});

test('a slice does not read past its own end', async () => {
  const slice = sliceFile(createMemoryFile('file.bin', PATTERN), 1, 2);

  expect(await slice.readBytes(0, 10)).toEqual(Uint8Array.of(2, 3));
});

test('forEachChunk fails with truncated if the file is shorter than its stated size', async () => {
  const file = { ...createMemoryFile('file.bin', PATTERN), sizeBytes: 5 };

  await expect(forEachChunk(file, jest.fn())).rejects.toMatchObject({ code: 'truncated' });
});
