import type { TimeZone } from '../platform/clock';
import { DAY_MS } from './durations';

export interface LocalDate {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

export interface LocalTime {
  hour: number;
  minute: number;
}

export interface LocalDateTime extends LocalDate, LocalTime {
  second: number;
  millisecond: number;
  /** 0 is Monday and 6 is Sunday. */
  weekdayIndex: number;
}

export const UTC: TimeZone = { getUtcOffsetMs: () => 0 };

// No zone changes its offset twice within this interval.
const OFFSET_PROBE_INTERVAL_MS = 7 * DAY_MS;

/** The instant whose date and time in UTC are those of `epochMs` in `timeZone`. */
export function toWallClockMs(epochMs: number, timeZone: TimeZone): number {
  return epochMs + timeZone.getUtcOffsetMs(epochMs);
}

export function toLocalDateTime(epochMs: number, timeZone: TimeZone): LocalDateTime {
  const shiftedDate = new Date(toWallClockMs(epochMs, timeZone));
  return {
    year: shiftedDate.getUTCFullYear(),
    month: shiftedDate.getUTCMonth() + 1,
    day: shiftedDate.getUTCDate(),
    hour: shiftedDate.getUTCHours(),
    minute: shiftedDate.getUTCMinutes(),
    second: shiftedDate.getUTCSeconds(),
    millisecond: shiftedDate.getUTCMilliseconds(),
    weekdayIndex: (shiftedDate.getUTCDay() + 6) % 7,
  };
}

/**
 * A wall-clock time that occurs twice resolves to its first instant. One that a daylight-saving
 * change skips resolves to the first valid minute after it.
 */
export function toEpochMs(date: LocalDate, time: LocalTime, timeZone: TimeZone): number {
  const wallClockMs = Date.UTC(date.year, date.month - 1, date.day, time.hour, time.minute);
  const offsetsMs = [-DAY_MS, DAY_MS].map((shiftMs) =>
    timeZone.getUtcOffsetMs(wallClockMs + shiftMs),
  );
  const earlierMs = wallClockMs - Math.max(...offsetsMs);
  const laterMs = wallClockMs - Math.min(...offsetsMs);
  const matchingMs = [earlierMs, laterMs].find(
    (epochMs) => toWallClockMs(epochMs, timeZone) === wallClockMs,
  );
  return matchingMs ?? bisectOffsetChange(earlierMs, laterMs, timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const epochMs = Date.UTC(date.year, date.month - 1, date.day + dayCount);
  const { year, month, day } = toLocalDateTime(epochMs, UTC);
  return { year, month, day };
}

/** The number of days from 1970-01-01, for comparing and subtracting dates. */
export function toEpochDay(date: LocalDate): number {
  return Date.UTC(date.year, date.month - 1, date.day) / DAY_MS;
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return toLocalDateTime(toEpochDay(date) * DAY_MS, UTC).weekdayIndex;
}

export function getStartOfDayMs(epochMs: number, timeZone: TimeZone): number {
  return toEpochMs(toLocalDateTime(epochMs, timeZone), { hour: 0, minute: 0 }, timeZone);
}

/** The first instant within a year after `startMs` that has another UTC offset, or null. */
export function findNextOffsetChange(startMs: number, timeZone: TimeZone): number | null {
  const startOffsetMs = timeZone.getUtcOffsetMs(startMs);
  const endMs = startMs + 366 * DAY_MS;
  for (let lowMs = startMs; lowMs < endMs; lowMs += OFFSET_PROBE_INTERVAL_MS) {
    const highMs = lowMs + OFFSET_PROBE_INTERVAL_MS;
    if (timeZone.getUtcOffsetMs(highMs) !== startOffsetMs) {
      return bisectOffsetChange(lowMs, highMs, timeZone);
    }
  }
  return null;
}

function bisectOffsetChange(startMs: number, endMs: number, timeZone: TimeZone): number {
  const startOffsetMs = timeZone.getUtcOffsetMs(startMs);
  let lowMs = startMs;
  let highMs = endMs;
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (timeZone.getUtcOffsetMs(middleMs) === startOffsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}
