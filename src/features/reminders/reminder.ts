import { z } from 'zod';

import { addDays } from '../../scheduler/local-time';
import { timeRangeSchema } from '../../scheduler/time-of-day';
import { weekdayMaskSchema } from '../../scheduler/weekdays';
import { createRangeSchema } from '../../storage/range-schema';
import type { CollectionDefinition } from '../../storage/record-definition';

export const MAX_REMINDER_TITLE_LENGTH = 100;
export const INTERVAL_MINUTES_RANGE = { min: 1, max: 720 };

const wallClockSchema = z
  .object({
    year: z.int().min(1970).max(2200),
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
  })
  .refine((date) => addDays(date, 0).day === date.day, 'day must exist in month');

const repeatRuleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('none') }),
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekly'), weekdayMask: weekdayMaskSchema.min(1) }),
  z.object({ type: z.literal('monthly') }),
  z.object({
    type: z.literal('interval'),
    intervalMinutes: createRangeSchema(INTERVAL_MINUTES_RANGE),
    /** Both ends are included. */
    activeHours: timeRangeSchema.nullable(),
  }),
]);

export const reminderSchema = z.object({
  id: z.string().min(1),
  source: z.literal('custom'),
  title: z.string().trim().min(1).max(MAX_REMINDER_TITLE_LENGTH),
  /** The first possible occurrence, as a wall-clock time in the phone's current time zone. */
  scheduledAt: wallClockSchema,
  repeatRule: repeatRuleSchema,
  isEnabled: z.boolean(),
});

export type CustomReminder = z.infer<typeof reminderSchema>;
export type RepeatRule = CustomReminder['repeatRule'];
export type IntervalRule = Extract<RepeatRule, { type: 'interval' }>;

export const REMINDERS: CollectionDefinition<CustomReminder> = {
  name: 'reminders',
  schema: reminderSchema,
  getId: (reminder) => reminder.id,
};

export const CALENDAR_REMINDER_ID_PREFIX = 'calendar/';

const calendarReminderSchema = z.object({
  id: z.string().startsWith(CALENDAR_REMINDER_ID_PREFIX),
  source: z.literal('calendar'),
  title: z.string(),
  startMs: z.number(),
  isAllDay: z.boolean(),
  alertAtMs: z.number(),
});

/** One occurrence of a calendar event. */
export type CalendarReminder = z.infer<typeof calendarReminderSchema>;

/** A cache of the phone's calendar, so it is not part of a backup. */
export const CALENDAR_REMINDERS: CollectionDefinition<CalendarReminder> = {
  name: 'calendar-reminders',
  schema: calendarReminderSchema,
  getId: (reminder) => reminder.id,
};

export type Reminder = CustomReminder | CalendarReminder;
