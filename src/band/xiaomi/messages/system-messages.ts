import type { LocalDateTime } from '../../../scheduler/local-time';
import { encodeCommand } from './envelope';
import { type FieldReader, toZigzagField } from './protobuf';

export const CHARGE_STATE_CHARGING = 1;

const MINUTES_PER_OFFSET_UNIT = 15;
const FIND_START = 0;
const FIND_STOP = 1;

interface TimeSettings {
  localTime: LocalDateTime;
  /** Excludes daylight saving. */
  standardOffsetMinutes: number;
  daylightOffsetMinutes: number;
  zoneName: string;
  is12Hour: boolean;
}

export function encodeSetTime(settings: TimeSettings): Uint8Array {
  const { year, month, day, hour, minute, second, millisecond } = settings.localTime;
  const toOffsetField = (minutes: number) =>
    toZigzagField(Math.round(minutes / MINUTES_PER_OFFSET_UNIT));
  return encodeCommand('setTime', {
    4: {
      1: { 1: year, 2: month, 3: day },
      2: { 1: hour, 2: minute, 3: second, 4: millisecond },
      3: {
        1: toOffsetField(settings.standardOffsetMinutes),
        2: toOffsetField(settings.daylightOffsetMinutes),
        3: settings.zoneName,
      },
      4: settings.is12Hour,
    },
  });
}

export function encodeFindBand(isActive: boolean): Uint8Array {
  return encodeCommand('findBand', { 5: isActive ? FIND_START : FIND_STOP });
}

export function encodeStopFindPhone(): Uint8Array {
  return encodeCommand('findPhone', { 5: FIND_STOP });
}

export const SYSTEM_DECODERS = {
  getBattery(payload: FieldReader) {
    if (!payload.hasField(2)) return null;
    const fields = payload.getMessage(2).getMessage(1);
    const battery = { percent: fields.getNumber(1), chargeState: fields.getNumber(2) };
    return { kind: 'battery', ...battery } as const;
  },
  getDeviceInfo(payload: FieldReader) {
    if (!payload.hasField(3)) return null;
    const fields = payload.getMessage(3);
    return {
      kind: 'deviceInfo',
      serialNumber: fields.getString(1),
      firmwareVersion: fields.getString(2),
      modelNumber: fields.getString(4),
    } as const;
  },
  getDeviceState(payload: FieldReader) {
    const fields = payload.getMessage(48);
    return {
      kind: 'deviceState',
      isCharging: fields.getBoolean(1),
      percent: fields.getNumber(2),
      isWorn: fields.getBoolean(3),
      isAsleep: fields.getBoolean(4),
    } as const;
  },
  reportStateChange(payload: FieldReader) {
    const fields = payload.getMessage(49);
    return {
      kind: 'stateChange',
      chargeState: fields.getNumber(1),
      wearState: fields.getNumber(2),
      sleepState: fields.getNumber(3),
    } as const;
  },
  // An absent field reads as FIND_START, so these two require its presence.
  findPhone(payload: FieldReader) {
    if (!payload.hasField(5)) return null;
    return { kind: 'findPhone', isActive: payload.getNumber(5) === FIND_START } as const;
  },
  findBand(payload: FieldReader) {
    if (!payload.hasField(5)) return null;
    return { kind: 'findBand', isActive: payload.getNumber(5) === FIND_START } as const;
  },
};
