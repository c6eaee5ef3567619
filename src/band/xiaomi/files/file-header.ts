import type { ReadableFile } from '../../../platform/files';
import { ByteReader, decodeUtf8 } from '../../bytes';
import { FileFormatError } from '../../upload/file-format-error';
import { hasSignature, readExactBytes } from '../../upload/file-reader';

const WATCHFACE_SIGNATURE = Uint8Array.of(0x5a, 0xa5, 0x34, 0x12);
const FIRMWARE_SIGNATURE = Uint8Array.of(0x60, 0x5a, 0x5a, 0x7e);
const LOCALIZED_NAME_MARKER = Uint8Array.of(0xff, 0xff, 0xff, 0xff);
const SIGNATURE_BYTES = 4;

const WATCHFACE_OFFSETS = { versionCode: 0x04, preview: 0x20, id: 0x28, name: 0x68, end: 0xa8 };
const WATCHFACE_ID_PATTERN = /^[\w-]+$/;
/** The width and height, relative to the start of the preview. */
const PREVIEW_SIZE_FIELDS = { offset: 4, byteCount: 4 };
const FIRMWARE_VERSION_BYTES = 32;

export interface WatchfaceHeader {
  kind: 'watchface';
  watchfaceId: string;
  /** Null if the name is localized or empty. */
  name: string | null;
  versionCode: number;
  previewWidth: number;
  previewHeight: number;
}

type FileHeader = WatchfaceHeader | { kind: 'firmware'; version: string };

/** Resolves null for a file with neither signature. Rejects with a FileFormatError. */
export async function readFileHeader(file: ReadableFile): Promise<FileHeader | null> {
  const signature = await file.readBytes(0, SIGNATURE_BYTES);
  if (hasSignature(signature, 0, WATCHFACE_SIGNATURE)) return readWatchfaceHeader(file);
  if (!hasSignature(signature, 0, FIRMWARE_SIGNATURE)) return null;
  const versionField = await readExactBytes(file, SIGNATURE_BYTES, FIRMWARE_VERSION_BYTES);
  return { kind: 'firmware', version: decodePaddedText(versionField) };
}

async function readWatchfaceHeader(file: ReadableFile): Promise<WatchfaceHeader> {
  const offsets = WATCHFACE_OFFSETS;
  const header = await readExactBytes(file, 0, offsets.end);
  const readUint32 = (offset: number) => new ByteReader(header.subarray(offset)).readUint32();
  const watchfaceId = decodePaddedText(header.subarray(offsets.id, offsets.name));
  const previewOffset = readUint32(offsets.preview);
  if (!WATCHFACE_ID_PATTERN.test(watchfaceId) || previewOffset < offsets.end) {
    const message = `Invalid watchfaceId or previewOffset: previewOffset=${previewOffset}`;
    throw new FileFormatError('unknown-format', message);
  }
  const { offset, byteCount } = PREVIEW_SIZE_FIELDS;
  const preview = new ByteReader(await readExactBytes(file, previewOffset + offset, byteCount));
  const isLocalized = hasSignature(header, offsets.name, LOCALIZED_NAME_MARKER);
  return {
    kind: 'watchface',
    watchfaceId,
    name: isLocalized ? null : decodePaddedText(header.subarray(offsets.name)) || null,
    versionCode: readUint32(offsets.versionCode),
    previewWidth: preview.readUint16(),
    previewHeight: preview.readUint16(),
  };
}

function decodePaddedText(field: Uint8Array): string {
  const paddingOffset = field.indexOf(0);
  return decodeUtf8(paddingOffset < 0 ? field : field.subarray(0, paddingOffset));
}
