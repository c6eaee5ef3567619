import type { ReadableFile, TemporaryFiles } from '../../platform/files';
import { updateCrc32 } from './checksums';
import { FileFormatError } from './file-format-error';
import { forEachChunk, hasSignature } from './file-reader';
import { inflateFile } from './inflate-file';
import { MAX_EXPANDED_BYTES } from './upload-types';
import {
  LOCAL_HEADER_SIGNATURE,
  openEntryData,
  readZipEntries,
  type ZipEntry,
} from './zip-directory';

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  const header = await file.readBytes(0, LOCAL_HEADER_SIGNATURE.length);
  return hasSignature(header, 0, LOCAL_HEADER_SIGNATURE);
}

/** Reads only the directory. Rejects with a FileFormatError, as does every ZipArchive method. */
export async function openZipArchive(file: ReadableFile): Promise<ZipArchive> {
  return new ZipArchive(file, await readZipEntries(file));
}

/** A ZIP reader whose memory use does not grow with the size of an entry. */
export class ZipArchive {
  private readonly declaredByteCount: number;

  constructor(
    private readonly file: ReadableFile,
    readonly entries: readonly ZipEntry[],
  ) {
    this.declaredByteCount = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
    assertWithinExpansionLimit(this.declaredByteCount);
    const storedByteCount = entries.reduce((sum, entry) => sum + entry.compressedSizeBytes, 0);
    if (storedByteCount > file.sizeBytes) {
      throw new FileFormatError('truncated', `ZIP lacks data: storedByteCount=${storedByteCount}`);
    }
  }

  findEntry(name: string): ZipEntry | undefined {
    return this.entries.find((entry) => entry.name === name);
  }

  /** The CRC is checked at the end, so `onChunk` may have received damaged data before a rejection. */
  async streamEntry(
    entry: ZipEntry,
    onChunk: (chunk: Uint8Array) => void | Promise<void>,
  ): Promise<void> {
    const { compressionMethod, isEncrypted, sizeBytes, headerOffset } = entry;
    if (isEncrypted || ![METHOD_STORED, METHOD_DEFLATE].includes(compressionMethod)) {
      throw new FileFormatError(
        'unknown-format',
        `ZIP entry is encrypted or has an unsupported method: compressionMethod=${compressionMethod}`,
      );
    }
    let byteCount = 0;
    let crc32 = 0;
    const expandData = compressionMethod === METHOD_STORED ? forEachChunk : inflateFile;
    await expandData(await openEntryData(this.file, entry), async (chunk) => {
      byteCount += chunk.length;
      if (byteCount > sizeBytes) {
        assertWithinExpansionLimit(this.declaredByteCount - sizeBytes + byteCount);
        return;
      }
      crc32 = updateCrc32(chunk, crc32);
      await onChunk(chunk);
    });
    if (byteCount !== sizeBytes || crc32 !== entry.crc32) {
      throw new FileFormatError('checksum-failed', `ZIP entry is damaged: offset=${headerOffset}`);
    }
  }

  /** Reads a small entry into memory. One that declares more than `maxByteCount` is refused. */
  async readEntry(entry: ZipEntry, maxByteCount: number): Promise<Uint8Array> {
    if (entry.sizeBytes > maxByteCount) {
      throw new FileFormatError(
        'unknown-format',
        `ZIP entry is too large: sizeBytes=${entry.sizeBytes}, maxByteCount=${maxByteCount}`,
      );
    }
    const bytes = new Uint8Array(entry.sizeBytes);
    let offset = 0;
    await this.streamEntry(entry, (chunk) => {
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    return bytes;
  }

  async extractEntry(entry: ZipEntry, temporaryFiles: TemporaryFiles): Promise<ReadableFile> {
    // The entry's own name is not used, because it may contain a path.
    const writer = temporaryFiles.createTemporaryFile(`zip-entry-${entry.crc32}`);
    try {
      await this.streamEntry(entry, (chunk) => writer.appendBytes(chunk));
    } catch (error) {
      // Closes the partial file, so that the owner of `temporaryFiles` can delete it.
      writer.finishWriting();
      throw error;
    }
    return writer.finishWriting();
  }

  async verifyEntries(): Promise<void> {
    for (const entry of this.entries) await this.streamEntry(entry, () => undefined);
  }
}

function assertWithinExpansionLimit(byteCount: number): void {
  if (byteCount > MAX_EXPANDED_BYTES) {
    throw new FileFormatError(
      'expands-too-large',
      `ZIP expands past the limit: byteCount=${byteCount}, maxByteCount=${MAX_EXPANDED_BYTES}`,
    );
  }
}
