import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';

import { decodeUtf8, encodeUtf8 } from '../../bytes';

/** A value that writes its own tag and content, for the types that a plain value cannot express. */
type FieldWriter = (writer: BinaryWriter, fieldNumber: number) => void;

type FieldValue = number | boolean | string | Uint8Array | FieldWriter | Fields;

/** Values by field number. A number is a varint, an array is repeated, and undefined is omitted. */
export interface Fields {
  [fieldNumber: number]: FieldValue | readonly FieldValue[] | undefined;
}

export function toZigzagField(value: number): FieldWriter {
  return (writer, fieldNumber) => writer.tag(fieldNumber, WireType.Varint).sint32(value);
}

export function toFloatField(value: number): FieldWriter {
  return (writer, fieldNumber) => writer.tag(fieldNumber, WireType.Bit32).float(value);
}

/** Writes zero and empty values too, in ascending field order, as the band requires. */
export function encodeFields(fields: Fields): Uint8Array {
  const writer = new BinaryWriter();
  for (const fieldNumber of Object.keys(fields).map(Number)) {
    for (const value of [fields[fieldNumber] ?? []].flat()) writeField(writer, fieldNumber, value);
  }
  return writer.finish();
}

function writeField(writer: BinaryWriter, fieldNumber: number, value: FieldValue): void {
  if (typeof value === 'function') {
    value(writer, fieldNumber);
  } else if (typeof value === 'number' || typeof value === 'boolean') {
    writer.tag(fieldNumber, WireType.Varint).uint32(Number(value));
  } else {
    writer.tag(fieldNumber, WireType.LengthDelimited).bytes(encodeContent(value));
  }
}

function encodeContent(value: string | Uint8Array | Fields): Uint8Array {
  if (typeof value === 'string') return encodeUtf8(value);
  return ArrayBuffer.isView(value) ? value : encodeFields(value);
}

/** One level of a protobuf message. An absent field reads as 0 or empty. */
export class FieldReader {
  private readonly varints = new Map<number, number>();
  private readonly contents = new Map<number, Uint8Array[]>();

  /** Throws if `bytes` is not a complete protobuf message. */
  constructor(bytes: Uint8Array) {
    const reader = new BinaryReader(bytes);
    while (reader.pos < reader.len) {
      const [fieldNumber, wireType] = reader.tag();
      if (wireType === WireType.Varint) {
        this.varints.set(fieldNumber, reader.uint32());
      } else if (wireType === WireType.LengthDelimited) {
        const values = this.listBytes(fieldNumber);
        values.push(reader.bytes());
        this.contents.set(fieldNumber, values);
      } else {
        reader.skip(wireType, fieldNumber);
      }
    }
  }

  hasField(fieldNumber: number): boolean {
    return this.varints.has(fieldNumber) || this.contents.has(fieldNumber);
  }

  getNumber(fieldNumber: number): number {
    return this.varints.get(fieldNumber) ?? 0;
  }

  getBoolean(fieldNumber: number): boolean {
    return this.getNumber(fieldNumber) !== 0;
  }

  getBytes(fieldNumber: number): Uint8Array {
    return this.listBytes(fieldNumber).at(-1) ?? new Uint8Array();
  }

  getString(fieldNumber: number): string {
    return decodeUtf8(this.getBytes(fieldNumber));
  }

  getMessage(fieldNumber: number): FieldReader {
    return new FieldReader(this.getBytes(fieldNumber));
  }

  listStrings(fieldNumber: number): string[] {
    return this.listBytes(fieldNumber).map(decodeUtf8);
  }

  listMessages(fieldNumber: number): FieldReader[] {
    return this.listBytes(fieldNumber).map((bytes) => new FieldReader(bytes));
  }

  private listBytes(fieldNumber: number): Uint8Array[] {
    return this.contents.get(fieldNumber) ?? [];
  }
}
