import { z } from 'zod';

import { ALARM_SLOT_COUNT, type BandAlarm } from '../../band/band-adapter';
import type { TimeZone } from '../../platform/clock';
import { addDays, getWeekdayIndex, toEpochMs, toLocalDateTime } from '../../scheduler/local-time';
import { parseTimeOfDay, serializeTimeOfDay, timeOfDaySchema } from '../../scheduler/time-of-day';
import { hasWeekday, weekdayMaskSchema } from '../../scheduler/weekdays';
import type { CollectionDefinition } from '../../storage/record-definition';

export const ALARM_SLOT_INDEXES = Array.from({ length: ALARM_SLOT_COUNT }, (_, index) => index);
export const MAX_SMART_WINDOW_MINUTES = 30;

const alarmSchema = z.object({
  slotIndex: z.int().min(0).lt(ALARM_SLOT_COUNT),
  time: timeOfDaySchema,
  /** 0 means once. */
  weekdayMask: weekdayMaskSchema,
  isEnabled: z.boolean(),
  smartWindowMinutes: z.int().min(0).max(MAX_SMART_WINDOW_MINUTES),
  /** Replaces the smart window on a band that has the `smartWake` capability. */
  usesBandSmartWake: z.boolean(),
});

export type Alarm = z.infer<typeof alarmSchema>;
type AlarmTime = Pick<Alarm, 'time' | 'weekdayMask'>;

export const ALARMS: CollectionDefinition<Alarm> = {
  name: 'alarms',
  schema: alarmSchema,
  getId: (alarm) => String(alarm.slotIndex),
};

/** The first time later than `afterMs` at which an enabled alarm rings. */
export function findNextRingMs(alarm: AlarmTime, afterMs: number, timeZone: TimeZone): number {
  const today = toLocalDateTime(afterMs, timeZone);
  for (let dayOffset = 0; ; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    if (alarm.weekdayMask !== 0 && !hasWeekday(alarm.weekdayMask, getWeekdayIndex(date))) continue;
    const ringMs = toEpochMs(date, parseTimeOfDay(alarm.time), timeZone);
    if (ringMs > afterMs) return ringMs;
  }
}

export function toBandAlarm(alarm: Alarm, hasSmartWake: boolean): BandAlarm {
  const { slotIndex, time, weekdayMask, isEnabled, usesBandSmartWake } = alarm;
  const isSmart = hasSmartWake && usesBandSmartWake;
  return { slotIndex, ...parseTimeOfDay(time), weekdayMask, isEnabled, isSmart };
}

export function fromBandAlarm(bandAlarm: BandAlarm, smartWindowMinutes: number): Alarm {
  const { slotIndex, weekdayMask, isEnabled, isSmart } = bandAlarm;
  const time = serializeTimeOfDay(bandAlarm);
  return {
    slotIndex,
    time,
    weekdayMask,
    isEnabled,
    smartWindowMinutes,
    usesBandSmartWake: isSmart,
  };
}

export function isValidBandAlarm(bandAlarm: BandAlarm): boolean {
  return alarmSchema.safeParse(fromBandAlarm(bandAlarm, 0)).success;
}
