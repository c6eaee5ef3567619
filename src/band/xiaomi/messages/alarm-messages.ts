import { SECOND_MS } from '../../../scheduler/durations';
import { EVERY_DAY_MASK, WEEKEND_MASK, WORKDAYS_MASK } from '../../../scheduler/weekdays';
import type { BandAlarm, PhoneAlarm } from '../../band-adapter';
import { substituteEmoji } from './emoji';
import { encodeCommand } from './envelope';
import type { FieldReader, Fields } from './protobuf';

const REPEAT_MODES = {
  once: 0,
  daily: 1,
  statutoryWorkdays: 2,
  statutoryHolidays: 3,
  mondayToFriday: 4,
  weekly: 5,
};

/** A mask cannot express the statutory modes, so they read as their nearest equivalent. */
const IMPLIED_WEEKDAY_MASKS: Record<number, number> = {
  [REPEAT_MODES.once]: 0,
  [REPEAT_MODES.daily]: EVERY_DAY_MASK,
  [REPEAT_MODES.statutoryWorkdays]: WORKDAYS_MASK,
  [REPEAT_MODES.statutoryHolidays]: WEEKEND_MASK,
  [REPEAT_MODES.mondayToFriday]: WORKDAYS_MASK,
};

const WAKE_MODES = { smart: 1, normal: 2 };

export const PHONE_ALARM_ACTIONS = { ring: 0, dismiss: 1 };

export type AlarmSettings = Omit<BandAlarm, 'slotIndex'>;

export interface StoredAlarm extends AlarmSettings {
  /** Assigned by the band, from 1. */
  alarmId: number;
}

function toRepeatFields(weekdayMask: number): Fields {
  if (weekdayMask === 0) return { 3: REPEAT_MODES.once };
  if (weekdayMask === EVERY_DAY_MASK) return { 3: REPEAT_MODES.daily };
  return { 3: REPEAT_MODES.weekly, 4: weekdayMask };
}

function toAlarmFields(alarm: AlarmSettings): Fields {
  return {
    2: { 1: alarm.hour, 2: alarm.minute },
    ...toRepeatFields(alarm.weekdayMask),
    5: alarm.isEnabled,
    7: alarm.isSmart ? WAKE_MODES.smart : WAKE_MODES.normal,
  };
}

export function encodeCreateAlarm(alarm: AlarmSettings): Uint8Array {
  return encodeCommand('createAlarm', { 2: toAlarmFields(alarm) });
}

export function encodeEditAlarm(alarm: StoredAlarm): Uint8Array {
  return encodeCommand('editAlarm', { 3: { 1: alarm.alarmId, 2: toAlarmFields(alarm) } });
}

export function encodeDeleteAlarms(alarmIds: readonly number[]): Uint8Array {
  return encodeCommand('deleteAlarms', { 5: { 1: alarmIds } });
}

export function encodeSignalPhoneAlarm(action: number, alarm: PhoneAlarm): Uint8Array {
  const { alarmId, startedAtMs, label } = alarm;
  return encodeCommand('signalPhoneAlarm', {
    16: {
      1: action,
      2: { 1: alarmId, 2: Math.floor(startedAtMs / SECOND_MS), 3: substituteEmoji(label) },
    },
  });
}

function decodeAlarm(entry: FieldReader): StoredAlarm {
  const fields = entry.getMessage(2);
  const time = fields.getMessage(2);
  return {
    alarmId: entry.getNumber(1),
    hour: time.getNumber(1),
    minute: time.getNumber(2),
    weekdayMask: IMPLIED_WEEKDAY_MASKS[fields.getNumber(3)] ?? fields.getNumber(4) & EVERY_DAY_MASK,
    isEnabled: fields.getBoolean(5),
    isSmart: fields.getNumber(7) === WAKE_MODES.smart,
  };
}

export const ALARM_DECODERS = {
  getAlarms(payload: FieldReader) {
    const fields = payload.getMessage(1);
    const alarms = fields.listMessages(1).map(decodeAlarm);
    return { kind: 'alarms', alarms, maxCount: fields.getNumber(2) } as const;
  },
  createAlarm(payload: FieldReader) {
    const result = { id: payload.getNumber(4), errorCode: payload.getNumber(8) };
    return { kind: 'alarmCreated', ...result } as const;
  },
};
