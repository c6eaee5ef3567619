import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { concatBytes } from '@noble/ciphers/utils.js';

const textDecoder = new TextDecoder('utf-8', { fatal: true });

/** A number is a varint, and a list of fields is a nested message. */
export type WireField = readonly [
  fieldNumber: number,
  value: number | string | Uint8Array | WireField[],
];

const UNSUPPORTED_STATUS_FIELD: WireField = [100, 1];

function buildFields(fields: readonly WireField[]): Uint8Array {
  const writer = new BinaryWriter();
  for (const [fieldNumber, value] of fields) {
    const isVarint = typeof value === 'number';
    writer.tag(fieldNumber, isVarint ? WireType.Varint : WireType.LengthDelimited);
    if (isVarint) writer.uint32(value);
    else if (typeof value === 'string') writer.string(value);
    else writer.bytes(Array.isArray(value) ? buildFields(value) : value);
  }
  return writer.finish();
}

/** `commandId` is `service/command`. */
export function buildMessage(commandId: string, ...payload: WireField[]): Uint8Array {
  const [service = 0, command = 0] = commandId.split('/').map(Number);
  const payloadFields: WireField[] = payload.length > 0 ? [[service + 2, payload]] : [];
  return buildFields([[1, service], [2, command], ...payloadFields]);
}

export function buildUnsupportedStatus(commandId: string): Uint8Array {
  return concatBytes(buildMessage(commandId), buildFields([UNSUPPORTED_STATUS_FIELD]));
}

/** One level of a message from the phone. Reading an absent field throws, as proto2 requires. */
export class WireMessage {
  private readonly fields: { fieldNumber: number; value: number | Uint8Array }[] = [];

  constructor(bytes: Uint8Array = new Uint8Array()) {
    const reader = new BinaryReader(bytes);
    while (reader.pos < reader.len) {
      const [fieldNumber, wireType] = reader.tag();
      if (fieldNumber < (this.fields.at(-1)?.fieldNumber ?? 0)) {
        throw new Error(`Fields are not in ascending order: fieldNumber=${fieldNumber}`);
      }
      this.fields.push({ fieldNumber, value: readValue(reader, wireType) });
    }
  }

  hasField(fieldNumber: number): boolean {
    return this.listValues(fieldNumber).length > 0;
  }

  readNumbers(fieldNumber: number): number[] {
    return this.listValues(fieldNumber).filter((value) => typeof value === 'number');
  }

  readNumber(fieldNumber: number, maxValue = Infinity): number {
    const value = requireValue(this.readNumbers(fieldNumber), fieldNumber);
    if (value > maxValue)
      throw new RangeError(`Field ${fieldNumber} exceeds ${maxValue}: ${value}`);
    return value;
  }

  readZigzag(fieldNumber: number): number {
    const value = this.readNumber(fieldNumber);
    return (value >>> 1) ^ -(value & 1);
  }

  readBytes(fieldNumber: number): Uint8Array {
    return requireValue(this.listContents(fieldNumber), fieldNumber);
  }

  readText(fieldNumber: number): string {
    return textDecoder.decode(this.readBytes(fieldNumber));
  }

  readTexts(fieldNumber: number): string[] {
    return this.listContents(fieldNumber).map((bytes) => textDecoder.decode(bytes));
  }

  readMessage(fieldNumber: number): WireMessage {
    return new WireMessage(this.readBytes(fieldNumber));
  }

  readMessages(fieldNumber: number): WireMessage[] {
    return this.listContents(fieldNumber).map((bytes) => new WireMessage(bytes));
  }

  private listContents(fieldNumber: number): Uint8Array[] {
    return this.listValues(fieldNumber).filter((value) => typeof value !== 'number');
  }

  private listValues(fieldNumber: number): (number | Uint8Array)[] {
    return this.fields
      .filter((field) => field.fieldNumber === fieldNumber)
      .map(({ value }) => value);
  }
}

function readValue(reader: BinaryReader, wireType: WireType): number | Uint8Array {
  if (wireType === WireType.Varint) return reader.uint32();
  if (wireType === WireType.Bit32) return reader.float();
  if (wireType === WireType.LengthDelimited) return reader.bytes();
  throw new Error(`Unexpected wireType: ${wireType}`);
}

function requireValue<Value>([value]: Value[], fieldNumber: number): Value {
  if (value === undefined) throw new Error(`Required field is absent: fieldNumber=${fieldNumber}`);
  return value;
}
