const textDecoder = new TextDecoder('utf-8', { fatal: true });

/** Reads little-endian fields in order. Throws on a truncated field or invalid UTF-8. */
export class PayloadReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(byteCount = this.remainingCount): Uint8Array {
    if (byteCount > this.remainingCount) {
      throw new RangeError(`Field is truncated: offset=${this.offset}, byteCount=${byteCount}`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readUint(byteCount: number): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  readText(byteCount = this.remainingCount): string {
    return textDecoder.decode(this.readBytes(byteCount));
  }

  readTerminatedText(): string {
    const terminatorIndex = this.bytes.indexOf(0, this.offset);
    if (terminatorIndex < 0) throw new RangeError(`Text has no terminator: offset=${this.offset}`);
    return this.readText(terminatorIndex + 1 - this.offset).slice(0, -1);
  }

  assertEnd(): void {
    if (this.remainingCount > 0) {
      throw new RangeError(`Payload has trailing bytes: remainingCount=${this.remainingCount}`);
    }
  }
}
