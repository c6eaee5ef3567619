import { z } from 'zod';

import type { TimeZone } from '../../platform/clock';
import { DAY_MS, MINUTE_MS } from '../../scheduler/durations';
import { addDays, toEpochDay, toEpochMs, toLocalDateTime } from '../../scheduler/local-time';
import { serializeTimeOfDay } from '../../scheduler/time-of-day';
import { findNextOccurrenceMs } from './recurrence';
import type { CalendarReminder, CustomReminder, Reminder } from './reminder';

/** An occurrence that is later than this is recorded as missed. */
export const MAX_LATENESS_MS = 10 * MINUTE_MS;

/**
 * After the clock is set back by up to this, no occurrence alerts again. A larger step corrects a
 * wrong date, and the schedule restarts so that reminders do not stay silent until that date.
 */
export const MAX_CLOCK_SETBACK_MS = 2 * DAY_MS;

// Bounds the work after a long downtime.
const MAX_COUNTED_OCCURRENCES = 10_000;

const occurrenceSchema = z.object({
  dueAtMs: z.number(),
  /** The local date, which identifies the occurrence across a time-zone change. */
  epochDay: z.int(),
});

export const scheduleEntrySchema = z.object({
  reminderId: z.string(),
  /** The reminder's timing fields when the entry was planned. */
  fingerprint: z.string(),
  plannedAtMs: z.number(),
  /** The earliest occurrence that has neither alerted nor been recorded as missed. */
  pending: occurrenceSchema.nullable(),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;

export function getFingerprint(reminder: Reminder): string {
  if (reminder.source === 'calendar') return String(reminder.alertAtMs);
  return JSON.stringify([reminder.isEnabled, reminder.scheduledAt, reminder.repeatRule]);
}

/** Stays the same when a time-zone change moves `dueAtMs`. */
export function getOccurrenceId(reminder: Reminder, occurrence: Occurrence): string {
  const prefix = `reminder/${reminder.id}`;
  if (reminder.source === 'calendar') return prefix;
  if (reminder.repeatRule.type === 'interval') return `${prefix}/${occurrence.dueAtMs}`;
  return `${prefix}/${occurrence.epochDay}/${serializeTimeOfDay(reminder.scheduledAt)}`;
}

/** Plans a new or edited reminder from `nowMs`, or converts an unchanged one to `timeZone`. */
export function planEntry(
  reminder: Reminder,
  storedEntry: ScheduleEntry | undefined,
  nowMs: number,
  timeZone: TimeZone,
): ScheduleEntry {
  const wasClockWrong = storedEntry && storedEntry.plannedAtMs > nowMs + MAX_CLOCK_SETBACK_MS;
  const previous = wasClockWrong ? undefined : storedEntry;
  const fingerprint = getFingerprint(reminder);
  const entry = { reminderId: reminder.id, fingerprint, plannedAtMs: nowMs };
  if (reminder.source === 'calendar') {
    return { ...entry, pending: planCalendarOccurrence(reminder, previous, nowMs, timeZone) };
  }
  if (previous?.fingerprint === fingerprint) {
    return { ...previous, pending: convertPendingOccurrence(reminder, previous, nowMs, timeZone) };
  }
  const pending = reminder.isEnabled ? findOccurrenceAfter(reminder, nowMs, timeZone) : null;
  return { ...entry, pending };
}

export function findFollowingOccurrence(
  reminder: Reminder,
  occurrence: Occurrence,
  timeZone: TimeZone,
): Occurrence | null {
  if (reminder.source === 'calendar') return null;
  return reminder.repeatRule.type === 'interval'
    ? findOccurrenceAfter(reminder, occurrence.dueAtMs, timeZone)
    : findOccurrenceFromDay(reminder, occurrence.epochDay + 1, timeZone);
}

/** Splits off the occurrences that are due at `nowMs`, oldest first. */
export function advanceEntry(
  reminder: Reminder,
  entry: ScheduleEntry,
  nowMs: number,
  timeZone: TimeZone,
): { dueOccurrences: Occurrence[]; nextEntry: ScheduleEntry } {
  const dueOccurrences: Occurrence[] = [];
  let { pending } = entry;
  while (pending && pending.dueAtMs <= nowMs) {
    dueOccurrences.push(pending);
    if (dueOccurrences.length === MAX_COUNTED_OCCURRENCES && reminder.source === 'custom') {
      const skipUntilMs = Math.max(pending.dueAtMs, nowMs - MAX_LATENESS_MS - 1);
      pending = findOccurrenceAfter(reminder, skipUntilMs, timeZone);
    } else {
      pending = findFollowingOccurrence(reminder, pending, timeZone);
    }
  }
  return { dueOccurrences, nextEntry: { ...entry, plannedAtMs: nowMs, pending } };
}

function planCalendarOccurrence(
  { alertAtMs, startMs, isAllDay }: CalendarReminder,
  previous: ScheduleEntry | undefined,
  nowMs: number,
  timeZone: TimeZone,
): Occurrence | null {
  // An event that is first seen within its lead time still alerts, until it starts.
  const isFinished = previous ? !previous.pending : (isAllDay ? alertAtMs : startMs) <= nowMs;
  if (isFinished) return null;
  const earliestMs = Math.min(previous?.pending?.dueAtMs ?? nowMs, nowMs);
  return createOccurrence(Math.max(alertAtMs, earliestMs), timeZone);
}

function convertPendingOccurrence(
  reminder: CustomReminder,
  { pending, plannedAtMs }: ScheduleEntry,
  nowMs: number,
  timeZone: TimeZone,
): Occurrence | null {
  if (!pending) return null;
  if (reminder.repeatRule.type === 'interval') {
    const afterMs = Math.min(pending.dueAtMs - 1, Math.max(nowMs, plannedAtMs));
    return findOccurrenceAfter(reminder, afterMs, timeZone);
  }
  const converted = findOccurrenceFromDay(reminder, pending.epochDay, timeZone);
  // A wall-clock time that the zone change skipped is due now, and is not late.
  const earliestMs = Math.min(pending.dueAtMs, nowMs);
  return converted && { ...converted, dueAtMs: Math.max(converted.dueAtMs, earliestMs) };
}

function findOccurrenceFromDay(reminder: CustomReminder, epochDay: number, timeZone: TimeZone) {
  const date = addDays({ year: 1970, month: 1, day: 1 }, epochDay);
  const startOfDayMs = toEpochMs(date, { hour: 0, minute: 0 }, timeZone);
  return findOccurrenceAfter(reminder, startOfDayMs - 1, timeZone);
}

function findOccurrenceAfter(reminder: CustomReminder, afterMs: number, timeZone: TimeZone) {
  const dueAtMs = findNextOccurrenceMs(reminder, afterMs, timeZone);
  return dueAtMs === null ? null : createOccurrence(dueAtMs, timeZone);
}

function createOccurrence(dueAtMs: number, timeZone: TimeZone): Occurrence {
  return { dueAtMs, epochDay: toEpochDay(toLocalDateTime(dueAtMs, timeZone)) };
}
