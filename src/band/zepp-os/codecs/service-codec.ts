import { type ByteReader, parseBytes } from '../../bytes';

/** The endpoint of one Zepp OS service, and the parser of the messages that the band sends on it. */
export interface ServiceCodec<Message = unknown> {
  endpoint: number;
  /** Returns undefined for an unknown opcode or an invalid value. */
  readMessage?: (opcode: number, reader: ByteReader) => Message | undefined;
}

/** Returns undefined for a payload that is unknown, invalid or truncated. */
export function decodeMessage<Message>(
  codec: ServiceCodec<Message>,
  payload: Uint8Array,
): Message | undefined {
  return parseBytes(payload, (reader) => codec.readMessage?.(reader.readUint8(), reader));
}

export function decodeAck(payload: Uint8Array): { opcode: number; status: number } | undefined {
  return parseBytes(payload, (reader) => ({
    opcode: reader.readUint8(),
    status: reader.readUint8(),
  }));
}
