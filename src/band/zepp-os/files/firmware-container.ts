import type { ReadableFile } from '../../../platform/files';
import { ByteReader } from '../../bytes';
import { computeFileCrc32 } from '../../upload/checksums';
import { FileFormatError } from '../../upload/file-format-error';
import { hasSignature, readExactBytes, sliceFile } from '../../upload/file-reader';

const SIGNATURE = 'UIHH';
const HEADER_BYTES = 32;
const BODY_CRC_OFFSET = 12;
const BODY_SIZE_OFFSET = 22;

const ENTRY_HEADER_BYTES = 10;
const ENTRY_MARKER = 0x01;
const ENTRY_TYPE_FIRMWARE = 0x00;
const ENTRY_TYPE_CHANGE_LOG = 0x10;

export async function isFirmwareContainer(file: ReadableFile): Promise<boolean> {
  return hasSignature(await file.readBytes(0, SIGNATURE.length), 0, SIGNATURE);
}

/** Checks every size and CRC-32 of a UIHH container, and returns the firmware ZIP inside it. */
export async function openFirmwareContainer(file: ReadableFile): Promise<ReadableFile> {
  const header = await readExactBytes(file, 0, HEADER_BYTES);
  const crc32 = new ByteReader(header.subarray(BODY_CRC_OFFSET)).readUint32();
  const sizeBytes = new ByteReader(header.subarray(BODY_SIZE_OFFSET)).readUint32();
  if (HEADER_BYTES + sizeBytes < file.sizeBytes) {
    throw new FileFormatError('unknown-format', `UIHH has trailing data: sizeBytes=${sizeBytes}`);
  }
  const entries = await readEntries(await openSection(file, HEADER_BYTES, { sizeBytes, crc32 }));
  const firmwareZip = entries.get(ENTRY_TYPE_FIRMWARE);
  if (!firmwareZip || !entries.has(ENTRY_TYPE_CHANGE_LOG)) {
    throw new FileFormatError('unknown-format', 'UIHH lacks a firmware or change log entry');
  }
  return firmwareZip;
}

/** Entry layout: marker, type, u32 size, u32 CRC-32, data. Returns the data by type. */
async function readEntries(body: ReadableFile): Promise<Map<number, ReadableFile>> {
  const entries = new Map<number, ReadableFile>();
  let offset = 0;
  while (offset < body.sizeBytes) {
    const reader = new ByteReader(await readExactBytes(body, offset, ENTRY_HEADER_BYTES));
    const marker = reader.readUint8();
    const entryType = reader.readUint8();
    // With a repeated type, the band might install an entry other than the one that was checked.
    if (marker !== ENTRY_MARKER || entries.has(entryType)) {
      throw new FileFormatError('unknown-format', `Invalid UIHH entry: offset=${offset}`);
    }
    const section = { sizeBytes: reader.readUint32(), crc32: reader.readUint32() };
    entries.set(entryType, await openSection(body, offset + ENTRY_HEADER_BYTES, section));
    offset += ENTRY_HEADER_BYTES + section.sizeBytes;
  }
  return entries;
}

async function openSection(
  file: ReadableFile,
  offset: number,
  { sizeBytes, crc32 }: { sizeBytes: number; crc32: number },
): Promise<ReadableFile> {
  if (offset + sizeBytes > file.sizeBytes) {
    throw new FileFormatError('truncated', `UIHH section is truncated: sizeBytes=${sizeBytes}`);
  }
  const section = sliceFile(file, offset, sizeBytes);
  if ((await computeFileCrc32(section)) !== crc32) {
    throw new FileFormatError('checksum-failed', `UIHH section is damaged: offset=${offset}`);
  }
  return section;
}
