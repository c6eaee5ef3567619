import type { Clock } from '../../../platform/clock';
import { MINUTE_MS, SECOND_MS } from '../../../scheduler/durations';
import { findNextOffsetChange, toLocalDateTime } from '../../../scheduler/local-time';
import { encodeUint16, encodeUint32, joinBytes } from '../../bytes';
import type { ServiceCodec } from './service-codec';

const OPCODE_SET_TIME = 0x05;
const OPCODE_SET_TRANSITION = 0x07;
const FLAG_DAYLIGHT_SAVING = 0x08;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

type ZoneRules = Pick<Clock, 'getUtcOffsetMs' | 'getDaylightOffsetMs'>;

export const TIME_CODEC: ServiceCodec = { endpoint: 0x0047 };

/** The band refuses the standard 10-byte Current Time value, and counts weekdays from Sunday. */
export function encodeTimeValue(nowMs: number, zone: ZoneRules): Uint8Array {
  const time = toLocalDateTime(nowMs, zone);
  return joinBytes(
    encodeUint16(time.year),
    time.month,
    time.day,
    time.hour,
    time.minute,
    time.second,
    (time.weekdayIndex + 1) % 7,
    Math.floor((time.millisecond * 256) / SECOND_MS),
    zone.getDaylightOffsetMs(nowMs) === 0 ? 0 : FLAG_DAYLIGHT_SAVING,
    Math.round(zone.getUtcOffsetMs(nowMs) / QUARTER_HOUR_MS),
  );
}

/** The time, followed by the next change of the UTC offset if the zone has one. */
export function encodeTimeCommands(nowMs: number, zone: ZoneRules): Uint8Array[] {
  const timeCommand = joinBytes(OPCODE_SET_TIME, encodeTimeValue(nowMs, zone));
  const transitionMs = findNextOffsetChange(nowMs, zone);
  if (transitionMs === null) return [timeCommand];
  const shiftMs = zone.getUtcOffsetMs(transitionMs) - zone.getUtcOffsetMs(nowMs);
  const transitionCommand = joinBytes(
    OPCODE_SET_TRANSITION,
    encodeUint32(transitionMs / SECOND_MS),
    encodeUint16(shiftMs / SECOND_MS),
  );
  return [timeCommand, transitionCommand];
}
