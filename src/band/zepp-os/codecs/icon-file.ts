import { encodeUint16, encodeUint32, encodeUtf8, joinBytes } from '../../bytes';
import type { TransferFile } from './file-transfer-codec';
import type { IconRequest } from './notification-codec';

const RGB565_FORMAT_NAMES: Readonly<Record<number, string>> = {
  0x04: 'TGA_RGB565_GCNANOLITE',
  0x08: 'TGA_RGB565_DAVE2D',
  0x0a: 'TGA_RGB565_MHS002SNEMAP',
};

// Wider than either band's screen. It bounds the memory that a corrupt request can claim.
const MAX_SIDE_PIXELS = 256;

const TGA_IMAGE_ID_BYTES = 46;
const TGA_TYPE_TRUE_COLOR = 0x02;
const TGA_BITS_PER_PIXEL = 16;
const TGA_ORIGIN_TOP = 0x20;

export function isSupportedIconRequest({ format, width, height }: IconRequest): boolean {
  const hasValidSize = [width, height].every((side) => side > 0 && side <= MAX_SIDE_PIXELS);
  return hasValidSize && format in RGB565_FORMAT_NAMES;
}

/** `pixels` holds one little-endian RGB565 value per pixel, rows from the top. */
export function createIconFile(request: IconRequest, pixels: Uint8Array): TransferFile {
  const { appId, format, width, height } = request;
  const formatName = RGB565_FORMAT_NAMES[format] ?? '';
  return {
    // The band does not decode percent escapes, and `appId` is the value that it sent.
    url: `notification://logo?app_id=${appId}&width=${width}&height=${height}&format=${formatName}`,
    name: `logo_${appId.replaceAll('.', '_')}.tga`,
    bytes: joinBytes(encodeTgaHeader(width, height), pixels),
  };
}

/** An uncompressed TGA without a colour map. Zepp OS expects `SOMH` and the width as image ID. */
function encodeTgaHeader(width: number, height: number): Uint8Array {
  const imageId = new Uint8Array(TGA_IMAGE_ID_BYTES);
  imageId.set(joinBytes(encodeUtf8('SOMH'), encodeUint32(width)));
  return joinBytes(
    TGA_IMAGE_ID_BYTES,
    0x00,
    TGA_TYPE_TRUE_COLOR,
    new Uint8Array(9),
    encodeUint16(width),
    encodeUint16(height),
    TGA_BITS_PER_PIXEL,
    TGA_ORIGIN_TOP,
    imageId,
  );
}
