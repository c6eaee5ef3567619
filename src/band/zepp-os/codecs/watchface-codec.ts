import { encodeUint32, joinBytes } from '../../bytes';
import type { ServiceCodec } from './service-codec';

const OPCODE_LIST = 0x06;
const OPCODE_SELECT = 0x07;
const OPCODE_CURRENT = 0x0a;
const STATUS_SUCCESS = 0x01;

export const WATCHFACE_LIST_REQUEST = Uint8Array.of(0x05);
export const CURRENT_WATCHFACE_REQUEST = Uint8Array.of(0x09);

type WatchfaceMessage =
  { type: 'watchface-list'; ids: number[] } | { type: 'watchface-current'; id: number };

export const WATCHFACE_CODEC: ServiceCodec<WatchfaceMessage> = {
  endpoint: 0x0023,
  readMessage(opcode, reader) {
    if (opcode === OPCODE_CURRENT) return { type: 'watchface-current', id: reader.readUint32() };
    if (opcode !== OPCODE_LIST || reader.readUint8() !== STATUS_SUCCESS) return undefined;
    const ids = Array.from({ length: reader.readUint8() }, () => reader.readUint32());
    return { type: 'watchface-list', ids };
  },
};

export function encodeWatchfaceSelection(watchfaceId: number): Uint8Array {
  return joinBytes(OPCODE_SELECT, encodeUint32(watchfaceId));
}
