import type { Subscribable } from './emitter';

export interface PhoneCalendar {
  id: string;
  title: string;
  accountName: string;
  /** `#RRGGBB`. */
  color: string;
}

export interface CalendarOccurrence {
  /** Shared by all occurrences of a recurring event. */
  eventId: string;
  calendarId: string;
  title: string;
  /** For an all-day event, midnight UTC of its date. */
  startMs: number;
  isAllDay: boolean;
  isCancelled: boolean;
  isDeclined: boolean;
}

export interface Calendars {
  readonly changes: Subscribable<void>;
  listCalendars(): Promise<PhoneCalendar[]>;
  listOccurrences(
    calendarIds: string[],
    startMs: number,
    endMs: number,
  ): Promise<CalendarOccurrence[]>;
}
