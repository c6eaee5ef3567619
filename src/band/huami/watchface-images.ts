import { BinaryReader } from '@bufbuild/protobuf/wire';

import type { ReadableFile } from '../../platform/files';
import { ByteReader } from '../bytes';
import { FileFormatError } from '../upload/file-format-error';
import { hasSignature, readExactBytes } from '../upload/file-reader';

export interface ImageSize {
  widthPixels: number;
  heightPixels: number;
}

const HMDIAL_HEADER_BYTES = 40;
const UIHH_HEADER_BYTES = 87;

// The index is a protobuf message. Its first field holds the parameter length and the image count.
const TAG_SUMMARY = 0x0a;
const TAG_PARAMETER_LENGTH = 0x08;
const TAG_IMAGE_COUNT = 0x10;
const MAX_SUMMARY_BYTES = 24;

const MAX_IMAGE_COUNT = 4_096;
const OFFSET_BYTES = 4;
const IMAGE_HEADER_BYTES = 12;
const FORMAT_WIDE_DIMENSIONS = 0xffff;

/**
 * Returns the size of each image in an HMDIAL or UIHH watchface, and none if its content has another
 * layout, as a compressed watchface does. Throws `truncated` if an image is missing.
 */
export async function readImageSizes(file: ReadableFile): Promise<ImageSize[]> {
  const isUihh = hasSignature(await file.readBytes(0, 4), 0, 'UIHH');
  const headerLength = isUihh ? UIHH_HEADER_BYTES : HMDIAL_HEADER_BYTES;
  const header = new ByteReader(await readExactBytes(file, 0, headerLength + MAX_SUMMARY_BYTES));
  header.skipBytes(headerLength - 4);
  const indexLength = header.readUint32();
  const summary = decodeSummary(header.readRemainingBytes());
  if (!summary) return [];
  const { parameterLength, imageCount } = summary;
  if (imageCount > MAX_IMAGE_COUNT) {
    throw new FileFormatError('unknown-format', `Too many images: imageCount=${imageCount}`);
  }

  const tableOffset = headerLength + indexLength + parameterLength;
  const tableSize = imageCount * OFFSET_BYTES;
  const table = new ByteReader(await readExactBytes(file, tableOffset, tableSize));
  const imageSizes: ImageSize[] = [];
  while (table.remainingByteCount > 0) {
    const imageOffset = tableOffset + tableSize + table.readUint32();
    const imageSize = decodeImageSize(await readExactBytes(file, imageOffset, IMAGE_HEADER_BYTES));
    if (imageSize) imageSizes.push(imageSize);
  }
  return imageSizes;
}

function decodeSummary(bytes: Uint8Array): { parameterLength: number; imageCount: number } | null {
  if (bytes[0] !== TAG_SUMMARY || bytes[2] !== TAG_PARAMETER_LENGTH) return null;
  const reader = new BinaryReader(bytes.subarray(3));
  try {
    const parameterLength = reader.uint32();
    if (reader.uint32() !== TAG_IMAGE_COUNT) return null;
    return { parameterLength, imageCount: reader.uint32() };
  } catch (error) {
    throw new FileFormatError('unknown-format', 'Invalid varint in the index', { cause: error });
  }
}

/** Layout: "BM", format, width, height. */
function decodeImageSize(imageHeader: Uint8Array): ImageSize | null {
  if (!hasSignature(imageHeader, 0, 'BM')) return null;
  const reader = new ByteReader(imageHeader.subarray(2));
  return reader.readUint16() === FORMAT_WIDE_DIMENSIONS
    ? { widthPixels: reader.readUint32(), heightPixels: reader.readUint32() }
    : { widthPixels: reader.readUint16(), heightPixels: reader.readUint16() };
}
