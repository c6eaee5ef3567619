import type { CalendarOccurrence, Calendars, PhoneCalendar } from '../../src/platform/calendars';
import type { Emitter } from '../../src/platform/emitter';
import type { FakeProcess } from './fake-process';

type EventFields = Pick<CalendarOccurrence, 'title' | 'startMs'> & Partial<CalendarOccurrence>;

export class FakeCalendars implements Calendars {
  readonly changes: Emitter;
  calendars: PhoneCalendar[] = [
    { id: 'personal', title: 'Personal', accountName: 'owner@example.com', color: '#1A73E8' },
    { id: 'work', title: 'Work', accountName: 'owner@work.example', color: '#8E24AA' },
  ];
  occurrences: CalendarOccurrence[] = [];
  /** `unresponsive` leaves every read pending. */
  providerState: 'available' | 'failing' | 'unresponsive' = 'available';
  private createdEventCount = 0;

  constructor(process: FakeProcess) {
    this.changes = process.createEmitter();
  }

  setOccurrences(occurrences: CalendarOccurrence[]): void {
    this.occurrences = occurrences;
    this.changes.emit();
  }

  /** Returns the event's id. Passing an existing `eventId` adds an occurrence to that event. */
  addEvent(fields: EventFields): string {
    this.createdEventCount += 1;
    const occurrence = {
      eventId: `event-${this.createdEventCount}`,
      calendarId: 'personal',
      isAllDay: false,
      isCancelled: false,
      isDeclined: false,
      ...fields,
    };
    this.setOccurrences([...this.occurrences, occurrence]);
    return occurrence.eventId;
  }

  updateEvent(eventId: string, changes: Partial<CalendarOccurrence>): void {
    this.setOccurrences(
      this.occurrences.map((event) =>
        event.eventId === eventId ? { ...event, ...changes } : event,
      ),
    );
  }

  deleteEvent(eventId: string): void {
    this.setOccurrences(this.occurrences.filter((event) => event.eventId !== eventId));
  }

  async listCalendars(): Promise<PhoneCalendar[]> {
    await this.waitForProvider();
    return this.calendars;
  }

  async listOccurrences(
    calendarIds: string[],
    rangeStartMs: number,
    rangeEndMs: number,
  ): Promise<CalendarOccurrence[]> {
    await this.waitForProvider();
    return this.occurrences.filter(
      ({ calendarId, startMs }) =>
        calendarIds.includes(calendarId) && startMs >= rangeStartMs && startMs <= rangeEndMs,
    );
  }

  private async waitForProvider(): Promise<void> {
    if (this.providerState === 'failing') throw new Error('Calendar provider query failed');
    if (this.providerState === 'unresponsive') await new Promise(() => undefined);
  }
}
