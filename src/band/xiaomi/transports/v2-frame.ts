import { type ByteReader, encodeUint16, joinBytes, parseBytes } from '../../bytes';
import { type FrameParseResult, FrameScanner } from './frame-scanner';

export const FRAME_TYPES = { nack: 0, ack: 1, linkControl: 2, data: 3 };
export const LINK_OPCODES = { startRequest: 1, startResponse: 2, stopRequest: 3 };
export const SEQUENCE_MODULUS = 256;

const PREAMBLE = Uint8Array.of(0xa5, 0xa5);
const HEADER_BYTES = 8;
const FRAME_TYPE_MASK = 0x0f;
const FLAG_UNSEQUENCED = 0x10;
const CRC_POLYNOMIAL = 0xa001;

const LINK_KEYS = { version: 1, maxPayloadBytes: 2, windowSize: 3, timeoutMs: 4 };
export const PHONE_LINK_PARAMETERS = { maxPayloadBytes: 64_512, windowSize: 32, timeoutMs: 10_000 };

export interface V2Frame {
  frameType: number;
  /** The frame takes no acknowledgement and no sequence number. */
  isUnsequenced: boolean;
  sequenceNumber: number;
  payload: Uint8Array;
}

export interface LinkControl {
  opcode: number;
  maxPayloadBytes: number;
  windowSize: number;
}

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
  }
  return crc;
});

/** CRC-16/ARC. */
function computeCrc(bytes: Uint8Array): number {
  return bytes.reduce((crc, byte) => (crc >>> 8) ^ (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0), 0);
}

export function encodeV2Frame(
  frameType: number,
  sequenceNumber: number,
  payload: Uint8Array = new Uint8Array(),
): Uint8Array {
  const crc = encodeUint16(computeCrc(payload));
  return joinBytes(PREAMBLE, frameType, sequenceNumber, encodeUint16(payload.length), crc, payload);
}

function readFrame(reader: ByteReader): FrameParseResult<V2Frame> {
  reader.skipBytes(PREAMBLE.length);
  const typeByte = reader.readUint8();
  const frameType = typeByte & FRAME_TYPE_MASK;
  if (frameType > FRAME_TYPES.data) return 'invalid';
  const sequenceNumber = reader.readUint8();
  const payloadLength = reader.readUint16();
  const crc = reader.readUint16();
  const payload = reader.readBytes(payloadLength);
  if (computeCrc(payload) !== crc) return 'invalid';
  const isUnsequenced = (typeByte & FLAG_UNSEQUENCED) !== 0;
  const frame = { frameType, isUnsequenced, sequenceNumber, payload };
  return { frame, byteCount: HEADER_BYTES + payloadLength };
}

export function createV2FrameScanner(): FrameScanner<V2Frame> {
  return new FrameScanner(PREAMBLE, (bytes) => parseBytes(bytes, readFrame) ?? 'incomplete');
}

export function encodeLinkStartRequest(): Uint8Array {
  const encodeParameter = (key: number, value: Uint8Array) =>
    joinBytes(key, encodeUint16(value.length), value);
  const { maxPayloadBytes, windowSize, timeoutMs } = PHONE_LINK_PARAMETERS;
  const payload = joinBytes(
    LINK_OPCODES.startRequest,
    encodeParameter(LINK_KEYS.version, Uint8Array.of(1, 0, 0)),
    encodeParameter(LINK_KEYS.maxPayloadBytes, encodeUint16(maxPayloadBytes)),
    encodeParameter(LINK_KEYS.windowSize, encodeUint16(windowSize)),
    encodeParameter(LINK_KEYS.timeoutMs, encodeUint16(timeoutMs)),
  );
  return encodeV2Frame(FRAME_TYPES.linkControl, 0, payload);
}

/** Returns undefined if `payload` is truncated. An absent parameter reads as 0. */
export function decodeLinkControl(payload: Uint8Array): LinkControl | undefined {
  return parseBytes(payload, (reader) => {
    const opcode = reader.readUint8();
    const values = new Map<number, number>();
    while (reader.remainingByteCount > 0) {
      const key = reader.readUint8();
      const [lowByte = 0, highByte = 0] = reader.readBytes(reader.readUint16());
      values.set(key, lowByte | (highByte << 8));
    }
    return {
      opcode,
      maxPayloadBytes: values.get(LINK_KEYS.maxPayloadBytes) ?? 0,
      windowSize: values.get(LINK_KEYS.windowSize) ?? 0,
    };
  });
}
