import { type CustomReminder, REMINDERS } from '../../src/features/reminders/reminder';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/scheduler/durations';
import { getStartOfDayMs, toEpochDay, toLocalDateTime } from '../../src/scheduler/local-time';
import { WORKDAYS_MASK } from '../../src/scheduler/weekdays';
import type { AppHarness } from '../app-harness';
import { createFakeTimeZone } from '../fake-platform/fake-time-zone';

type ReminderFields = Partial<Omit<CustomReminder, 'scheduledAt'>> & {
  /** A wall-clock time such as `2027-01-12T11:00`. */
  scheduledAt?: string;
};

/** By default once, 36 minutes after the fake clock's default start. */
export function buildReminder(fields: ReminderFields = {}): CustomReminder {
  const { title = 'Stand-up', scheduledAt = '2027-01-12T11:00' } = fields;
  const wallClock = toLocalDateTime(Date.parse(`${scheduledAt}Z`), createFakeTimeZone('UTC'));
  const { year, month, day, hour, minute } = wallClock;
  return {
    id: title.toLowerCase().replace(/\W+/g, '-'),
    source: 'custom',
    repeatRule: { type: 'none' },
    isEnabled: true,
    ...fields,
    title,
    scheduledAt: { year, month, day, hour, minute },
  };
}

const SAMPLE_REMINDERS: ReminderFields[] = [
  { title: 'Stand-up', repeatRule: { type: 'weekly', weekdayMask: WORKDAYS_MASK } },
  {
    title: 'Drink water',
    repeatRule: {
      type: 'interval',
      intervalMinutes: 90,
      activeHours: { startTime: '08:30', endTime: '18:00' },
    },
  },
  { title: 'Call the dentist', scheduledAt: '2027-01-12T16:15' },
  { title: 'Vitamins', scheduledAt: '2027-01-04T08:00', repeatRule: { type: 'daily' } },
  { title: 'Pay the rent', scheduledAt: '2027-01-31T09:00', repeatRule: { type: 'monthly' } },
  {
    title: 'Water the plants',
    scheduledAt: '2027-01-09T10:00',
    repeatRule: { type: 'weekly', weekdayMask: 0b010_0100 },
    isEnabled: false,
  },
  { title: 'Collect the parcel', scheduledAt: '2027-01-11T17:30' },
];

export function addSampleReminders({ services }: AppHarness): void {
  for (const fields of SAMPLE_REMINDERS) services.reminderStore.saveReminder(buildReminder(fields));
}

/** Replaces all reminders with one-time ones that are 47 minutes apart, starting in an hour. */
export function addManyReminders(harness: AppHarness, reminderCount: number): void {
  const reminders = Array.from({ length: reminderCount }, (_, index) => ({
    ...buildReminder({ title: `Reminder ${index + 1}` }),
    scheduledAt: toLocalDateTime(
      harness.nowMs + HOUR_MS + index * 47 * MINUTE_MS,
      harness.platform.clock,
    ),
  }));
  harness.services.database.openCollection(REMINDERS).replaceAll(reminders);
}

export function addSampleCalendarEvents({ platform, services, nowMs }: AppHarness): void {
  const { calendars, clock } = platform;
  const todayMs = getStartOfDayMs(nowMs, clock);
  const tomorrowUtcMs = (toEpochDay(toLocalDateTime(nowMs, clock)) + 1) * DAY_MS;
  calendars.addEvent({
    title: 'Design review',
    calendarId: 'work',
    startMs: todayMs + 14 * HOUR_MS,
  });
  calendars.addEvent({ title: "Maya's birthday", startMs: tomorrowUtcMs, isAllDay: true });
  services.calendarSyncStore.updateSettings({ isEnabled: true, calendarIds: ['personal', 'work'] });
}
