import { type ByteReader, encodeUint16, joinBytes, parseBytes } from '../../bytes';

export const SINGLE_HEADER_BYTES = 4;
export const SLICE_HEADER_BYTES = 2;

/** Slice indexes start at 1, so index 0 marks every other packet. */
const CONTROL_PREFIX = encodeUint16(0);
const PACKET_TYPES = { announcement: 0, sliceStatus: 1, single: 2, singleStatus: 3 };
const SLICE_STATUSES = { complete: 0, ready: 1, rejected: 2, resend: 5 };
const SINGLE_MODES = { encrypted: 1, plaintext: 2 };
const SINGLE_STATUS_ACCEPTED = 0;

export type DataPacket =
  | { type: 'single'; isEncrypted: boolean; body: Uint8Array }
  | { type: 'announcement'; isEncrypted: boolean; sliceCount: number }
  | { type: 'slice'; sliceIndex: number; data: Uint8Array };

export interface StatusPacket {
  type: 'status';
  status: 'accepted' | keyof typeof SLICE_STATUSES;
  /** For `resend`; otherwise empty. */
  sliceIndexes: number[];
}

export function encodeSingle(body: Uint8Array, isEncrypted: boolean): Uint8Array {
  const mode = isEncrypted ? SINGLE_MODES.encrypted : SINGLE_MODES.plaintext;
  return joinBytes(CONTROL_PREFIX, PACKET_TYPES.single, mode, body);
}

export function encodeSingleAccepted(): Uint8Array {
  return joinBytes(CONTROL_PREFIX, PACKET_TYPES.singleStatus, SINGLE_STATUS_ACCEPTED);
}

export function encodeAnnouncement(sliceCount: number, isEncrypted: boolean): Uint8Array {
  const count = encodeUint16(sliceCount);
  return joinBytes(CONTROL_PREFIX, PACKET_TYPES.announcement, Number(isEncrypted), count);
}

export function encodeSlice(sliceIndex: number, data: Uint8Array): Uint8Array {
  return joinBytes(encodeUint16(sliceIndex), data);
}

export function encodeSliceStatus(
  status: keyof typeof SLICE_STATUSES,
  sliceIndexes: readonly number[] = [],
): Uint8Array {
  const indexes = sliceIndexes.map(encodeUint16);
  return joinBytes(CONTROL_PREFIX, PACKET_TYPES.sliceStatus, SLICE_STATUSES[status], ...indexes);
}

/** Returns undefined if `bytes` is truncated or of an unknown type. */
export function decodePacket(bytes: Uint8Array): DataPacket | StatusPacket | undefined {
  return parseBytes(bytes, readPacket);
}

function readPacket(reader: ByteReader): DataPacket | StatusPacket | undefined {
  const sliceIndex = reader.readUint16();
  if (sliceIndex > 0) return { type: 'slice', sliceIndex, data: reader.readRemainingBytes() };
  const packetType = reader.readUint8();
  const parameter = reader.readUint8();
  switch (packetType) {
    case PACKET_TYPES.single: {
      const isEncrypted = parameter === SINGLE_MODES.encrypted;
      return { type: 'single', isEncrypted, body: reader.readRemainingBytes() };
    }
    case PACKET_TYPES.singleStatus: {
      const status = parameter === SINGLE_STATUS_ACCEPTED ? 'accepted' : 'rejected';
      return { type: 'status', status, sliceIndexes: [] };
    }
    case PACKET_TYPES.announcement:
      return {
        type: 'announcement',
        isEncrypted: parameter !== 0,
        sliceCount: reader.readUint16(),
      };
    case PACKET_TYPES.sliceStatus:
      return readSliceStatus(parameter, reader);
    default:
      return undefined;
  }
}

function readSliceStatus(statusCode: number, reader: ByteReader): StatusPacket | undefined {
  const statuses = Object.keys(SLICE_STATUSES) as (keyof typeof SLICE_STATUSES)[];
  const status = statuses.find((name) => SLICE_STATUSES[name] === statusCode);
  const sliceIndexes: number[] = [];
  while (status === 'resend' && reader.remainingByteCount > 0) {
    sliceIndexes.push(reader.readUint16());
  }
  return status && { type: 'status', status, sliceIndexes };
}
