import { type ByteReader, encodeUint16, joinBytes, parseBytes } from '../../bytes';
import { type FrameParseResult, FrameScanner } from './frame-scanner';

const PREAMBLE = Uint8Array.of(0xba, 0xdc, 0xfe);
const TERMINATOR = 0xef;
/** The length field counts the opcode, serial number and content type too. */
const CONTENT_PREFIX_BYTES = 3;
const FRAME_OVERHEAD_BYTES = 11;

export interface SppV1Frame {
  channel: number;
  flags: number;
  opcode: number;
  serialNumber: number;
  contentType: number;
  content: Uint8Array;
}

export function encodeSppV1Frame(frame: SppV1Frame): Uint8Array {
  const { channel, flags, opcode, serialNumber, contentType, content } = frame;
  const length = encodeUint16(content.length + CONTENT_PREFIX_BYTES);
  const header = joinBytes(PREAMBLE, channel, flags, length);
  return joinBytes(header, opcode, serialNumber, contentType, content, TERMINATOR);
}

function readFrame(reader: ByteReader): FrameParseResult<SppV1Frame> {
  reader.skipBytes(PREAMBLE.length);
  const channel = reader.readUint8();
  const flags = reader.readUint8();
  const contentLength = reader.readUint16() - CONTENT_PREFIX_BYTES;
  if (contentLength < 0) return 'invalid';
  const opcode = reader.readUint8();
  const serialNumber = reader.readUint8();
  const contentType = reader.readUint8();
  const content = reader.readBytes(contentLength);
  if (reader.readUint8() !== TERMINATOR) return 'invalid';
  const frame = { channel, flags, opcode, serialNumber, contentType, content };
  return { frame, byteCount: FRAME_OVERHEAD_BYTES + contentLength };
}

export function createSppV1FrameScanner(): FrameScanner<SppV1Frame> {
  return new FrameScanner(PREAMBLE, (bytes) => parseBytes(bytes, readFrame) ?? 'incomplete');
}
