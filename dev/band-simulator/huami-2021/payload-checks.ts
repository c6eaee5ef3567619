import type { PayloadReader } from '../huami-common/payload-reader';

export function assertBytes(reader: PayloadReader, ...expectedBytes: number[]): void {
  const bytes = reader.readBytes(expectedBytes.length);
  if (bytes.join() !== expectedBytes.join()) {
    throw new RangeError(`Expected bytes ${expectedBytes.join()}, received ${bytes.join()}`);
  }
}

export function assertZeros(reader: PayloadReader, byteCount = reader.remainingCount): void {
  if (reader.readBytes(byteCount).some((byte) => byte !== 0)) {
    throw new RangeError(`Padding is not zero: byteCount=${byteCount}`);
  }
}

export function readBoundedByte(reader: PayloadReader, maxValue: number): number {
  const value = reader.readUint(1);
  if (value > maxValue) throw new RangeError(`Byte must be at most ${maxValue}, received ${value}`);
  return value;
}
