import type { LocalTime } from '../scheduler/local-time';

export interface TypedTime {
  hourText: string;
  minuteText: string;
  /** Null on a 24-hour clock. */
  period: 'am' | 'pm' | null;
}

export interface IntegerRange {
  min: number;
  max: number;
}

export const MINUTE_RANGE = { min: 0, max: 59 };

export function getHourRange(period: TypedTime['period']): IntegerRange {
  return period === null ? { min: 0, max: 23 } : { min: 1, max: 12 };
}

/** Returns null unless `text` is one or two digits within `range`. */
export function parseTimeUnit(text: string, { min, max }: IntegerRange): number | null {
  const value = Number(text);
  return /^\d{1,2}$/.test(text.trim()) && value >= min && value <= max ? value : null;
}

export function parseTypedTime({ hourText, minuteText, period }: TypedTime): LocalTime | null {
  const hour = parseTimeUnit(hourText, getHourRange(period));
  const minute = parseTimeUnit(minuteText, MINUTE_RANGE);
  if (hour === null || minute === null) return null;
  if (period === null) return { hour, minute };
  return { hour: (hour % 12) + (period === 'pm' ? 12 : 0), minute };
}

export function toTypedTime({ hour, minute }: LocalTime, uses24HourClock: boolean): TypedTime {
  const minuteText = String(minute).padStart(2, '0');
  if (uses24HourClock) return { hourText: String(hour).padStart(2, '0'), minuteText, period: null };
  return { hourText: String(hour % 12 || 12), minuteText, period: hour < 12 ? 'am' : 'pm' };
}
