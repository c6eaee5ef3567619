import { z } from 'zod';

/** In a weekday mask, bit 0 is Monday and bit 6 is Sunday. */
export const EVERY_DAY_MASK = 0b111_1111;
export const WORKDAYS_MASK = 0b001_1111;
export const WEEKEND_MASK = 0b110_0000;

export const weekdayMaskSchema = z.int().min(0).max(EVERY_DAY_MASK);

export function hasWeekday(weekdayMask: number, weekdayIndex: number): boolean {
  return (weekdayMask & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(weekdayMask: number, weekdayIndex: number): number {
  return weekdayMask ^ (1 << weekdayIndex);
}

/** The seven weekday indexes in display order. */
export function listWeekdayIndexes(firstWeekdayIndex: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (firstWeekdayIndex + offset) % 7);
}
