import { encodeCString, encodeUint32, joinBytes } from '../../bytes';
import { truncateToLength } from '../../text-truncation';
import type { ServiceCodec } from './service-codec';

const OPCODE_CAPABILITIES = 0x02;
const OPCODE_LIST = 0x04;
const OPCODE_DELETE = 0x09;
const WRITE_OPCODES = { create: 0x05, update: 0x07 };

const FLAG_ENABLED = 0x01;
const FLAG_HAS_TEXT = 0x08;
const WEEKDAY_MASK_SHIFT = 5;

// The band's own limit is unknown. This one is Gadgetbridge's.
const MAX_TEXT_LENGTH = 16;

export const REMINDER_CAPABILITIES_REQUEST = Uint8Array.of(0x01);
export const REMINDER_LIST_REQUEST = Uint8Array.of(0x03);

interface ReminderRecord {
  slotIndex: number;
  /** The first occurrence. The band discards a reminder that is in the past. */
  unixSeconds: number;
  text: string;
}

type ReminderMessage =
  | { type: 'capabilities'; version: number; slotCount: number }
  | { type: 'reminder-list'; reminders: (ReminderRecord & { flags: number })[] };

export const REMINDER_CODEC: ServiceCodec<ReminderMessage> = {
  endpoint: 0x0038,
  readMessage(opcode, reader) {
    if (opcode === OPCODE_CAPABILITIES) {
      return { type: 'capabilities', version: reader.readUint8(), slotCount: reader.readUint8() };
    }
    if (opcode !== OPCODE_LIST) return undefined;
    const reminderCount = reader.readUint8();
    reader.skipBytes(1);
    const reminders = Array.from({ length: reminderCount }, () => {
      const slotIndex = reader.readUint8();
      const flags = reader.readUint32();
      const unixSeconds = reader.readUint32();
      reader.skipBytes(1);
      return { slotIndex, flags, unixSeconds, text: reader.readCString() };
    });
    return { type: 'reminder-list', reminders };
  },
};

/** `create` is for an empty slot only. Bit 0 of `weekdayMask` is Monday, and 0 means once. */
export function encodeReminder(
  operation: keyof typeof WRITE_OPCODES,
  { slotIndex, unixSeconds, text, weekdayMask }: ReminderRecord & { weekdayMask: number },
): Uint8Array {
  return joinBytes(
    WRITE_OPCODES[operation],
    slotIndex,
    encodeUint32(FLAG_ENABLED | FLAG_HAS_TEXT | (weekdayMask << WEEKDAY_MASK_SHIFT)),
    encodeUint32(unixSeconds),
    0x00,
    encodeCString(truncateToLength(text, MAX_TEXT_LENGTH)),
  );
}

export function encodeReminderDeletion(slotIndex: number): Uint8Array {
  return Uint8Array.of(OPCODE_DELETE, slotIndex);
}
