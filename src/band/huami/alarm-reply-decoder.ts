import type { BandAlarmSlot } from '../band-adapter';
import { type ByteReader, joinBytes, parseBytes } from '../bytes';
import { FLAG_ALARM_ENABLED, REPEAT_MASK_ONCE } from './alarm-encoder';
import { FRAME_POSITIONS } from './chunked-framing';

// The first two bytes of each reply, as a little-endian integer.
const SLOT_STATE_REPLY = 0x0d10;
const LIST_FRAME = 0x0180;

const STATUS_SUCCESS = 0x01;
const LIST_TYPE_ALARMS = 0x01;
const FLAG_SLOT_ENABLED = 0x10;
const SLOT_INDEX_MASK = 0x0f;
const RECORD_BYTES = 4;
const MAX_LIST_BYTES = 1 + (SLOT_INDEX_MASK + 1) * RECORD_BYTES;

export interface AlarmReply {
  hasTimes: boolean;
  slots: BandAlarmSlot[];
}

/** Decodes the replies to both alarm queries, and joins the frames of the longer one. */
export class AlarmReplyDecoder {
  private partialList: { bytes: Uint8Array; frameCount: number } | null = null;

  /** Returns undefined for an incomplete, malformed or unrelated reply. */
  decodeFrame(frame: Uint8Array): AlarmReply | undefined {
    return parseBytes(frame, (reader) => {
      const replyType = reader.readUint16();
      if (replyType === SLOT_STATE_REPLY) return readSlotStates(reader);
      return replyType === LIST_FRAME ? this.readListFrame(reader) : undefined;
    });
  }

  private readListFrame(reader: ByteReader): AlarmReply | undefined {
    const position = reader.readUint8();
    const frameIndex = reader.readUint8();
    if (position === FRAME_POSITIONS.first || position === FRAME_POSITIONS.only) {
      const [listType] = reader.readBytes(4);
      const isAlarmList = listType === LIST_TYPE_ALARMS;
      this.partialList = isAlarmList ? { bytes: new Uint8Array(), frameCount: 0 } : null;
    }
    if (this.partialList?.frameCount !== frameIndex) return undefined;

    const bytes = joinBytes(this.partialList.bytes, reader.readRemainingBytes());
    this.partialList = null;
    if (bytes.length > MAX_LIST_BYTES) return undefined;
    if (position === FRAME_POSITIONS.last || position === FRAME_POSITIONS.only) {
      return parseBytes(bytes, readAlarmList);
    }
    this.partialList = { bytes, frameCount: frameIndex + 1 };
    return undefined;
  }
}

/** Layout: status, 5 unknown bytes, slot count, then one byte per slot. */
function readSlotStates(reader: ByteReader): AlarmReply | undefined {
  if (reader.readUint8() !== STATUS_SUCCESS) return undefined;
  reader.skipBytes(5);
  const slots = Array.from(reader.readBytes(reader.readUint8()), (slotByte) => ({
    hasTime: false as const,
    slotIndex: slotByte & SLOT_INDEX_MASK,
    isEnabled: (slotByte & FLAG_SLOT_ENABLED) !== 0,
  }));
  return { hasTimes: false, slots };
}

/** Layout: 1 unknown byte, then records in the layout of `encodeAlarm` without its command. */
function readAlarmList(reader: ByteReader): AlarmReply | undefined {
  reader.skipBytes(1);
  const slots: BandAlarmSlot[] = [];
  while (reader.remainingByteCount > 0) {
    const slotByte = reader.readUint8();
    const hour = reader.readUint8();
    const minute = reader.readUint8();
    const repeatMask = reader.readUint8();
    if (hour > 23 || minute > 59) return undefined;
    const isEnabled = (slotByte & FLAG_ALARM_ENABLED) !== 0;
    const isDeleted = !isEnabled && repeatMask === 0;
    if (isDeleted) continue;
    const slotIndex = slotByte & SLOT_INDEX_MASK;
    const weekdayMask = repeatMask & ~REPEAT_MASK_ONCE;
    slots.push({ hasTime: true, slotIndex, hour, minute, weekdayMask, isEnabled, isSmart: false });
  }
  return { hasTimes: true, slots };
}
