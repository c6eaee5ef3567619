import { concatBytes } from '@noble/ciphers/utils.js';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** Concatenates `parts`. A number is one byte, and a negative one is in two's complement. */
export function joinBytes(...parts: readonly (number | Uint8Array)[]): Uint8Array {
  return concatBytes(
    ...parts.map((part) => (typeof part === 'number' ? Uint8Array.of(part) : part)),
  );
}

/** Returns views of `chunkSize` bytes each. The last one may be shorter. */
export function splitBytes(bytes: Uint8Array, chunkSize: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, chunkIndex) =>
    bytes.subarray(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Little-endian. A negative `value` is written in two's complement. */
export function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8);
}

/** Little-endian. A negative `value` is written in two's complement. */
export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8, value >> 16, value >> 24);
}

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}

/** NUL-terminated UTF-8. U+0000 is removed from `text`, since it would end the field early. */
export function encodeCString(text: string): Uint8Array {
  return encodeUtf8(`${text.replaceAll('\0', '')}\0`);
}

/** Reads little-endian fields in sequence. A read past the end throws a RangeError. */
export class ByteReader {
  private offset = 0;
  private readonly view: DataView;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  readUint8(): number {
    return this.view.getUint8(this.advanceOffset(1));
  }

  readInt8(): number {
    return this.view.getInt8(this.advanceOffset(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.advanceOffset(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.advanceOffset(4), true);
  }

  /** Returns a view, not a copy. */
  readBytes(byteCount: number): Uint8Array {
    const startOffset = this.advanceOffset(byteCount);
    return this.bytes.subarray(startOffset, this.offset);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.remainingByteCount);
  }

  /** Reads NUL-terminated UTF-8. */
  readCString(): string {
    const terminatorOffset = this.bytes.indexOf(0, this.offset);
    if (terminatorOffset < 0) throw new RangeError(`Unterminated string: offset=${this.offset}`);
    const text = decodeUtf8(this.readBytes(terminatorOffset - this.offset));
    this.skipBytes(1);
    return text;
  }

  skipBytes(byteCount: number): void {
    this.advanceOffset(byteCount);
  }

  /** Returns the previous offset. */
  private advanceOffset(byteCount: number): number {
    if (byteCount < 0 || byteCount > this.remainingByteCount) {
      throw new RangeError(
        `Read out of bounds: offset=${this.offset}, byteCount=${byteCount}, length=${this.bytes.length}`,
      );
    }
    this.offset += byteCount;
    return this.offset - byteCount;
  }
}

/** Returns the result of `readFields`, or undefined if `bytes` ends before its last field. */
export function parseBytes<Result>(
  bytes: Uint8Array,
  readFields: (reader: ByteReader) => Result,
): Result | undefined {
  try {
    return readFields(new ByteReader(bytes));
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}
