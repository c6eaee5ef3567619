import type { TimeZone } from '../../platform/clock';
import { MINUTE_MS } from '../../scheduler/durations';
import {
  addDays,
  getWeekdayIndex,
  type LocalDate,
  toEpochMs,
  toLocalDateTime,
} from '../../scheduler/local-time';
import { parseTimeOfDay } from '../../scheduler/time-of-day';
import { hasWeekday } from '../../scheduler/weekdays';
import type { CustomReminder, IntervalRule } from './reminder';

export type Recurrence = Pick<CustomReminder, 'scheduledAt' | 'repeatRule'>;

/** The first occurrence later than `afterMs`, or null if there is none. */
export function findNextOccurrenceMs(
  recurrence: Recurrence,
  afterMs: number,
  timeZone: TimeZone,
): number | null {
  const { scheduledAt, repeatRule } = recurrence;
  if (repeatRule.type === 'interval') {
    return findNextIntervalMs(scheduledAt, repeatRule, afterMs, timeZone);
  }
  const startMs = toEpochMs(scheduledAt, scheduledAt, timeZone);
  if (repeatRule.type === 'none') return startMs > afterMs ? startMs : null;

  const firstDate = startMs > afterMs ? scheduledAt : toLocalDateTime(afterMs, timeZone);
  for (let date: LocalDate = firstDate; ; date = addDays(date, 1)) {
    if (!isOccurrenceDate(recurrence, date)) continue;
    const occurrenceMs = toEpochMs(date, scheduledAt, timeZone);
    if (occurrenceMs > afterMs) return occurrenceMs;
  }
}

export function listNextOccurrencesMs(
  recurrence: Recurrence,
  afterMs: number,
  maxCount: number,
  timeZone: TimeZone,
): number[] {
  const occurrencesMs: number[] = [];
  while (occurrencesMs.length < maxCount) {
    const nextMs = findNextOccurrenceMs(recurrence, occurrencesMs.at(-1) ?? afterMs, timeZone);
    if (nextMs === null) break;
    occurrencesMs.push(nextMs);
  }
  return occurrencesMs;
}

function isOccurrenceDate({ scheduledAt, repeatRule }: Recurrence, date: LocalDate): boolean {
  if (repeatRule.type === 'weekly') {
    return hasWeekday(repeatRule.weekdayMask, getWeekdayIndex(date));
  }
  if (repeatRule.type === 'monthly') {
    const isLastDayOfMonth = addDays(date, 1).day === 1;
    return date.day === scheduledAt.day || (isLastDayOfMonth && date.day < scheduledAt.day);
  }
  return true;
}

/** Intervals are elapsed time. With active hours, they restart each day at `startTime`. */
function findNextIntervalMs(
  scheduledAt: Recurrence['scheduledAt'],
  { intervalMinutes, activeHours }: IntervalRule,
  afterMs: number,
  timeZone: TimeZone,
): number {
  const intervalMs = intervalMinutes * MINUTE_MS;
  const findNextStepMs = (originMs: number) =>
    originMs + Math.max(0, Math.floor((afterMs - originMs) / intervalMs) + 1) * intervalMs;
  if (!activeHours) return findNextStepMs(toEpochMs(scheduledAt, scheduledAt, timeZone));

  const startTime = parseTimeOfDay(activeHours.startTime);
  const endTime = parseTimeOfDay(activeHours.endTime);
  const endDayOffset = activeHours.endTime < activeHours.startTime ? 1 : 0;
  const hasStarted = toEpochMs(scheduledAt, startTime, timeZone) <= afterMs;
  // The previous day's active hours may extend past midnight.
  const firstDate = hasStarted ? addDays(toLocalDateTime(afterMs, timeZone), -1) : scheduledAt;
  for (let date = firstDate; ; date = addDays(date, 1)) {
    const stepMs = findNextStepMs(toEpochMs(date, startTime, timeZone));
    if (stepMs <= toEpochMs(addDays(date, endDayOffset), endTime, timeZone)) return stepMs;
  }
}
