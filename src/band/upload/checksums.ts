import { buf as updateSignedCrc32 } from 'crc-32';

import type { ReadableFile } from '../../platform/files';
import { forEachChunk } from './file-reader';

const CRC16_INITIAL_VALUE = 0xffff;

/** CRC-16/CCITT-FALSE. The shifts apply the polynomial 0x1021 to a whole byte at once. */
export function updateCrc16(bytes: Uint8Array, previousCrc = CRC16_INITIAL_VALUE): number {
  return bytes.reduce((crc, byte) => {
    const highByte = (crc >> 8) ^ byte;
    const quotient = highByte ^ (highByte >> 4);
    return ((crc << 8) ^ (quotient << 12) ^ (quotient << 5) ^ quotient) & 0xffff;
  }, previousCrc);
}

/** The CRC-32 of zlib, as an unsigned integer. */
export function updateCrc32(bytes: Uint8Array, previousCrc = 0): number {
  return updateSignedCrc32(bytes, previousCrc) >>> 0;
}

export function computeFileCrc16(file: ReadableFile): Promise<number> {
  return computeFileCrc(file, updateCrc16);
}

export function computeFileCrc32(file: ReadableFile): Promise<number> {
  return computeFileCrc(file, updateCrc32);
}

async function computeFileCrc(
  file: ReadableFile,
  updateCrc: (bytes: Uint8Array, previousCrc?: number) => number,
): Promise<number> {
  let crc = updateCrc(new Uint8Array());
  await forEachChunk(file, (chunk) => {
    crc = updateCrc(chunk, crc);
  });
  return crc;
}
