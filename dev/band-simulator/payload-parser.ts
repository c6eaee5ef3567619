const textDecoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

/**
 * The simulator's strict little-endian parser, independent of the app's. Each exception becomes a
 * protocol violation: a missing or extra byte, a wrong constant, or invalid UTF-8.
 */
export class PayloadParser {
  constructor(private remainingBytes: Uint8Array) {}

  readBytes(byteCount = this.remainingBytes.length): Uint8Array {
    const bytes = this.remainingBytes.slice(0, byteCount);
    if (bytes.length < byteCount) {
      throw new Error(`Payload is truncated: expected ${byteCount} bytes, found ${bytes.length}`);
    }
    this.remainingBytes = this.remainingBytes.subarray(byteCount);
    return bytes;
  }

  readUint8(maxValue = 0xff): number {
    const value = this.readInteger(1);
    if (value > maxValue) throw new Error(`Byte must be at most ${maxValue}, received ${value}`);
    return value;
  }

  readBoolean(): boolean {
    return this.readUint8(1) === 1;
  }

  readUint16(): number {
    return this.readInteger(2);
  }

  readUint32(): number {
    return this.readInteger(4);
  }

  readText(byteCount: number): string {
    return textDecoder.decode(this.readBytes(byteCount));
  }

  readTerminatedText(): string {
    const byteCount = this.remainingBytes.indexOf(0);
    if (byteCount < 0) throw new Error('String has no terminator');
    return this.readText(byteCount + 1).slice(0, -1);
  }

  expectBytes(...expectedBytes: number[]): void {
    const bytes = this.readBytes(expectedBytes.length);
    if (bytes.join() !== expectedBytes.join()) {
      throw new Error(`Expected bytes ${expectedBytes.join()}, received ${bytes.join()}`);
    }
  }

  expectZeros(byteCount = this.remainingBytes.length): void {
    if (this.readBytes(byteCount).some((byte) => byte !== 0)) {
      throw new Error(`Expected ${byteCount} zero bytes`);
    }
  }

  expectEnd(): void {
    const byteCount = this.remainingBytes.length;
    if (byteCount > 0) throw new Error(`Payload has trailing bytes: byteCount=${byteCount}`);
  }

  private readInteger(byteCount: number): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }
}
