import type { TimeZone } from '../../platform/clock';
import { MINUTE_MS } from '../../scheduler/durations';
import { findNextOffsetChange, type LocalTime, toLocalDateTime } from '../../scheduler/local-time';
import { parseTimeOfDay } from '../../scheduler/time-of-day';
import { hasWeekday, listWeekdayIndexes } from '../../scheduler/weekdays';
import type { Profile } from './profile';

export const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

type Schedule = Pick<Profile, 'weekdayMask' | 'timeRange'>;

/** Wall-clock minutes from Monday 00:00. The end is exclusive, and within the start's day. */
interface WeekInterval {
  startMinute: number;
  endMinute: number;
}

export interface WeekSegment<Item> extends WeekInterval {
  profile: Item | null;
}

export interface ScheduledProfile {
  profile: Profile | null;
  /** The first instant at which another profile, or none, applies. Null if there is none. */
  endsAtMs: number | null;
}

function toDayMinute({ hour, minute }: LocalTime): number {
  return hour * 60 + minute;
}

export function toWeekMinute(epochMs: number, timeZone: TimeZone): number {
  const dateTime = toLocalDateTime(epochMs, timeZone);
  return dateTime.weekdayIndex * DAY_MINUTES + toDayMinute(dateTime);
}

function listIntervals({ weekdayMask, timeRange }: Schedule): WeekInterval[] {
  const startMinute = timeRange ? toDayMinute(parseTimeOfDay(timeRange.startTime)) : 0;
  const endMinute = timeRange ? toDayMinute(parseTimeOfDay(timeRange.endTime)) : DAY_MINUTES;
  const createInterval = (weekdayIndex: number, fromMinute: number, toMinute: number) => ({
    startMinute: weekdayIndex * DAY_MINUTES + fromMinute,
    endMinute: weekdayIndex * DAY_MINUTES + toMinute,
  });
  return listWeekdayIndexes(0)
    .filter((weekdayIndex) => hasWeekday(weekdayMask, weekdayIndex))
    .flatMap((weekdayIndex) =>
      startMinute < endMinute
        ? [createInterval(weekdayIndex, startMinute, endMinute)]
        : [
            createInterval(weekdayIndex, startMinute, DAY_MINUTES),
            createInterval((weekdayIndex + 1) % 7, 0, endMinute),
          ],
    );
}

/** For each minute of the week, the first of `profiles` that covers it. */
function assignWeekMinutes<Item extends Schedule>(profiles: readonly Item[]): (Item | null)[] {
  const profilesByMinute = new Array<Item | null>(WEEK_MINUTES).fill(null);
  for (const profile of [...profiles].reverse()) {
    for (const { startMinute, endMinute } of listIntervals(profile)) {
      profilesByMinute.fill(profile, startMinute, endMinute);
    }
  }
  return profilesByMinute;
}

/** Divides the week at each midnight and change of profile. `profiles` is in priority order. */
export function listWeekSegments<Item extends Schedule>(
  profiles: readonly Item[],
): WeekSegment<Item>[] {
  const segments: WeekSegment<Item>[] = [];
  assignWeekMinutes(profiles).forEach((profile, minute) => {
    const segment = segments.at(-1);
    if (segment?.profile === profile && minute % DAY_MINUTES !== 0) segment.endMinute += 1;
    else segments.push({ profile, startMinute: minute, endMinute: minute + 1 });
  });
  return segments;
}

/** Selects by the wall-clock time at `epochMs`. `profiles` is in priority order. */
export function selectScheduledProfile(
  profiles: readonly Profile[],
  epochMs: number,
  timeZone: TimeZone,
): ScheduledProfile {
  const profilesByMinute = assignWeekMinutes(profiles);
  const profile = profilesByMinute[toWeekMinute(epochMs, timeZone)] ?? null;

  function findEndMs(startMs: number): number | null {
    const startMinute = toWeekMinute(startMs, timeZone);
    const minuteCount = profilesByMinute.findIndex(
      (_, offset) => profilesByMinute[(startMinute + offset) % WEEK_MINUTES] !== profile,
    );
    if (minuteCount === -1) return null;
    const endMs = startMs + minuteCount * MINUTE_MS;
    if (timeZone.getUtcOffsetMs(endMs) === timeZone.getUtcOffsetMs(startMs)) return endMs;
    // The wall clock jumps before endMs, so the search continues from the time that it jumps to.
    return findEndMs(findNextOffsetChange(startMs, timeZone) ?? endMs);
  }

  return { profile, endsAtMs: findEndMs(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS) };
}
