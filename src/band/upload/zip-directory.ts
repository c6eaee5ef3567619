import type { ReadableFile } from '../../platform/files';
import { ByteReader, decodeUtf8, parseBytes } from '../bytes';
import { FileFormatError } from './file-format-error';
import { hasSignature, readExactBytes, sliceFile } from './file-reader';

export const LOCAL_HEADER_SIGNATURE = Uint8Array.of(0x50, 0x4b, 0x03, 0x04);
const DIRECTORY_RECORD_SIGNATURE = Uint8Array.of(0x50, 0x4b, 0x01, 0x02);
const END_RECORD_SIGNATURE = Uint8Array.of(0x50, 0x4b, 0x05, 0x06);

const LOCAL_HEADER_BYTES = 30;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 8 * 1024 * 1024;

/** The CRC and sizes follow the data, and the local header lacks them. */
const FLAG_DATA_DESCRIPTOR = 0x08;
const SIZE_IN_EXTRA_FIELD = 0xffffffff;

export interface ZipEntry {
  readonly name: string;
  /** The expanded size that the archive declares. */
  readonly sizeBytes: number;
  readonly compressedSizeBytes: number;
  readonly compressionMethod: number;
  readonly isEncrypted: boolean;
  readonly crc32: number;
  readonly headerOffset: number;
}

/** Reads the central directory. ZIP64 is not supported. */
export async function readZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(file);
  if (directorySize > MAX_DIRECTORY_BYTES) {
    throw new FileFormatError(
      'unknown-format',
      `ZIP directory is too large: size=${directorySize}`,
    );
  }
  const directory = await readExactBytes(file, directoryOffset, directorySize);
  const entries = parseBytes(directory, (reader) =>
    Array.from({ length: entryCount }, () => readDirectoryRecord(reader)),
  );
  if (entries) return entries;
  throw new FileFormatError('truncated', `ZIP directory is incomplete: entryCount=${entryCount}`);
}

/** The entry's bytes as they are stored in the archive. */
export async function openEntryData(file: ReadableFile, entry: ZipEntry): Promise<ReadableFile> {
  const { headerOffset, compressedSizeBytes } = entry;
  const reader = new ByteReader(await readExactBytes(file, headerOffset, LOCAL_HEADER_BYTES));
  assertSignature(reader, LOCAL_HEADER_SIGNATURE);
  reader.skipBytes(2); // Format version.
  const hasDataDescriptor = (reader.readUint16() & FLAG_DATA_DESCRIPTOR) !== 0;
  const compressionMethod = reader.readUint16();
  reader.skipBytes(4); // Modification time.
  const crcAndSizes = reader.readBytes(12);
  const nameLength = reader.readUint16();
  const extraLength = reader.readUint16();
  const nameOffset = headerOffset + LOCAL_HEADER_BYTES;
  const name = decodeUtf8(await readExactBytes(file, nameOffset, nameLength));
  // No CRC covers a local header, and a band may unpack by it and not by the directory.
  const isConsistent =
    name === entry.name &&
    compressionMethod === entry.compressionMethod &&
    (hasDataDescriptor || matchCrcAndSizes(crcAndSizes, entry));
  if (!isConsistent) {
    throw new FileFormatError('checksum-failed', `ZIP header is damaged: offset=${headerOffset}`);
  }
  return sliceFile(file, nameOffset + nameLength + extraLength, compressedSizeBytes);
}

function matchCrcAndSizes(fields: Uint8Array, entry: ZipEntry): boolean {
  const reader = new ByteReader(fields);
  return (
    reader.readUint32() === entry.crc32 &&
    [entry.compressedSizeBytes, SIZE_IN_EXTRA_FIELD].includes(reader.readUint32()) &&
    [entry.sizeBytes, SIZE_IN_EXTRA_FIELD].includes(reader.readUint32())
  );
}

/** The end record is followed by a comment of unknown length, so it is searched for backwards. */
async function readEndRecord(file: ReadableFile) {
  const tailSize = Math.min(file.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readExactBytes(file, file.sizeBytes - tailSize, tailSize);
  let offset = tailSize - END_RECORD_BYTES;
  while (offset >= 0 && !hasSignature(tail, offset, END_RECORD_SIGNATURE)) offset -= 1;
  if (offset < 0) throw new FileFormatError('truncated', 'ZIP end record is missing');

  const reader = new ByteReader(tail.subarray(offset));
  reader.skipBytes(10); // Signature and multi-disk fields.
  return {
    entryCount: reader.readUint16(),
    directorySize: reader.readUint32(),
    directoryOffset: reader.readUint32(),
  };
}

function readDirectoryRecord(reader: ByteReader): ZipEntry {
  assertSignature(reader, DIRECTORY_RECORD_SIGNATURE);
  reader.skipBytes(4); // Format versions.
  const isEncrypted = (reader.readUint16() & 0x01) !== 0;
  const compressionMethod = reader.readUint16();
  reader.skipBytes(4); // Modification time.
  const crc32 = reader.readUint32();
  const sizes = { compressedSizeBytes: reader.readUint32(), sizeBytes: reader.readUint32() };
  const nameLength = reader.readUint16();
  const extraAndCommentLength = reader.readUint16() + reader.readUint16();
  reader.skipBytes(8); // Disk number and file attributes.
  const headerOffset = reader.readUint32();
  const name = decodeUtf8(reader.readBytes(nameLength));
  reader.skipBytes(extraAndCommentLength);
  return { name, ...sizes, compressionMethod, isEncrypted, crc32, headerOffset };
}

function assertSignature(reader: ByteReader, signature: Uint8Array): void {
  if (!hasSignature(reader.readBytes(signature.length), 0, signature)) {
    throw new FileFormatError('checksum-failed', 'ZIP record has a damaged signature');
  }
}
