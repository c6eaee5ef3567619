const textEncoder = new TextEncoder();

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Little-endian. */
export function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8);
}

/** Little-endian. */
export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}

/** UTF-8 without U+0000, which a band reads as the end of the field. */
export function encodeText(text: string): Uint8Array {
  return textEncoder.encode(text.replaceAll('\0', ''));
}

export function encodeTerminatedText(text: string): Uint8Array {
  return Uint8Array.of(...encodeText(text), 0);
}
