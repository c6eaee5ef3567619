import type { TimeZone } from '../../platform/clock';
import { MINUTE_MS } from '../../scheduler/durations';
import { toLocalDateTime } from '../../scheduler/local-time';
import { encodeUint16, joinBytes } from '../bytes';

const ZONE_UNIT_MS = 15 * MINUTE_MS;

/** Layout: local date and time, weekday (1 is Monday), 00 00, UTC offset in quarter hours. */
export function encodeTime(epochMs: number, timeZone: TimeZone): Uint8Array {
  const localTime = toLocalDateTime(epochMs, timeZone);
  const { year, month, day, hour, minute, second, weekdayIndex } = localTime;
  const dateTimeBytes = joinBytes(encodeUint16(year), month, day, hour, minute, second);
  const zoneUnits = Math.round(timeZone.getUtcOffsetMs(epochMs) / ZONE_UNIT_MS);
  return joinBytes(dateTimeBytes, weekdayIndex + 1, 0x00, 0x00, zoneUnits);
}
