import type * as Calendar from 'expo-calendar';

import type { CalendarObserverModule } from '../../../../modules/phone-control';
import type { CalendarOccurrence, Calendars, PhoneCalendar } from '../../calendars';
import type { Clock } from '../../clock';
import { Emitter } from '../../emitter';
import type { NativeEvents } from '../runtime/native-event';
import { readColumnText } from './read-column-text';

// An account sync notifies the observer for each row that it writes.
const CHANGE_WINDOW_MS = 2_500;
const DEFAULT_COLOR = '#55635D';

interface CalendarsDependencies {
  calendar: Pick<typeof Calendar, 'getCalendars' | 'listEvents' | 'AttendeeStatus' | 'EventStatus'>;
  observerModule: CalendarObserverModule;
  clock: Pick<Clock, 'startTimer'>;
  events: NativeEvents;
}

export class AndroidCalendars implements Calendars {
  readonly changes = new Emitter();
  private isChangePending = false;

  constructor(private readonly dependencies: CalendarsDependencies) {
    dependencies.events.subscribe('calendarChanged', () => this.scheduleChange());
  }

  async listCalendars(): Promise<PhoneCalendar[]> {
    const calendars = await this.dependencies.calendar.getCalendars();
    // listEvents returns nothing for a calendar that is hidden in the calendar app.
    return calendars
      .filter(({ isVisible }) => isVisible)
      .map(({ id, title, source, color }) => ({
        id,
        title: readColumnText(title),
        accountName: readColumnText(source.name),
        color: color ?? DEFAULT_COLOR,
      }));
  }

  /** The first call also starts `changes`, so an owner who syncs no calendar has no observer. */
  async listOccurrences(
    calendarIds: string[],
    startMs: number,
    endMs: number,
  ): Promise<CalendarOccurrence[]> {
    // The library reads an empty list as every calendar.
    if (calendarIds.length === 0) return [];
    const { calendar, observerModule } = this.dependencies;
    observerModule.observeCalendars();
    const calendars = await calendar.getCalendars();
    const ownerAccounts = new Map(calendars.map(({ id, ownerAccount }) => [id, ownerAccount]));
    const events = await calendar.listEvents(calendarIds, new Date(startMs), new Date(endMs));
    return Promise.all(
      events.map(async (event) => ({
        eventId: event.id,
        calendarId: event.calendarId,
        title: readColumnText(event.title),
        startMs: new Date(event.startDate).getTime(),
        isAllDay: event.allDay,
        isCancelled: event.status === calendar.EventStatus.CANCELED,
        isDeclined: await this.isDeclined(event, ownerAccounts.get(event.calendarId)),
      })),
    );
  }

  private async isDeclined(
    event: Calendar.ExpoCalendarEvent,
    ownerAccount?: string,
  ): Promise<boolean> {
    if (!ownerAccount) return false;
    const attendees = await event.getAttendees();
    const owner = attendees.find(
      ({ email }) => readColumnText(email).toLowerCase() === ownerAccount.toLowerCase(),
    );
    return owner?.status === this.dependencies.calendar.AttendeeStatus.DECLINED;
  }

  private scheduleChange(): void {
    if (this.isChangePending) return;
    this.isChangePending = true;
    this.dependencies.clock.startTimer(CHANGE_WINDOW_MS, () => {
      this.isChangePending = false;
      this.changes.emit();
    });
  }
}
