import { Inflate } from 'fflate';

import type { ReadableFile } from '../../platform/files';
import { FileFormatError } from './file-format-error';
import { forEachChunk } from './file-reader';

// DEFLATE expands its input at most about 1,000 times, so one chunk yields at most 17 MB.
const INPUT_CHUNK_BYTES = 16 * 1024;

// fflate buffers input that yields no output, such as bytes after the end of a damaged stream.
// A valid stream needs at most one stored block, which is 64 KB.
const MAX_BUFFERED_BYTES = 128 * 1024;

/** Expands a raw DEFLATE stream chunk by chunk. Throws `checksum-failed` if it is damaged. */
export async function inflateFile(
  file: ReadableFile,
  onChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => {
    if (chunk.length > 0) outputChunks.push(chunk);
  });
  let bufferedByteCount = 0;

  const inflateChunk = async (inputChunk: Uint8Array, offset: number) => {
    const createError = (cause?: unknown) =>
      new FileFormatError('checksum-failed', `Invalid DEFLATE data: offset=${offset}`, { cause });
    try {
      inflater.push(inputChunk, offset + inputChunk.length === file.sizeBytes);
    } catch (error) {
      throw createError(error);
    }
    bufferedByteCount = outputChunks.length > 0 ? 0 : bufferedByteCount + inputChunk.length;
    if (bufferedByteCount > MAX_BUFFERED_BYTES) throw createError();
    for (const chunk of outputChunks.splice(0)) await onChunk(chunk);
  };
  await forEachChunk(file, inflateChunk, INPUT_CHUNK_BYTES);
}
