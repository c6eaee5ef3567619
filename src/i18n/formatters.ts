import type { TFunction } from 'i18next';

import type { Clock } from '../platform/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../scheduler/durations';
import {
  type LocalDate,
  type LocalTime,
  toEpochDay,
  toLocalDateTime,
} from '../scheduler/local-time';
import { serializeTimeOfDay } from '../scheduler/time-of-day';
import {
  EVERY_DAY_MASK,
  hasWeekday,
  listWeekdayIndexes,
  WORKDAYS_MASK,
} from '../scheduler/weekdays';

// 1970-01-05 was a Monday.
const FIRST_MONDAY_MS = 4 * DAY_MS;

const DATE_STYLES = {
  time12: { hour: 'numeric', minute: '2-digit', hour12: true },
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  narrow: { weekday: 'narrow' },
  short: { weekday: 'short' },
  long: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  firstWeekdayIndex: number;
  clock: Pick<Clock, 'getNowMs' | 'getUtcOffsetMs'>;
  t: TFunction;
}

/** Dates, times, durations and numbers as the owner's phone writes them. */
export class Formatters {
  readonly locale: string;
  readonly uses24HourClock: boolean;
  /** The seven weekday indexes, starting with the phone's first day of the week. */
  readonly weekdayIndexes: number[];
  readonly clock: FormatterOptions['clock'];
  private readonly t: TFunction;
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  constructor(options: FormatterOptions) {
    this.locale = options.locale;
    this.uses24HourClock = options.uses24HourClock;
    this.weekdayIndexes = listWeekdayIndexes(options.firstWeekdayIndex);
    this.clock = options.clock;
    this.t = options.t;
  }

  /** `17:05` or `5:05 PM`. */
  formatTimeOfDay(time: LocalTime): string {
    if (this.uses24HourClock) return serializeTimeOfDay(time);
    return this.formatWallClock(time.hour * HOUR_MS + time.minute * MINUTE_MS, 'time12');
  }

  formatTime(epochMs: number): string {
    return this.formatTimeOfDay(toLocalDateTime(epochMs, this.clock));
  }

  /** `Tue 12 Jan`, or `12 Jan 2028` in another year. */
  formatDate(date: LocalDate): string {
    const style = date.year === this.getToday().year ? 'date' : 'dateWithYear';
    return this.formatWallClock(toEpochDay(date) * DAY_MS, style);
  }

  /** `Today`, `Tomorrow`, `Yesterday`, or else the date. */
  formatDay(epochMs: number): string {
    const date = toLocalDateTime(epochMs, this.clock);
    const dayOffset = toEpochDay(date) - toEpochDay(this.getToday());
    if (dayOffset === 0) return this.t('common.today');
    if (dayOffset === 1) return this.t('common.tomorrow');
    if (dayOffset === -1) return this.t('common.yesterday');
    return this.formatDate(date);
  }

  /** `Tomorrow, 09:00`. */
  formatDayAndTime(epochMs: number): string {
    const values = { day: this.formatDay(epochMs), time: this.formatTime(epochMs) };
    return this.t('common.dayAndTime', values);
  }

  formatWeekday(weekdayIndex: number, width: 'narrow' | 'short' | 'long'): string {
    return this.formatWallClock(FIRST_MONDAY_MS + weekdayIndex * DAY_MS, width);
  }

  /** `Once`, `Every day`, `Weekdays` or `Sat, Sun`. */
  formatWeekdayMask(weekdayMask: number): string {
    if (weekdayMask === 0) return this.t('common.once');
    if (weekdayMask === EVERY_DAY_MASK) return this.t('common.everyDay');
    if (weekdayMask === WORKDAYS_MASK) return this.t('common.workdays');
    return this.formatList(
      this.weekdayIndexes
        .filter((weekdayIndex) => hasWeekday(weekdayMask, weekdayIndex))
        .map((weekdayIndex) => this.formatWeekday(weekdayIndex, 'short')),
    );
  }

  formatNumber(value: number, maximumFractionDigits: number): string {
    const options = { maximumFractionDigits, numberingSystem: 'latn' };
    return new Intl.NumberFormat(this.locale, options).format(value);
  }

  formatList(items: readonly string[]): string {
    return items.join(this.t('common.listSeparator'));
  }

  /** The two largest units, rounded down: `45 s`, `1 min 30 s`, `20 h 21 min`, `3 d`. */
  formatDuration(durationMs: number): string {
    const parts = [
      { key: 'common.duration.days', value: Math.floor(durationMs / DAY_MS) },
      { key: 'common.duration.hours', value: Math.floor(durationMs / HOUR_MS) % 24 },
      { key: 'common.duration.minutes', value: Math.floor(durationMs / MINUTE_MS) % 60 },
      { key: 'common.duration.seconds', value: Math.floor(durationMs / SECOND_MS) % 60 },
    ] as const;
    const firstIndex = parts.findIndex(({ value }) => value > 0);
    if (firstIndex === -1) return this.t('common.duration.seconds', { value: 0 });
    return parts
      .slice(firstIndex, firstIndex + 2)
      .filter(({ value }) => value > 0)
      .map(({ key, value }) => this.t(key, { value }))
      .join(' ');
  }

  /** Like `formatDuration`, rounded up to at least one whole minute. */
  formatMinutes(durationMs: number): string {
    return this.formatDuration(Math.max(1, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS);
  }

  private getToday(): LocalDate {
    return toLocalDateTime(this.clock.getNowMs(), this.clock);
  }

  /** Formats in UTC, because Hermes does not follow a change of the phone's time zone. */
  private formatWallClock(wallClockMs: number, style: DateStyle): string {
    const dateFormat =
      this.dateFormats.get(style) ??
      new Intl.DateTimeFormat(this.locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
        calendar: 'gregory',
        numberingSystem: 'latn',
      });
    this.dateFormats.set(style, dateFormat);
    return dateFormat.format(wallClockMs);
  }
}
