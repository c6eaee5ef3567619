import { str as computeCrc32 } from 'crc-32';

/** An unsigned checksum that identifies content in storage without its text. */
export function computeFingerprint(...parts: readonly (string | number | null)[]): number {
  return computeCrc32(parts.join('\u0000')) >>> 0;
}
