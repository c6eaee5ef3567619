import { concatBytes } from '@noble/ciphers/utils.js';

/** A number is one byte, and a string is NUL-terminated UTF-8. */
export type PayloadField = number | string | Uint8Array;

const textEncoder = new TextEncoder();

export function buildPayload(...fields: PayloadField[]): Uint8Array {
  return concatBytes(...fields.map(encodeField));
}

export function toLittleEndian(value: number, byteCount: 2 | 4): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, byteIndex) => value >>> (byteIndex * 8));
}

function encodeField(field: PayloadField): Uint8Array {
  if (typeof field === 'number') return Uint8Array.of(field);
  return typeof field === 'string' ? textEncoder.encode(`${field}\0`) : field;
}
