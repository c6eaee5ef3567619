import type { ReadableFile } from '../../platform/files';
import { encodeUtf8 } from '../bytes';
import { FileFormatError } from './file-format-error';

const CHUNK_BYTES = 64 * 1024;

/** Throws `truncated` if the file ends before `offset + byteCount`. */
export async function readExactBytes(
  file: ReadableFile,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const isInRange = offset + byteCount <= file.sizeBytes;
  const bytes = isInRange ? await file.readBytes(offset, byteCount) : null;
  if (bytes?.length === byteCount) return bytes;
  throw new FileFormatError(
    'truncated',
    `Read past the end of the file: offset=${offset}, byteCount=${byteCount}`,
  );
}

/** Passes the file to `onChunk` in order, with one chunk in memory at a time. */
export async function forEachChunk(
  file: ReadableFile,
  onChunk: (chunk: Uint8Array, offset: number) => void | Promise<void>,
  chunkSize = CHUNK_BYTES,
): Promise<void> {
  for (let offset = 0; offset < file.sizeBytes; offset += chunkSize) {
    const byteCount = Math.min(chunkSize, file.sizeBytes - offset);
    await onChunk(await readExactBytes(file, offset, byteCount), offset);
  }
}

/** A view of a part of `file`. Nothing is copied. */
export function sliceFile(
  file: ReadableFile,
  startOffset: number,
  sizeBytes: number,
): ReadableFile {
  return {
    uri: file.uri,
    name: file.name,
    sizeBytes,
    readBytes: (offset, length) =>
      file.readBytes(startOffset + offset, Math.max(Math.min(length, sizeBytes - offset), 0)),
  };
}

export function hasSignature(
  bytes: Uint8Array,
  offset: number,
  signature: string | Uint8Array,
): boolean {
  const signatureBytes = typeof signature === 'string' ? encodeUtf8(signature) : signature;
  return signatureBytes.every((byte, index) => bytes[offset + index] === byte);
}

/** Returns the first offset of `pattern` that is a multiple of `alignment`, or null. */
export async function findBytes(
  file: ReadableFile,
  pattern: Uint8Array,
  alignment = 1,
): Promise<number | null> {
  const [firstByte] = pattern;
  if (firstByte === undefined) return 0;
  for (let chunkOffset = 0; chunkOffset < file.sizeBytes; chunkOffset += CHUNK_BYTES) {
    // Chunks overlap, so that a match across a chunk boundary is found.
    const chunk = await file.readBytes(chunkOffset, CHUNK_BYTES + pattern.length - 1);
    let index = chunk.indexOf(firstByte);
    while (index >= 0) {
      const offset = chunkOffset + index;
      if (offset % alignment === 0 && hasSignature(chunk, index, pattern)) return offset;
      index = chunk.indexOf(firstByte, index + 1);
    }
  }
  return null;
}
