import type { CalendarOccurrence, Calendars, PhoneCalendar } from '../../src/platform/calendars';
import type { Emitter } from '../../src/platform/emitter';
import type { FakeProcess } from './fake-process';

export class FakeCalendars implements Calendars {
  readonly changes: Emitter;
  calendars: PhoneCalendar[] = [
    { id: 'personal', title: 'Personal', accountName: 'owner@example.com', color: '#1A73E8' },
    { id: 'work', title: 'Work', accountName: 'owner@work.example', color: '#8E24AA' },
  ];
  occurrences: CalendarOccurrence[] = [];

  constructor(process: FakeProcess) {
    this.changes = process.createEmitter();
  }

  setOccurrences(occurrences: CalendarOccurrence[]): void {
    this.occurrences = occurrences;
    this.changes.emit();
  }

  async listCalendars(): Promise<PhoneCalendar[]> {
    return this.calendars;
  }

  async listOccurrences(
    calendarIds: string[],
    rangeStartMs: number,
    rangeEndMs: number,
  ): Promise<CalendarOccurrence[]> {
    return this.occurrences.filter(
      ({ calendarId, startMs }) =>
        calendarIds.includes(calendarId) && startMs >= rangeStartMs && startMs <= rangeEndMs,
    );
  }
}
