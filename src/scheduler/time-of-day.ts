import { z } from 'zod';

import type { LocalTime } from './local-time';

/** The stored form of a wall-clock time: `HH:mm`. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** An `endTime` before `startTime` is on the next day. */
export const timeRangeSchema = z
  .object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .refine(({ startTime, endTime }) => startTime !== endTime, 'endTime must differ from startTime');

export function parseTimeOfDay(timeOfDay: string): LocalTime {
  return { hour: Number(timeOfDay.slice(0, 2)), minute: Number(timeOfDay.slice(3)) };
}

export function serializeTimeOfDay({ hour, minute }: LocalTime): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}
